import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import {
  type MaskRectangle,
  useSubmitVerification,
} from '../../../api/verification';
import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import ProgressTrack from '../../../components/ProgressTrack';
import Screen from '../../../components/Screen';
import type { LocalImage } from '../../../device/adapters';
import { translateError } from '../../../i18n/translateError';
import { spacing } from '../../../theme';
import RequiredFields from '../verification/RequiredFields';
import StepHeader from '../verification/StepHeader';
import StepTitle from '../verification/StepTitle';
import DocumentPanel from './DocumentPanel';
import { CANVAS_MARGIN } from './MaskCanvas';

type Props = {
  flattenedImage: LocalImage;
  masks: MaskRectangle[];
  onEdit: () => void;
  onSubmitted: () => void;
};

export default function ConfirmationStep({
  flattenedImage,
  masks,
  onEdit,
  onSubmitted,
}: Props): ReactElement {
  const { t } = useTranslation();
  const submission = useSubmitVerification();
  const [progress, setProgress] = useState(0);

  function submitImage(): void {
    setProgress(0);
    submission.mutate(
      { fileUri: flattenedImage.uri, masks, onProgress: setProgress },
      { onSuccess: onSubmitted },
    );
  }

  // The header's button, Android's back button and the iOS swipe all return to the boxes.
  usePreventRemove(true, () => {
    if (!submission.isPending) {
      onEdit();
    }
  });

  return (
    <Screen
      isScrollable
      header={<StepHeader step={3} />}
      contentStyle={styles.content}
      footer={
        <>
          {submission.isPending && (
            <ProgressTrack
              value={Math.round(progress * 100)}
              max={100}
              accessibilityLabel={t('verification.confirmation.uploading')}
            />
          )}
          <FieldError
            message={
              submission.error &&
              translateError(submission.error, 'verification')
            }
          />
          <Button
            label={t(
              submission.isError
                ? 'common.retry'
                : 'verification.confirmation.submit',
            )}
            isPending={submission.isPending}
            onPress={submitImage}
          />
          <Button
            label={t('verification.confirmation.edit')}
            variant="text"
            size="small"
            isDisabled={submission.isPending}
            onPress={onEdit}
          />
        </>
      }
    >
      <StepTitle step="confirmation" />
      <DocumentPanel image={flattenedImage}>
        {size => (
          <Image
            accessible
            aria-label={t('verification.confirmation.image')}
            source={{ uri: flattenedImage.uri }}
            style={[styles.image, size]}
          />
        )}
      </DocumentPanel>
      <RequiredFields />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs },
  image: { alignSelf: 'center', margin: CANVAS_MARGIN },
});

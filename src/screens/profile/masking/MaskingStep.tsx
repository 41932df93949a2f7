import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type Dispatch, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import { useToast } from '../../../components/ToastProvider';
import { useAdapters } from '../../../context/AdaptersContext';
import type { LocalImage } from '../../../device/adapters';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme';
import RequiredFields from '../verification/RequiredFields';
import StepHeader from '../verification/StepHeader';
import StepTitle from '../verification/StepTitle';
import { describeMask } from './describeMask';
import DocumentPanel from './DocumentPanel';
import MaskCanvas from './MaskCanvas';
import {
  getSelectedMask,
  type MaskEditorAction,
  type MaskEditorState,
} from './maskEditorReducer';
import MaskToolbar from './MaskToolbar';

type Props = {
  image: LocalImage;
  state: MaskEditorState;
  dispatch: Dispatch<MaskEditorAction>;
  onReplaceImage: () => void;
  onFlatten: (flattenedImage: LocalImage) => void;
};

export default function MaskingStep({
  image,
  state,
  dispatch,
  onReplaceImage,
  onFlatten,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { viewCapture } = useAdapters();
  const { showErrorToast } = useToast();
  const captureRef = useRef<View>(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const isDragging = state.masksBeforeDrag !== null;
  const selectedMask = getSelectedMask(state);
  useAnnouncement(
    selectedMask && !isDragging ? describeMask(selectedMask) : null,
  );

  async function flattenImage(): Promise<void> {
    if (!captureRef.current) {
      return;
    }
    setIsCapturing(true);
    try {
      onFlatten(
        await viewCapture.captureView(captureRef.current, {
          width: image.width,
          height: image.height,
        }),
      );
    } catch {
      showErrorToast('capture_failed', 'verification');
      setIsCapturing(false);
    }
  }

  return (
    <Screen
      isScrollable
      header={<StepHeader step={2} />}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('common.continue')}
          isPending={isCapturing}
          onPress={flattenImage}
        />
      }
    >
      <StepTitle step="masking" />
      <DocumentPanel image={image}>
        {size => (
          <>
            <MaskCanvas
              image={image}
              size={size}
              state={state}
              dispatch={dispatch}
              captureRef={captureRef}
            />
            <MaskToolbar
              state={state}
              dispatch={dispatch}
              onReplaceImage={onReplaceImage}
            />
          </>
        )}
      </DocumentPanel>
      <RequiredFields />
      <Notice icon={ShieldCheck} message={t('verification.masking.note')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs },
});

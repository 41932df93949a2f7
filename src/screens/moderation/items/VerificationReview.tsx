import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useItemImage } from '../../../api/moderationQueues';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import TextLink from '../../../components/TextLink';
import { useAdapters } from '../../../context/AdaptersContext';
import { spacing } from '../../../theme';
import {
  calculateAge,
  getJapanDate,
  MINIMUM_AGE,
  subtractYears,
} from '../../../utils/age';
import { formatFullDate } from '../../../utils/format';
import { useRemovalConfirmation } from '../commands/useRemovalConfirmation';
import { getMemberName } from '../members/getMemberName';
import MemberFlags from '../members/MemberFlags';
import type { ItemReviewProps } from './itemReview';
import ProtectedImage from './ProtectedImage';
import ReviewButtons, { type Verdict } from './ReviewButtons';
import TextPanel from './TextPanel';

const REASONS = [
  'unreadable',
  'required_field_hidden',
  'unsupported_document',
  'document_expired',
  'birth_date_mismatch',
  'underage',
  'other',
] as const;
const MAX_AGE = 120;

export default function VerificationReview({
  item,
  content,
  onDecide,
}: ItemReviewProps<'verification'>): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const image = useItemImage(item.id);
  const [birthDate, setBirthDate] = useState(content.birth_date);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const removal = useRemovalConfirmation(
    getMemberName(item.member),
    t('moderation.removal.underageMessage'),
  );
  const today = getJapanDate();
  const age = calculateAge(birthDate);
  const isCorrected = birthDate !== content.birth_date;

  function submitVerdict(verdict: Verdict<(typeof REASONS)[number]>): void {
    const queue = 'verifications';
    if (verdict.review === 'approved') {
      onDecide({
        queue,
        verdict: {
          ...verdict,
          birth_date: isCorrected ? birthDate : undefined,
        },
      });
    } else if (verdict.reason === 'underage') {
      removal.confirmRemoval(() => onDecide({ queue, verdict }));
    } else {
      onDecide({ queue, verdict });
    }
  }

  return (
    <>
      <ProtectedImage
        itemId={item.id}
        height={204}
        accessibilityLabel={t('moderation.verification.image')}
      />
      <TextPanel
        label={t(
          isCorrected
            ? 'moderation.verification.correctedDate'
            : 'moderation.verification.registeredDate',
        )}
      >
        <View style={styles.dateRow}>
          <AppText variant="header">
            {t('moderation.verification.dateAndAge', {
              date: formatFullDate(birthDate),
              age,
            })}
          </AppText>
          <TextLink
            label={t('moderation.verification.correct')}
            icon={Pencil}
            onPress={() => setIsPickerVisible(true)}
          />
        </View>
        <AppText variant="secondary" color="textSecondary">
          {isCorrected
            ? t('moderation.verification.registeredAs', {
                date: formatFullDate(content.birth_date),
              })
            : t('moderation.verification.checklist')}
        </AppText>
      </TextPanel>
      <MemberFlags member={item.member} />
      {age < MINIMUM_AGE ? (
        <>
          <Notice
            tone="primary"
            message={t('moderation.verification.underage')}
          />
          <Button
            label={t('moderation.verification.rejectAndRemove')}
            size="small"
            onPress={() =>
              submitVerdict({ review: 'rejected', reason: 'underage' })
            }
          />
        </>
      ) : (
        <ReviewButtons
          itemId={item.id}
          reasons={REASONS}
          canApprove={image.isSuccess}
          onVerdict={submitVerdict}
        />
      )}
      <DatePicker
        isVisible={isPickerVisible}
        initialDate={birthDate}
        minimumDate={subtractYears(today, MAX_AGE)}
        maximumDate={today}
        onConfirm={date => {
          setIsPickerVisible(false);
          setBirthDate(date);
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
      {removal.dialog}
    </>
  );
}

const styles = StyleSheet.create({
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

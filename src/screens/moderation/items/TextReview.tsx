import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice';
import MemberFlags from '../members/MemberFlags';
import { getItemTitle } from './describeItem';
import type { ItemReviewProps } from './itemReview';
import ReviewButtons from './ReviewButtons';
import TextPanel from './TextPanel';

const REASONS = [
  'real_name',
  'contact_details',
  'solicitation',
  'inappropriate',
  'other',
] as const;

export default function TextReview({
  item,
  content,
  onDecide,
}: ItemReviewProps<'profile_text' | 'post' | 'reply'>): ReactElement {
  const { t } = useTranslation();
  const isFlagged = content.kind !== 'profile_text' || content.is_flagged;
  return (
    <>
      <TextPanel label={getItemTitle(content)} text={content.text} />
      {isFlagged && (
        <Notice tone="warning" message={t('moderation.review.flagged')} />
      )}
      <MemberFlags member={item.member} />
      <ReviewButtons
        itemId={item.id}
        reasons={REASONS}
        onVerdict={verdict => onDecide({ queue: 'texts', verdict })}
      />
    </>
  );
}

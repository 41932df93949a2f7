import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemImage } from '../../../api/moderationQueues';
import AppText from '../../../components/AppText';
import MemberFlags from '../members/MemberFlags';
import type { ItemReviewProps } from './itemReview';
import ProtectedImage from './ProtectedImage';
import ReviewButtons from './ReviewButtons';
import TextPanel from './TextPanel';

const COMMON_REASONS = [
  'someone_else',
  'personal_information',
  'inappropriate',
  'other',
] as const;
const REASONS = {
  face: ['face_not_visible', ...COMMON_REASONS],
  sub: ['face_in_sub_photo', ...COMMON_REASONS],
} as const;

export default function PhotoReview({
  item,
  content: { photo_kind: kind },
  onDecide,
}: ItemReviewProps<'photo'>): ReactElement {
  const { t } = useTranslation();
  const image = useItemImage(item.id);
  const label = t(`profile.photoKinds.${kind}`);
  return (
    <>
      <ProtectedImage
        itemId={item.id}
        height={240}
        accessibilityLabel={label}
      />
      <TextPanel label={label}>
        <AppText variant="secondary">
          {t(`moderation.photoRules.${kind}`)}
        </AppText>
      </TextPanel>
      <MemberFlags member={item.member} />
      <ReviewButtons
        itemId={item.id}
        reasons={REASONS[kind]}
        canApprove={image.isSuccess}
        onVerdict={verdict => onDecide({ queue: 'photos', verdict })}
      />
    </>
  );
}

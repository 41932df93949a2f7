import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Schemas } from '../../api/types';
import StatusBadge from '../../components/StatusBadge';

const REVIEW_TONES = {
  pending: 'warning',
  approved: 'success',
  rejected: 'primary',
} as const;

type Props = {
  review: Schemas['ReviewStatus'];
  /** Defaults to the name of `review`. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

export default function ReviewPill({
  review,
  label,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusBadge
      tone={REVIEW_TONES[review]}
      label={label ?? t(`profile.reviews.${review}`)}
      style={style}
    />
  );
}

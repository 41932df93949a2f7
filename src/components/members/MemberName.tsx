import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MemberCard } from '../../api/memberCards';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { countCodePoints } from '../../utils/text';
import AppText from '../AppText';
import VerifiedMark from '../VerifiedMark';

/** In Latin letters. A wider nickname is set in smaller type before it is truncated or wrapped. */
const MAX_SHORT_WIDTH = 7;
const FULL_WIDTH_PATTERN = /[\u1100-\uFF60]/g;

const VARIANTS = {
  small: {
    short: { nickname: 'button', age: 'secondary' },
    long: { nickname: 'secondary', age: 'caption' },
  },
  regular: {
    short: { nickname: 'header', age: 'button' },
    long: { nickname: 'label', age: 'secondary' },
  },
  heading: {
    short: { nickname: 'display', age: 'display' },
    long: { nickname: 'title', age: 'title' },
  },
} as const;
const MARK_SIZES = { small: 15, regular: 17, heading: 22 };

type Props = { member: MemberCard; size?: keyof typeof VARIANTS };

/** A full-width character counts as two Latin letters. */
function estimateWidth(text: string): number {
  return countCodePoints(text.replace(FULL_WIDTH_PATTERN, '  '));
}

/** The nickname gives way when the row is narrow; the age and the verified mark never do. */
export default function MemberName({
  member,
  size = 'regular',
}: Props): ReactElement {
  const { t } = useTranslation();
  const isHeading = size === 'heading';
  const isWrapping = useIsLargeText() || isHeading;
  const variants =
    VARIANTS[size][
      estimateWidth(member.nickname) > MAX_SHORT_WIDTH ? 'long' : 'short'
    ];

  return (
    <View style={[styles.row, isWrapping && styles.wrapping]}>
      <AppText
        role={isHeading ? 'heading' : undefined}
        variant={variants.nickname}
        font="semibold"
        numberOfLines={isWrapping ? undefined : 1}
        style={styles.nickname}
      >
        {member.nickname}
      </AppText>
      <View style={styles.age}>
        <AppText variant={variants.age} font="regular">
          {t('common.age', { age: member.age })}
        </AppText>
        {member.is_verified && <VerifiedMark size={MARK_SIZES[size]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps two cards of one row level when their type sizes differ.
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: 5,
    minHeight: 24,
  },
  wrapping: { flexWrap: 'wrap', columnGap: 8 },
  age: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  nickname: { flexShrink: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { MemberCard } from '../../api/memberCards';
import { createThemedStyles, useMemberBackdrop } from '../../theme';
import AvatarImage, { type AvatarImageVariant } from '../AvatarImage';
import ScorePill from '../ScorePill';

type Props = {
  member: MemberCard;
  variant: AvatarImageVariant;
  /** Must give the cover its size. */
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** A member's avatar under an arch, with the match score. */
export default function MemberCover({
  member,
  variant,
  style,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const backgroundColor = useMemberBackdrop(member.id);
  return (
    <View style={[styles.cover, { backgroundColor }, style]}>
      <View style={styles.arch} />
      <AvatarImage
        avatarHash={member.avatar_hash}
        variant={variant}
        style={variant === 'card' ? styles.cardImage : styles.motionImage}
      />
      <ScorePill score={member.score} style={styles.score} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  cover: { overflow: 'hidden' },
  arch: {
    position: 'absolute',
    top: '22%',
    right: '8%',
    left: '8%',
    height: '160%',
    borderRadius: radii.pill,
    backgroundColor: colors.backdropHighlight,
  },
  cardImage: { position: 'absolute', top: '7%', right: 0, bottom: 0, left: 0 },
  // Sits low, so that the score does not cover the head.
  motionImage: {
    position: 'absolute',
    bottom: -22,
    alignSelf: 'center',
    width: 114,
    height: 152,
  },
  score: { position: 'absolute', top: spacing.sm, left: spacing.sm },
}));

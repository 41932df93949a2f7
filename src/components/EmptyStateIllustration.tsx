import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { MotionCode } from '../../avatar/motion-codes';
import { useIsHeightLimited } from '../hooks/useIsHeightLimited';
import { createThemedStyles, useTheme } from '../theme';
import AvatarImage from './AvatarImage';
import GradientBackground from './GradientBackground';
import IconTile from './IconTile';
import Sparkle from './Sparkle';

const CIRCLE_SIZE = 208;
const DRAWING_WIDTH = 440;
const COMPACT_SCALE = 0.6;

type Props = {
  avatarHash: string | null | undefined;
  motion: MotionCode;
  icon: LucideIcon;
};

export default function EmptyStateIllustration({
  avatarHash,
  motion,
  icon: Icon,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useIsHeightLimited();
  if (!avatarHash) {
    return <IconTile icon={Icon} size={72} isRound />;
  }
  return (
    <View aria-hidden style={[styles.container, isCompact && styles.compact]}>
      <Svg width={DRAWING_WIDTH} height={CIRCLE_SIZE} style={styles.drawing}>
        <G
          fill="none"
          stroke={colors.primaryText}
          strokeWidth={2.2}
          strokeLinecap="round"
        >
          <Path d="M0 142C40 182 80 184 140 160M312 140C340 124 352 108 349 96C346 82 326 84 326 98C326 116 360 118 372 80" />
          <Path d="M374 70C377 54 370 38 358 28" strokeDasharray="1 7" />
        </G>
      </Svg>
      <View style={styles.circle}>
        <GradientBackground colors={[colors.tint, colors.tintStrong]} />
        <AvatarImage
          avatarHash={avatarHash}
          variant={motion}
          style={styles.avatar}
        />
      </View>
      <Sparkle style={styles.largeSparkle} />
      <Sparkle size={10} color="disabled" style={styles.smallSparkle} />
      <View style={styles.badge}>
        <Icon size={24} color={colors.primaryText} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  container: { width: CIRCLE_SIZE, height: CIRCLE_SIZE },
  compact: {
    marginVertical: (CIRCLE_SIZE * (COMPACT_SCALE - 1)) / 2,
    transform: [{ scale: COMPACT_SCALE }],
  },
  drawing: { position: 'absolute', left: (CIRCLE_SIZE - DRAWING_WIDTH) / 2 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  avatar: { width: 150, height: 200 },
  largeSparkle: { position: 'absolute', top: 42, left: -24 },
  smallSparkle: { position: 'absolute', top: 74, left: -36 },
  badge: {
    ...shadows.raised,
    position: 'absolute',
    right: 2,
    bottom: 4,
    width: 52,
    height: 52,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));

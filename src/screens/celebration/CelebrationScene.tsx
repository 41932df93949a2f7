import { type ReactElement, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { useCurrentUser } from '../../api/account';
import MemberAvatar from '../../components/avatar/MemberAvatar';
import Sparkle from '../../components/Sparkle';
import { type Stage, STAGE_PATHS } from '../../components/stagePaths';
import { createThemedStyles, useTheme } from '../../theme';

export const DRAW_DURATION_MS = 900;

// The scene is laid out at this size and scaled to the window.
const SCENE_WIDTH = 390;
const SCENE_HEIGHT = 284;
const FULL_SIZE_WINDOW_HEIGHT = 780;
// The legs continue behind the summary.
const AVATAR_HEIGHT_RATIO = 1.18;
const LINE_WIDTH = 120;
const LINE_HEIGHT = 124;

type Props = { memberId: string; stage: Stage };

/** The two avatars wave to each other while the stage's symbol is drawn between their hands. */
export default function CelebrationScene({
  memberId,
  stage,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const scale = Math.min(
    1,
    window.width / SCENE_WIDTH,
    window.height / FULL_SIZE_WINDOW_HEIGHT,
  );
  const height = Math.round(SCENE_HEIGHT * scale);
  const lineSize = { width: LINE_WIDTH * scale, height: LINE_HEIGHT * scale };
  const progress = useSharedValue(0);
  const revealStyle = useAnimatedStyle(() => ({
    width: progress.value * lineSize.width,
  }));

  useEffect(() => {
    progress.value = withTiming(1, { duration: DRAW_DURATION_MS });
  }, [progress]);

  return (
    <View
      aria-hidden
      style={[styles.scene, { width: SCENE_WIDTH * scale, height }]}
    >
      <View style={[styles.halo, styles.outerHalo]} />
      <View style={[styles.halo, styles.innerHalo]} />
      <View style={[styles.avatar, styles.ownAvatar]}>
        <MemberAvatar
          memberId={useCurrentUser().id}
          crop="knee_up"
          height={Math.round(height * AVATAR_HEIGHT_RATIO)}
          motion="wave"
        />
      </View>
      <View style={[styles.avatar, styles.partnerAvatar]}>
        <MemberAvatar
          memberId={memberId}
          crop="knee_up"
          height={Math.round(height * AVATAR_HEIGHT_RATIO)}
          motion="wave"
        />
      </View>
      <Sparkle size={18} />
      <View style={lineSize}>
        <Animated.View style={[styles.reveal, revealStyle]}>
          <Svg {...lineSize} viewBox={`0 0 ${LINE_WIDTH} ${LINE_HEIGHT}`}>
            <G
              fill="none"
              stroke={colors.primaryText}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              <Path
                d={STAGE_PATHS[stage]}
                transform="translate(60 58) scale(2.2)"
                strokeWidth={1.1}
              />
              <Path
                d="M24.8 58C10 58 4 70 10 84S18 106 8 116M95.2 58C110 58 116 70 110 84S102 106 112 116"
                strokeWidth={2.4}
              />
            </G>
          </Svg>
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  scene: { alignSelf: 'center', alignItems: 'center' },
  halo: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radii.pill,
    opacity: 0.6,
    backgroundColor: colors.backdropHighlight,
  },
  outerHalo: { top: '-8%', width: '96%' },
  innerHalo: { top: '14%', width: '62%' },
  avatar: { position: 'absolute', top: 0 },
  // Mirrored, so that both raised hands point to the middle.
  ownAvatar: { left: '-8%', transform: [{ scaleX: -1 }] },
  partnerAvatar: { right: '-8%' },
  reveal: { overflow: 'hidden' },
}));

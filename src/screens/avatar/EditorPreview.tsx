import PersonStanding from 'lucide-react-native/icons/person-standing';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Undo from 'lucide-react-native/icons/undo-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { Appearance } from '../../../avatar/appearance';
import type { CropName } from '../../../avatar/geometry';
import AppText from '../../components/AppText';
import LiveAvatar from '../../components/avatar/LiveAvatar';
import IconButton from '../../components/IconButton';
import Sparkle from '../../components/Sparkle';
import { createThemedStyles } from '../../theme';

// Below this height, the four tools fit only without their captions.
const MIN_HEIGHT_WITH_CAPTIONS = 300;
const MIN_SWIPE_DISTANCE = 24;

type Props = {
  appearance: Appearance;
  crop: CropName;
  motion: string | undefined;
  canUndo: boolean;
  onUndo: () => void;
  onShuffle: () => void;
  onZoom: () => void;
  /** `step` is 1 for the next pose and -1 for the previous one. */
  onPoseStep: (step: number) => void;
  /** The column opposite the tools. */
  children: ReactNode;
};

export default function EditorPreview({
  appearance,
  crop,
  motion,
  canUndo,
  onUndo,
  onShuffle,
  onZoom,
  onPoseStep,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [height, setHeight] = useState(0);
  const swipe = usePanGesture({
    activeOffsetX: [-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE],
    runOnJS: true,
    onDeactivate: ({ translationX }) => onPoseStep(translationX > 0 ? -1 : 1),
  });
  const tools = [
    {
      label: t('avatar.undo'),
      icon: Undo,
      onPress: onUndo,
      isDisabled: !canUndo,
    },
    { label: t('avatar.shuffle'), icon: Shuffle, onPress: onShuffle },
    {
      label: t('avatar.zoom'),
      icon: crop === 'close_up' ? ZoomOut : ZoomIn,
      onPress: onZoom,
    },
    {
      label: t('avatar.nextPose'),
      icon: PersonStanding,
      onPress: () => onPoseStep(1),
    },
  ];
  return (
    <View
      testID="editor-preview"
      style={styles.preview}
      onLayout={event => setHeight(Math.floor(event.nativeEvent.layout.height))}
    >
      <View style={styles.arch}>
        <Sparkle style={styles.firstSparkle} />
        <Sparkle size={12} color="disabled" style={styles.secondSparkle} />
      </View>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={styles.figure}>
          {height > 0 && (
            <LiveAvatar
              appearance={appearance}
              crop={crop}
              height={height}
              motion={motion}
              accessibilityLabel={t('avatar.scene.self')}
            />
          )}
        </View>
      </GestureDetector>
      <View style={styles.tools}>
        {tools.map(({ label, ...buttonProps }) => (
          <View key={label} style={styles.tool}>
            <IconButton
              variant="surface"
              accessibilityLabel={label}
              {...buttonProps}
            />
            {height >= MIN_HEIGHT_WITH_CAPTIONS && (
              <AppText
                aria-hidden
                variant="tab"
                color="textSecondary"
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  preview: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  arch: {
    position: 'absolute',
    top: 0,
    right: '20%',
    bottom: 0,
    left: '20%',
    borderTopLeftRadius: 200,
    borderTopRightRadius: 200,
    backgroundColor: colors.backdropHighlight,
  },
  firstSparkle: { position: 'absolute', top: '16%', left: '4%' },
  secondSparkle: { position: 'absolute', top: '20%', right: '12%' },
  figure: { position: 'absolute', inset: 0, alignItems: 'center' },
  tools: { gap: 6 },
  tool: { alignItems: 'center', gap: 2 },
}));

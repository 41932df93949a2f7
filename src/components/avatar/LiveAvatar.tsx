import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Appearance } from '../../../avatar/appearance';
import { CROPS, type CropName } from '../../../avatar/geometry';
import AnimatedFigure from './AnimatedFigure';
import AvatarPlaceholder, { getAvatarSize } from './AvatarPlaceholder';
import { useFigure } from './useFigure';

export type LiveAvatarProps = {
  /** Must keep its identity between renders, as query data and state do. */
  appearance: Appearance;
  crop: CropName;
  /** In points. The width follows from the crop. */
  height: number;
  /** A motion or stance code. Defaults to the appearance's card pose. */
  motion?: string;
  /** A new value plays the same motion again. */
  playKey?: string;
  /** Stops the animations, as when scrolled out of view. */
  isPaused?: boolean;
  accessibilityLabel?: string;
};

/** Mounts hundreds of native views. In lists and grids, use `AvatarImage`. */
export default function LiveAvatar({
  appearance,
  crop,
  height,
  motion,
  playKey,
  isPaused = false,
  accessibilityLabel,
}: LiveAvatarProps): ReactElement {
  const { t } = useTranslation();
  const { loaded, hasFailed, retryLoading } = useFigure(appearance);
  if (!loaded || hasFailed) {
    return (
      <AvatarPlaceholder
        crop={crop}
        height={height}
        onRetry={hasFailed ? retryLoading : undefined}
      />
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel ?? t('avatar.label')}
      testID="live-avatar"
      style={[styles.container, getAvatarSize(crop, height)]}
    >
      <AnimatedFigure
        loaded={loaded}
        crop={CROPS[crop]}
        height={height}
        motion={motion}
        playKey={playKey}
        isPaused={isPaused}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});

import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Appearance, Frame } from '../../../../avatar/appearance';
import type { AvatarCatalog } from '../../../../avatar/catalog';
import {
  createDefaultAppearance,
  equipItem,
  OPTIONAL_SLOTS,
  removeSlots,
} from '../../../../avatar/outfit';
import AppText from '../../../components/AppText';
import LiveAvatar from '../../../components/avatar/LiveAvatar';
import { useIsScrolledPast } from '../../../components/avatar/useIsScrolledPast';
import GradientBackground from '../../../components/GradientBackground';
import { useAdapters } from '../../../context/AdaptersContext';
import { useHeadlineFont } from '../../../hooks/useHeadlineFont';
import { radii, spacing } from '../../../theme';
import { BANNER_GRADIENT, TRANSLUCENT_WHITE } from '../palette';
import type { ShopData } from '../useShopData';
import DrawMachine from './DrawMachine';
import Lantern from './Lantern';
import TwinklingSparkle from './TwinklingSparkle';

const MAX_SCENE_WIDTH = 420;

/** The member models the item of their own frame, and a default avatar the other. */
function createFeaturedAppearance(
  catalog: AvatarCatalog,
  own: Appearance,
  frame: Frame,
  itemId: string,
): Appearance {
  const base =
    own.body.frame === frame ? own : createDefaultAppearance(catalog, frame);
  const model = {
    body: base.body,
    equipped: removeSlots(base.equipped, OPTIONAL_SLOTS),
    card_pose: 'smile',
  };
  const item = catalog.items.find(({ id }) => id === itemId);
  return item ? equipItem(catalog, model, item) : model;
}

type Props = {
  data: ShopData;
  /** Of the scroll view that starts with the banner. */
  scrollOffset: SharedValue<number>;
};

export default function DrawBanner({
  data: { shop, catalog, avatar },
  scrollOffset,
}: Props): ReactElement {
  const { t } = useTranslation();
  const headlineFont = useHeadlineFont();
  const { haptics } = useAdapters();
  const [shakeCount, setShakeCount] = useState(0);
  const [bannerHeight, setBannerHeight] = useState(Infinity);
  const isOffScreen = useIsScrolledPast(scrollOffset, bannerHeight);
  const sceneWidth = Math.min(
    useWindowDimensions().width - 2 * spacing.lg,
    MAX_SCENE_WIDTH,
  );
  const models = useMemo(
    () =>
      shop.featured_items.map(({ frame, item_id }) =>
        createFeaturedAppearance(catalog, avatar, frame, item_id),
      ),
    [shop.featured_items, catalog, avatar],
  );

  function shakeMachine(): void {
    haptics.triggerHaptic('impactLight');
    setShakeCount(shakeCount + 1);
  }

  return (
    <View
      testID="draw-banner"
      style={styles.banner}
      onLayout={event => setBannerHeight(event.nativeEvent.layout.height)}
    >
      <GradientBackground colors={BANNER_GRADIENT} />
      <Lantern style={styles.leftLantern} />
      <Lantern style={styles.rightLantern} />
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant="headline"
          font={headlineFont}
          color="onPrimary"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {t('shop.banner.title')}
        </AppText>
        <AppText variant="secondary" color="onPrimary" align="center">
          {t('shop.banner.subtitle')}
        </AppText>
      </View>
      <View
        aria-hidden
        style={[styles.scene, { width: sceneWidth, height: sceneWidth * 0.68 }]}
      >
        <View style={styles.halo} />
        {models.map((model, index) => (
          <View
            key={model.body.frame}
            style={[
              styles.model,
              index === 0 ? styles.leftModel : styles.rightModel,
            ]}
          >
            <LiveAvatar
              appearance={model}
              crop="knee_up"
              isPaused={isOffScreen}
              height={Math.round(sceneWidth * 0.68)}
            />
          </View>
        ))}
        <TwinklingSparkle size={14} style={styles.leftSparkle} />
        <TwinklingSparkle
          size={10}
          color="onPrimary"
          delayMs={500}
          style={styles.rightSparkle}
        />
        <Pressable tabIndex={-1} onPress={shakeMachine}>
          <DrawMachine width={sceneWidth * 0.335} shakeKey={shakeCount} />
        </Pressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  leftLantern: { left: spacing.xs },
  rightLantern: { right: spacing.xs },
  texts: { paddingTop: 20, paddingBottom: spacing.sm, paddingHorizontal: 40 },
  scene: { alignItems: 'center', justifyContent: 'flex-end' },
  halo: {
    position: 'absolute',
    top: 0,
    width: '70%',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: TRANSLUCENT_WHITE,
    opacity: 0.6,
  },
  model: { position: 'absolute', bottom: 0 },
  leftModel: { left: '-4%' },
  rightModel: { right: '-4%' },
  leftSparkle: { top: '7%', left: '33%' },
  rightSparkle: { top: '6%', right: '32%' },
});

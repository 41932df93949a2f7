import FastForward from 'lucide-react-native/icons/fast-forward';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { spacing } from '../../../theme';
import DrawMachine from '../draw/DrawMachine';
import { TRANSLUCENT_WHITE } from '../palette';
import GlowingCapsule from './GlowingCapsule';
import type { RevealStep } from './revealSteps';

const EJECT_SPRING = { duration: 550, dampingRatio: 0.65 };

type Props = { step: RevealStep; onSkip: () => void };

/** The machine shakes and ejects a capsule, which moves to the center as the machine fades. */
export default function CapsuleScene({ step, onSkip }: Props): ReactElement {
  const { t } = useTranslation();
  const machineWidth = Math.min(useWindowDimensions().height * 0.26, 220);
  const isEjected = step.phase !== 'shake';
  const ejection = useSharedValue(0);
  const machineStyle = useAnimatedStyle(() => ({
    opacity: Math.max(1 - 1.5 * ejection.value, 0),
    transform: [{ scale: 1 - 0.2 * ejection.value }],
  }));
  const capsuleStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - ejection.value) * machineWidth * 0.8 },
      { scale: 0.25 + 0.75 * ejection.value },
    ],
  }));

  useEffect(() => {
    if (isEjected) {
      ejection.value = withSpring(1, EJECT_SPRING);
    }
  }, [ejection, isEjected]);

  const hasRarityTitle = step.rarity !== 'normal';
  return (
    <View style={styles.scene}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onSkip}
        style={styles.center}
      >
        <Animated.View style={machineStyle}>
          <DrawMachine width={machineWidth} />
        </Animated.View>
        {isEjected && (
          <Animated.View style={[styles.capsule, capsuleStyle]}>
            <GlowingCapsule
              rarity={step.rarity}
              isOpen={step.phase === 'open'}
            />
          </Animated.View>
        )}
      </Pressable>
      <AppText
        variant={hasRarityTitle ? 'headline' : 'label'}
        color={step.rarity === 'super_rare' ? 'gold' : 'onPrimary'}
        align="center"
        style={styles.caption}
      >
        {hasRarityTitle
          ? t(`avatar.rarities.${step.rarity}`)
          : t('shop.reveal.drawing')}
      </AppText>
      <Button
        label={t('shop.reveal.skip')}
        icon={FastForward}
        variant="neutral"
        size="small"
        isPill
        onPress={onSkip}
        style={styles.skip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    flex: 1,
    gap: spacing.lg,
    paddingBottom: spacing.xl,
    overflow: 'hidden',
  },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  capsule: { position: 'absolute' },
  caption: { minHeight: 34 },
  skip: { alignSelf: 'center', backgroundColor: TRANSLUCENT_WHITE },
});

import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Rarity } from '../../../../avatar/catalog';
import { useAdapters } from '../../../context/AdaptersContext';
import { listRevealSteps, type RevealStep } from './revealSteps';

type RevealState = {
  /** `undefined` once the animation has ended, was skipped, or motion is reduced. */
  step: RevealStep | undefined;
  skipAnimation: () => void;
};

export function useRevealStep(bestRarity: Rarity): RevealState {
  const { haptics } = useAdapters();
  const steps = useMemo(() => listRevealSteps(bestRarity), [bestRarity]);
  const [stepIndex, setStepIndex] = useState(
    useReducedMotion() ? steps.length : 0,
  );
  const step = steps[stepIndex];

  useEffect(() => {
    if (!step) {
      return;
    }
    haptics.triggerHaptic(step.haptic);
    const timer = setTimeout(
      () => setStepIndex(index => index + 1),
      step.durationMs,
    );
    return () => clearTimeout(timer);
  }, [step, haptics]);

  return { step, skipAnimation: () => setStepIndex(steps.length) };
}

import { listRevealSteps } from './revealSteps';

test.each([
  ['normal', ['impactLight']],
  ['rare', ['impactLight', 'impactMedium']],
  ['super_rare', ['impactLight', 'impactMedium', 'impactHeavy']],
] as const)(
  'the capsule builds up to %s and no further',
  (rarity, expectedHaptics) => {
    const glowSteps = listRevealSteps(rarity).filter(
      ({ phase }) => phase === 'glow',
    );

    expect(glowSteps.map(({ haptic }) => haptic)).toEqual(expectedHaptics);
    expect(glowSteps.at(-1)?.rarity).toBe(rarity);
  },
);

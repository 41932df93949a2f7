import { type Item, RARITIES, type Rarity } from '../../../../avatar/catalog';
import type { HapticType } from '../../../device/adapters';
import { SHAKE_DURATION_MS } from '../draw/DrawMachine';
import { getRarityRank } from '../items/shopItems';

export type DrawnItem = { item: Item; isNew: boolean };

export type RevealStep = {
  phase: 'shake' | 'glow' | 'open';
  /** The color of the capsule during the step. */
  rarity: Rarity;
  durationMs: number;
  haptic: HapticType;
};

export const OPEN_DURATION_MS = 380;
const GLOW_DURATION_MS = 750;

const GLOW_HAPTICS: Record<Rarity, HapticType> = {
  normal: 'impactLight',
  rare: 'impactMedium',
  super_rare: 'impactHeavy',
};

/** The capsule passes through each rarity up to the best one drawn, and never shows a higher one. */
export function listRevealSteps(bestRarity: Rarity): RevealStep[] {
  const glowSteps = RARITIES.slice(
    0,
    getRarityRank({ rarity: bestRarity }) + 1,
  ).map(
    (rarity): RevealStep => ({
      phase: 'glow',
      rarity,
      durationMs: GLOW_DURATION_MS,
      haptic: GLOW_HAPTICS[rarity],
    }),
  );
  return [
    {
      phase: 'shake',
      rarity: 'normal',
      durationMs: SHAKE_DURATION_MS,
      haptic: 'impactMedium',
    },
    ...glowSteps,
    {
      phase: 'open',
      rarity: bestRarity,
      durationMs: OPEN_DURATION_MS,
      haptic: 'notificationSuccess',
    },
  ];
}

/** By rarity, and new items before duplicates. */
export function sortBestFirst(drawnItems: DrawnItem[]): DrawnItem[] {
  return [...drawnItems].sort(
    (left, right) =>
      getRarityRank(right.item) - getRarityRank(left.item) ||
      Number(right.isNew) - Number(left.isNew),
  );
}

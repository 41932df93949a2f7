import type { Frame } from '../../../avatar/appearance.ts';
import {
  fitsFrame,
  type Item,
  RARITIES,
  type Rarity,
} from '../../../avatar/catalog.ts';
import { hashContent } from '../avatar-art/avatar-art.service.ts';
import { POINTS_PER_DRAW } from './prices.ts';

export const GUARANTEED_DRAW_COUNT = 10;

const RARITY_WEIGHTS: Record<Rarity, number> = {
  normal: 80,
  rare: 17,
  super_rare: 3,
};

/** Returns a uniform integer in [0, exclusiveMax). */
type RandomIntegerSource = (exclusiveMax: number) => number;

/** The items of one tier are equally likely. */
interface Tier {
  rarity: Rarity;
  weight: number;
  itemIds: string[];
}

export interface DrawPool {
  /** Changes whenever an item, a weight or the price of a draw does. */
  version: string;
  tiers: Tier[];
  /** The tiers of the last of ten draws when the first nine are all normal. */
  guaranteedTiers: Tier[];
}

export interface Probabilities {
  probability: number;
  guaranteed_probability: number;
}

export interface RarityOdds extends Probabilities {
  rarity: Rarity;
  items: (Probabilities & { item_id: string })[];
}

export function createDrawPool(items: readonly Item[], frame: Frame): DrawPool {
  const tiers = RARITIES.map(rarity => {
    const itemIds = items
      .filter(
        item =>
          item.rarity === rarity && !item.is_starter && fitsFrame(item, frame),
      )
      .map(({ id }) => id);
    if (itemIds.length === 0) {
      throw new Error(
        `The catalog has no drawable item of rarity "${rarity}" for frame "${frame}".`,
      );
    }
    return { rarity, weight: RARITY_WEIGHTS[rarity], itemIds };
  });
  return {
    version: hashContent(JSON.stringify([tiers, POINTS_PER_DRAW])),
    tiers,
    guaranteedTiers: tiers.filter(({ rarity }) => rarity !== 'normal'),
  };
}

function sumWeights(tiers: Tier[]): number {
  return tiers.reduce((sum, { weight }) => sum + weight, 0);
}

function getTierProbability(tier: Tier, tiers: Tier[]): number {
  return tiers.includes(tier) ? tier.weight / sumWeights(tiers) : 0;
}

/** Reads the same tiers as `drawItemIds`, so the displayed odds cannot differ from the real ones. */
export function calculateOdds(pool: DrawPool): RarityOdds[] {
  return pool.tiers.map(tier => {
    const probability = getTierProbability(tier, pool.tiers);
    const guaranteedProbability = getTierProbability(
      tier,
      pool.guaranteedTiers,
    );
    return {
      rarity: tier.rarity,
      probability,
      guaranteed_probability: guaranteedProbability,
      items: tier.itemIds.map(itemId => ({
        item_id: itemId,
        probability: probability / tier.itemIds.length,
        guaranteed_probability: guaranteedProbability / tier.itemIds.length,
      })),
    };
  });
}

function drawItem(
  tiers: Tier[],
  getRandomInteger: RandomIntegerSource,
): { itemId: string; rarity: Rarity } {
  let remainingWeight = getRandomInteger(sumWeights(tiers));
  const tier = tiers.find(({ weight }) => {
    remainingWeight -= weight;
    return remainingWeight < 0;
  });
  const itemId = tier?.itemIds[getRandomInteger(tier.itemIds.length)];
  if (!tier || !itemId) {
    throw new RangeError(
      'getRandomInteger returned a value outside [0, exclusiveMax).',
    );
  }
  return { itemId, rarity: tier.rarity };
}

export function drawItemIds(
  pool: DrawPool,
  count: number,
  getRandomInteger: RandomIntegerSource,
): string[] {
  const itemIds: string[] = [];
  let hasRareOrBetter = false;
  for (let drawNumber = 1; drawNumber <= count; drawNumber++) {
    const isGuaranteed =
      drawNumber === GUARANTEED_DRAW_COUNT && !hasRareOrBetter;
    const { itemId, rarity } = drawItem(
      isGuaranteed ? pool.guaranteedTiers : pool.tiers,
      getRandomInteger,
    );
    hasRareOrBetter ||= rarity !== 'normal';
    itemIds.push(itemId);
  }
  return itemIds;
}

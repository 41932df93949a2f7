import type { Rarity } from '../../../avatar/catalog.ts';

export interface PointPack {
  /** The product id in both stores. */
  id: string;
  points: number;
  /** The list price, which the monthly spending limit counts. */
  price_yen: number;
}

export const POINT_PACKS: PointPack[] = [
  { id: 'points_300', points: 300, price_yen: 320 },
  { id: 'points_1000', points: 1000, price_yen: 1000 },
  { id: 'points_3200', points: 3200, price_yen: 3000 },
];

export function findPointPack(packId: string): PointPack | undefined {
  return POINT_PACKS.find(({ id }) => id === packId);
}

export const POINTS_PER_DRAW = 100;

export const TOKEN_PRICES: Record<Rarity, number> = {
  normal: 25,
  rare: 100,
  super_rare: 500,
};

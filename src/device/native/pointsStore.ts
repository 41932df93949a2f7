import type { PointsStore } from '../adapters';

/** The app has no billing library, so it offers no packs and the shop says so. */
export const pointsStore: PointsStore = {
  listPacks: async () => [],
  buy: async () => ({ status: 'failed' }),
  listUnfinishedPurchases: async () => [],
  finishPurchase: async () => {},
};

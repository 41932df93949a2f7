import type { Item } from '../../avatar/catalog';
import { createDefaultAppearance } from '../../avatar/outfit';
import type { OwnedItem } from '../../src/api/avatars';
import type { Shop } from '../../src/api/shop';
import type { Wallet } from '../../src/api/wallet';
import { avatarCatalog, serveAvatarArt } from './avatarArt';
import { createCurrentUser } from './createCurrentUser';
import type { FakeServer } from './FakeServer';

export const SHOP: Shop = {
  packs: [{ id: 'points_300', points: 300, price_yen: 320 }],
  points_per_draw: 100,
  token_prices: { normal: 25, rare: 100, super_rare: 500 },
  max_recycle_count: 1000,
  featured_items: [],
  pool_version: 'first',
  odds: [],
};

export function createWallet(points: number, tokenCount = 0): Wallet {
  return {
    points,
    free_points: points,
    paid_points: 0,
    recycle_tokens: tokenCount,
    daily_bonus: { points: 25, is_available: true },
  };
}

export function createOwnedItem(
  item: Item,
  fields: Partial<OwnedItem> = {},
): OwnedItem {
  return {
    item_id: item.id,
    count: 1,
    is_equipped: false,
    is_in_saved_outfit: false,
    is_new: false,
    ...fields,
  };
}

/** Answers the routes that the shop's screens load, for a member with 100 points and no items. */
export function serveShop(): FakeServer {
  const server = serveAvatarArt();
  server.setResponse('GET /shop', SHOP);
  server.setResponse('GET /shop/spending', { spent_yen: 0, limit_yen: null });
  server.setResponse('POST /shop/reservations', undefined);
  server.setResponse('DELETE /shop/reservations', undefined);
  server.setResponse('GET /me/wallet', createWallet(100));
  server.setResponse('GET /me/inventory', { items: [] });
  server.setResponse(`GET /members/${createCurrentUser().id}/avatar`, {
    ...createDefaultAppearance(avatarCatalog, 'feminine'),
    avatar_hash: 'test',
  });
  return server;
}

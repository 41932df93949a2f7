import type { Appearance, Slot } from '../../../avatar/appearance.ts';
import type { Item } from '../../../avatar/catalog.ts';
import { createDefaultAppearance, equipItem } from '../../../avatar/outfit.ts';
import { AvatarArtService } from '../../src/avatar-art/avatar-art.service.ts';
import { InventoryService } from '../../src/inventory/inventory.service.ts';
import type { TestAccount, TestServer } from '../support/test-server.ts';
import { createMember } from './accounts.ts';

/** The default feminine appearance, wearing `items`. */
export function createAppearance(
  server: TestServer,
  ...items: Item[]
): Appearance {
  const { catalog } = server.get(AvatarArtService).art;
  return items.reduce(
    (appearance, item) => equipItem(catalog, appearance, item),
    createDefaultAppearance(catalog, 'feminine'),
  );
}

export function getShopItem(server: TestServer, slot: Slot = 'top'): Item {
  const item = server
    .get(InventoryService)
    .listCatalogItems()
    .find(candidate => candidate.slot === slot && !candidate.is_starter);
  if (!item) {
    throw new Error(`Slot "${slot}" has only starter items.`);
  }
  return item;
}

export function grantItems(
  server: TestServer,
  member: { id: string },
  ...items: Item[]
): Promise<void> {
  return server.database.runTransaction(transaction =>
    server.get(InventoryService).grantItems(
      transaction,
      member.id,
      items.map(({ id }) => id),
    ),
  );
}

/** A member who owns `copyCount` copies of one top. */
export async function createItemOwner(server: TestServer, copyCount: number) {
  const member = await createMember(server);
  const item = getShopItem(server);
  await grantItems(server, member, ...Array<Item>(copyCount).fill(item));
  return { member, item };
}

export function saveAvatarWith(
  server: TestServer,
  member: TestAccount,
  item: Item,
) {
  return server.request('PUT', '/me/avatar', {
    as: member,
    body: createAppearance(server, item),
  });
}

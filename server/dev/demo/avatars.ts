import { createHash } from 'node:crypto';
import {
  FRAMES,
  listOutfitItemIds,
  type Appearance,
} from '../../../avatar/appearance.ts';
import { fitsFrame, getItem, type Item } from '../../../avatar/catalog.ts';
import { createRandomSource, pickRandom } from '../../../avatar/random.ts';
import { AvatarArtService } from '../../src/avatar-art/avatar-art.service.ts';
import { AvatarsService } from '../../src/avatars/avatars.service.ts';
import { Database } from '../../src/database/database.ts';
import { InventoryService } from '../../src/inventory/inventory.service.ts';
import { Clock } from '../../src/time/clock.ts';
import { createDemoAppearance } from './avatar-appearances.ts';
import type {
  DemoContext,
  DemoMember,
  ServiceLocator,
} from './demo-context.ts';
import { findFeaturedAppearance } from './featured-appearances.ts';

function createMemberAppearance(
  services: ServiceLocator,
  member: DemoMember,
  items: readonly Item[],
): Appearance {
  const { catalog } = services.get(AvatarArtService).art;
  const random = createRandomSource(
    createHash('sha256').update(member.identifier).digest().readUInt32BE(),
  );
  const frame = {
    female: FRAMES[0],
    male: FRAMES[1],
    other: pickRandom(FRAMES, random),
  }[member.gender];
  const age =
    services.get(Clock).getTime().getFullYear() -
    Number(member.birth_date.slice(0, 4));
  return createDemoAppearance(catalog, items, { frame, age }, random);
}

/** Grants the worn items and `spareItemIds`, except starter items, and saves the appearance. */
async function saveAppearance(
  services: ServiceLocator,
  memberId: string,
  appearance: Appearance,
  spareItemIds: string[] = [],
): Promise<void> {
  const { catalog } = services.get(AvatarArtService).art;
  const itemIds = [
    ...listOutfitItemIds(appearance.equipped),
    ...spareItemIds,
  ].filter(id => !getItem(catalog, id).is_starter);
  await services.get(Database).runTransaction(async transaction => {
    await services
      .get(InventoryService)
      .grantItems(transaction, memberId, itemIds);
    await services
      .get(AvatarsService)
      .storeAvatar(transaction, memberId, appearance);
  });
}

/** Saves an avatar in starter clothes, seeded by the member's identifier. */
export async function saveDemoAvatar(
  services: ServiceLocator,
  member: DemoMember,
): Promise<void> {
  const starterItems = services
    .get(InventoryService)
    .listCatalogItems()
    .filter(item => item.is_starter);
  await saveAppearance(
    services,
    member.id,
    createMemberAppearance(services, member, starterItems),
  );
}

/** Dresses the demo members from the whole catalog, and fills Hana's wardrobe. */
export async function seedAvatars({
  services,
  members,
  getMember,
}: DemoContext): Promise<void> {
  const { catalog } = services.get(AvatarArtService).art;
  const everydayItems = catalog.items.filter(
    item =>
      item.rarity === 'normal' ||
      (item.rarity === 'rare' && item.slot !== 'hair'),
  );
  const hanaItemIds = catalog.items
    .filter((item, index) => index % 3 === 0 && fitsFrame(item, 'feminine'))
    .map(({ id }) => id);
  for (const member of members) {
    const appearance =
      findFeaturedAppearance(catalog, member.identifier.replace(/@.*/, '')) ??
      createMemberAppearance(services, member, everydayItems);
    await saveAppearance(
      services,
      member.id,
      appearance,
      member === getMember('hana') ? hanaItemIds : [],
    );
  }
}

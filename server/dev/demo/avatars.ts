import { createHash } from 'node:crypto';
import {
  FRAMES,
  listOutfitItemIds,
  type Appearance,
  type AvatarBody,
  type Slot,
} from '../../../avatar/appearance.ts';
import {
  fitsFrame,
  getItem,
  type AvatarCatalog,
  type Item,
} from '../../../avatar/catalog.ts';
import { createDefaultAppearance } from '../../../avatar/outfit.ts';
import { createRandomSource, pickRandom } from '../../../avatar/random.ts';
import { AvatarArtService } from '../../src/avatar-art/avatar-art.service.ts';
import { deriveItemId } from '../../src/avatar-art/item-id.ts';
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

interface FeaturedLook {
  body: Pick<AvatarBody, 'frame'> & Partial<AvatarBody>;
  itemSlugs: Partial<Record<Slot, string>>;
  cardPose: string;
}

const FEATURED_LOOKS: Record<string, FeaturedLook> = {
  hana: {
    body: { frame: 'feminine', skin_color: 'fair', hair_color: 'chestnut' },
    itemSlugs: {
      hair: 'long_wave',
      top: 'knit_ivory',
      bottom: 'pleated_skirt_terracotta',
      shoes: 'boots_brown',
    },
    cardPose: 'hand_on_hip',
  },
  ren: {
    body: {
      frame: 'masculine',
      face: 'angular',
      nose: 'straight',
      mouth: 'wide',
      hair_color: 'black',
    },
    itemSlugs: {
      hair: 'center_part',
      top: 'blazer_navy',
      bottom: 'slacks_stone',
      shoes: 'loafers_brown',
    },
    cardPose: 'wave',
  },
  sota: {
    body: {
      frame: 'masculine',
      face: 'long',
      eyes: 'narrow',
      skin_color: 'medium',
      hair_color: 'ash',
    },
    itemSlugs: {
      hair: 'textured_fringe',
      top: 'hoodie_sage',
      bottom: 'slacks_charcoal',
      shoes: 'sneakers_white',
      accessory: 'glasses_brown',
    },
    cardPose: 'pockets',
  },
  mio: {
    body: {
      frame: 'feminine',
      face: 'round',
      eyes: 'round',
      mouth: 'full',
      hair_color: 'black',
    },
    itemSlugs: {
      hair: 'bob',
      top: 'blazer_beige',
      bottom: 'jeans_light_blue',
      shoes: 'loafers_brown',
      hat: 'beret_wine',
    },
    cardPose: 'laugh',
  },
};

function createRandomLook(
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

function createFeaturedLook(
  catalog: AvatarCatalog,
  { body, itemSlugs, cardPose }: FeaturedLook,
): Appearance {
  return {
    body: { ...createDefaultAppearance(catalog, body.frame).body, ...body },
    equipped: Object.fromEntries(
      Object.entries(itemSlugs).map(([slot, slug]) => [
        slot,
        deriveItemId(slot as Slot, slug),
      ]),
    ),
    card_pose: cardPose,
  };
}

/** Grants the worn items and `spareItemIds`, except starter items, and saves the look. */
async function dressMember(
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
  await dressMember(
    services,
    member.id,
    createRandomLook(services, member, starterItems),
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
    const look = FEATURED_LOOKS[member.identifier.replace(/@.*/, '')];
    const appearance = look
      ? createFeaturedLook(catalog, look)
      : createRandomLook(services, member, everydayItems);
    await dressMember(
      services,
      member.id,
      appearance,
      member === getMember('hana') ? hanaItemIds : [],
    );
  }
}

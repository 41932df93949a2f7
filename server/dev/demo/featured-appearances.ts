import type {
  Appearance,
  AvatarBody,
  Frame,
} from '../../../avatar/appearance.ts';
import { getOption, type AvatarCatalog } from '../../../avatar/catalog.ts';
import { createDefaultAppearance, equipItem } from '../../../avatar/outfit.ts';

type AppearanceRow = [
  frame: Frame,
  cardPose: string,
  itemSlugs: string,
  bodyOverrides: Partial<AvatarBody>,
];

// prettier-ignore
const APPEARANCE_ROWS: Record<string, AppearanceRow> = {
  hana: ['feminine', 'hand_on_hip', 'long_wave knit_ivory pleated_skirt_terracotta boots_brown',
    { skin_color: 'fair', hair_color: 'chestnut' }],
  ren: ['masculine', 'wave', 'center_part blazer_navy slacks_stone loafers_brown', {}],
  sota: ['masculine', 'pockets', 'textured_fringe hoodie_sage slacks_charcoal sneakers_white glasses_brown',
    { face: 'oval', eyes: 'gentle', brows: 'soft', mouth: 'cheerful', skin_color: 'medium', hair_color: 'ash' }],
  mio: ['feminine', 'laugh', 'bob blazer_beige jeans_light_blue loafers_brown beret_wine',
    { face: 'round', eyes: 'round', mouth: 'full', hair_color: 'black' }],
  jin: ['masculine', 'one_pocket', 'upswept long_coat_camel derby_shoes_black',
    { eyes: 'narrow', facial_hair: 'stubble', skin_color: 'olive', hair_color: 'dark_brown' }],
  taku: ['masculine', 'thumbs_up', 'spiky_short knit_wine chinos_beige sneakers_white',
    { face: 'oval', build: 'medium', mouth: 'cheerful', hair_color: 'dark_brown' }],
  nina: ['feminine', 'hand_on_hip', 'ponytail blouse_green wide_trousers_cream ballet_flats_beige hoop_earrings_gold',
    { face: 'heart', mouth: 'full', skin_color: 'brown', hair_color: 'black', eye_color: 'dark' }],
  riku: ['masculine', 'wave', 'textured_fringe overshirt_sky_blue cargo_pants_olive high_tops_black beanie_gray',
    { face: 'oval', eyes: 'round', skin_color: 'fair' }],
  yuki: ['feminine', 'clasped', 'ponytail oxford_shirt_sky_blue flared_skirt_blue pumps_beige pearl_earrings_white',
    { face: 'heart', brows: 'soft', skin_color: 'porcelain', hair_color: 'ash', lip_color: 'coral' }],
  aoi: ['feminine', 'peace', 'bob cardigan_pink tiered_skirt_white ballet_flats_red',
    { eyes: 'round', mouth: 'cheerful', details: ['freckles'], skin_color: 'fair', hair_color: 'copper', lip_color: 'pink' }],
  sayo: ['feminine', 'clasped', 'updo yukata_indigo lacquered_geta_black',
    { eyes: 'gentle', details: ['eye_mole'], skin_color: 'fair', hair_color: 'black', eye_color: 'dark' }],
  kai: ['masculine', 'wave', 'short_curls overshirt_mustard jeans_indigo sneakers_white',
    { eyes: 'round', nose: 'broad', mouth: 'full', skin_color: 'deep' }],
  emi: ['feminine', 'smile', 'flipped_lob puff_sleeve_blouse_lemon denim_skirt_indigo sandals_white',
    { face: 'heart', eyes: 'round', brows: 'soft', hair_color: 'milk_tea', lip_color: 'coral' }],
};

/** The fixed appearance of a demo member who is in Hana's chats or requests. */
export function findFeaturedAppearance(
  catalog: AvatarCatalog,
  name: string,
): Appearance | undefined {
  const row = APPEARANCE_ROWS[name];
  if (!row) {
    return undefined;
  }
  const [frame, cardPose, itemSlugs, bodyOverrides] = row;
  const { body, equipped } = itemSlugs
    .split(' ')
    .map(slug => getOption(catalog.items, slug))
    .reduce(
      (appearance, item) => equipItem(catalog, appearance, item),
      createDefaultAppearance(catalog, frame),
    );
  return { body: { ...body, ...bodyOverrides }, equipped, card_pose: cardPose };
}

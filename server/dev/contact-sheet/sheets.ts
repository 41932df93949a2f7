import {
  applyFeature,
  FEATURE_KINDS,
  type Appearance,
} from '../../../avatar/appearance.ts';
import {
  getItemPartKey,
  type AvatarCatalog,
  type Item,
} from '../../../avatar/catalog.ts';
import type { CropName } from '../../../avatar/geometry.ts';
import { equipItem } from '../../../avatar/outfit.ts';
import type { PoseDefinition } from '../../../avatar/pose.ts';
import {
  createRandomAppearance,
  createRandomSource,
} from '../../../avatar/random.ts';

export interface Cell {
  label: string;
  appearance: Appearance;
  poseCode: string;
}

export interface SheetRequest {
  catalog: AvatarCatalog;
  /** The command's arguments after the sheet name. */
  selectors: string[];
  /** The appearance to vary, once per frame. */
  baseAppearances: Appearance[];
  poseCodes?: string[];
  seed: number;
}

export interface Sheet {
  crop: CropName;
  listCells(request: SheetRequest): Cell[];
}

/** A selector is a whole key (`top/knit`) or its first segment (`top`). */
function isSelected(key: string, selectors: string[]): boolean {
  return (
    selectors.length === 0 ||
    selectors.some(
      selector => key === selector || key.startsWith(`${selector}/`),
    )
  );
}

function listDesigns(catalog: AvatarCatalog, selectors: string[]): Item[] {
  const keys = catalog.items.map(getItemPartKey);
  return catalog.items.filter(
    (item, index) =>
      keys.indexOf(getItemPartKey(item)) === index &&
      isSelected(getItemPartKey(item), selectors),
  );
}

function createCells(
  request: SheetRequest,
  label: string,
  transform: (appearance: Appearance) => Appearance,
  defaultPoseCodes = ['neutral'],
): Cell[] {
  return request.baseAppearances.flatMap(appearance =>
    (request.poseCodes ?? defaultPoseCodes).map(poseCode => ({
      label,
      appearance: transform(appearance),
      poseCode,
    })),
  );
}

function listPoseCells(
  request: SheetRequest,
  definitions: PoseDefinition[],
): Cell[] {
  return request.baseAppearances.flatMap(appearance =>
    definitions
      .filter(({ code }) => isSelected(code, request.selectors))
      .map(({ code }) => ({ label: code, appearance, poseCode: code })),
  );
}

function listDesignCells(request: SheetRequest): Cell[] {
  return listDesigns(request.catalog, request.selectors).flatMap(item =>
    createCells(
      request,
      item.design,
      base => equipItem(request.catalog, base, item),
      ['neutral', 'wave', 'love', 'bow'],
    ),
  );
}

function listItemCells(request: SheetRequest): Cell[] {
  return request.catalog.items
    .filter(item => isSelected(getItemPartKey(item), request.selectors))
    .flatMap(item =>
      createCells(request, item.slug, base =>
        equipItem(request.catalog, base, item),
      ),
    );
}

function listFeatureCells(request: SheetRequest): Cell[] {
  return FEATURE_KINDS.flatMap(kind =>
    request.catalog.features[kind]
      .filter(({ slug }) => isSelected(`${kind}/${slug}`, request.selectors))
      .flatMap(({ slug }) =>
        createCells(request, `${kind}/${slug}`, base => ({
          ...base,
          body: applyFeature(base.body, { kind, slug }),
        })),
      ),
  );
}

function listHatCells(request: SheetRequest): Cell[] {
  const { catalog, selectors } = request;
  const hats = listDesigns(catalog, ['hat']).filter(hat =>
    isSelected(hat.design, selectors),
  );
  return hats.flatMap(hat =>
    listDesigns(catalog, ['hair']).flatMap(hair =>
      createCells(request, hair.design, base => ({
        ...base,
        equipped: { ...base.equipped, hair: hair.id, hat: hat.id },
      })),
    ),
  );
}

function listMemberCells({ catalog, selectors, seed }: SheetRequest): Cell[] {
  const random = createRandomSource(seed);
  return Array.from({ length: Number(selectors[0] ?? 40) }, (_, index) => {
    const appearance = createRandomAppearance(catalog, random);
    return {
      label: String(index + 1),
      appearance,
      poseCode: appearance.card_pose,
    };
  });
}

export const SHEETS: Record<string, Sheet> = {
  designs: { crop: 'full', listCells: listDesignCells },
  items: { crop: 'full', listCells: listItemCells },
  features: { crop: 'portrait', listCells: listFeatureCells },
  hats: { crop: 'card', listCells: listHatCells },
  motions: {
    crop: 'waist_up',
    listCells: request => listPoseCells(request, request.catalog.motions),
  },
  stances: {
    crop: 'full',
    listCells: request => listPoseCells(request, request.catalog.stances),
  },
  members: { crop: 'card', listCells: listMemberCells },
};

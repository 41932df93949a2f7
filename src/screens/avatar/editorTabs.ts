import { type Appearance, SLOTS } from '../../../avatar/appearance';
import type { CropName } from '../../../avatar/geometry';
import type { VersionedCatalog } from '../../api/avatars';
import type { WardrobeItem } from './wardrobe';

export const EDITOR_TABS = [
  'body',
  'face',
  ...SLOTS,
  'pose',
  'outfits',
] as const;

export type EditorTab = (typeof EDITOR_TABS)[number];

/** The preview frames what the tab changes. */
export const CROP_BY_TAB: Record<EditorTab, CropName> = {
  body: 'full',
  face: 'close_up',
  hair: 'close_up',
  top: 'knee_up',
  bottom: 'full',
  set: 'full',
  shoes: 'full',
  hat: 'close_up',
  accessory: 'knee_up',
  pose: 'knee_up',
  outfits: 'full',
};

export type PanelProps = {
  catalog: VersionedCatalog;
  wardrobe: WardrobeItem[];
  appearance: Appearance;
  onChange: (appearance: Appearance) => void;
};

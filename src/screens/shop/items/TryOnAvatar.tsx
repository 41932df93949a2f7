import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Item } from '../../../../avatar/catalog';
import { equipItem } from '../../../../avatar/outfit';
import LiveAvatar, {
  type LiveAvatarProps,
} from '../../../components/avatar/LiveAvatar';
import { useLanguage } from '../../../i18n';
import type { ShopData } from '../useShopData';

type Props = Pick<LiveAvatarProps, 'height' | 'motion'> & {
  item: Item;
  data: ShopData;
  /** The crop for an item that is worn above the waist. */
  upperCrop: LiveAvatarProps['crop'];
};

/** The member's avatar wearing `item`, cropped so that the item is visible. */
export default function TryOnAvatar({
  item,
  data: { catalog, avatar },
  upperCrop,
  height,
  motion,
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = item.name[useLanguage()];
  const appearance = useMemo(
    () => equipItem(catalog, avatar, item),
    [catalog, avatar, item],
  );
  return (
    <LiveAvatar
      appearance={appearance}
      crop={
        item.slot === 'bottom' || item.slot === 'shoes' ? 'full' : upperCrop
      }
      height={height}
      motion={motion}
      playKey={item.id}
      accessibilityLabel={t('shop.item.preview', { name })}
    />
  );
}

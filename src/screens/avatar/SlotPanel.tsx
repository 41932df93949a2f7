import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Slot } from '../../../avatar/appearance';
import { getItem, getItemPartKey, type Item } from '../../../avatar/catalog';
import { equipItem, OPTIONAL_SLOTS, removeSlots } from '../../../avatar/outfit';
import AppText from '../../components/AppText';
import { useLanguage } from '../../i18n';
import { spacing } from '../../theme';
import type { PanelProps } from './editorTabs';
import ItemTile from './ItemTile';
import OptionGrid from './OptionGrid';
import OptionTile from './OptionTile';
import PaletteRow from './PaletteRow';
import SwatchRow from './SwatchRow';
import { usePartPrefetch } from './usePartPrefetch';
import { listDesigns } from './wardrobe';

type Props = PanelProps & { slot: Slot };

export default function SlotPanel({ slot, ...props }: Props): ReactElement {
  const { catalog, wardrobe, appearance, onChange } = props;
  const { frame } = appearance.body;
  const { t } = useTranslation();
  const language = useLanguage();
  const designs = listDesigns(wardrobe, slot, frame);
  usePartPrefetch(catalog.version, frame, designs.map(getItemPartKey));

  const equippedId = appearance.equipped[slot];
  const equippedItem =
    equippedId === undefined ? undefined : getItem(catalog, equippedId);
  const colorways = wardrobe.filter(
    item => item.slot === slot && item.design === equippedItem?.design,
  );
  const ownedEquippedItem = colorways.find(({ id }) => id === equippedId);
  const swatches = colorways.flatMap(item =>
    Object.values(item.colors)
      .slice(0, 1)
      .map(color => ({ ...item, color })),
  );

  function wearItem(item: Item): void {
    onChange(equipItem(catalog, appearance, item));
  }

  return (
    <>
      {slot === 'hair' ? (
        <PaletteRow {...props} palette="hair" />
      ) : (
        <SwatchRow
          label={t('avatar.itemColors')}
          swatches={swatches}
          selectedSlug={equippedItem?.slug}
          onSelect={wearItem}
        >
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.itemName}
          >
            {equippedItem?.name[language] ?? t('avatar.tryOnHint')}
          </AppText>
        </SwatchRow>
      )}
      <OptionGrid>
        {OPTIONAL_SLOTS.includes(slot) && (
          <OptionTile
            label={t('avatar.none')}
            frame={frame}
            isSelected={!equippedItem}
            onPress={() =>
              onChange({
                ...appearance,
                equipped: removeSlots(appearance.equipped, [slot]),
              })
            }
          />
        )}
        {designs.map(design => {
          const item =
            design.design === ownedEquippedItem?.design
              ? ownedEquippedItem
              : design;
          return (
            <ItemTile
              key={design.design}
              item={item}
              frame={frame}
              isSelected={item.id === equippedId}
              onPress={() => wearItem(item)}
            />
          );
        })}
      </OptionGrid>
    </>
  );
}

const styles = StyleSheet.create({
  itemName: { paddingHorizontal: spacing.xs },
});

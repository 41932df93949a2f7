import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  listOutfitItemIds,
  MAX_SAVED_OUTFIT_COUNT,
  type Outfit,
} from '../../../avatar/appearance';
import {
  type SavedOutfit,
  useSavedOutfits,
  useUpdateSavedOutfit,
} from '../../api/avatars';
import Button from '../../components/Button';
import ConfirmationDialog from '../../components/ConfirmationDialog';
import QueryContent from '../../components/QueryContent';
import { useToast } from '../../components/ToastProvider';
import { wearOutfit } from './editAppearance';
import type { PanelProps } from './editorTabs';
import OptionGrid from './OptionGrid';
import SavedOutfitRow from './SavedOutfitRow';
import { hasItem } from './wardrobe';

function findFreeIndex(outfits: SavedOutfit[]): number | undefined {
  return [...Array(MAX_SAVED_OUTFIT_COUNT).keys()].find(
    index => !outfits.some(outfit => outfit.index === index),
  );
}

export default function OutfitsPanel({
  catalog,
  wardrobe,
  appearance,
  onChange,
}: PanelProps): ReactElement {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const outfitsQuery = useSavedOutfits();
  const update = useUpdateSavedOutfit();
  const [indexToDelete, setIndexToDelete] = useState<number>();

  function isWorn({ equipped }: SavedOutfit): boolean {
    return (
      listOutfitItemIds(equipped).join() ===
      listOutfitItemIds(appearance.equipped).join()
    );
  }

  function wearSavedOutfit({ equipped }: SavedOutfit): void {
    onChange(
      wearOutfit(catalog, appearance, equipped, item =>
        hasItem(wardrobe, item.id),
      ),
    );
    if (
      !listOutfitItemIds(equipped).every(itemId => hasItem(wardrobe, itemId))
    ) {
      showToast(t('avatar.outfits.missingItems'));
    }
  }

  function updateOutfit(
    index: number | undefined,
    equipped: Outfit | null,
  ): void {
    setIndexToDelete(undefined);
    if (index !== undefined) {
      update.mutate(
        { index, equipped },
        { onError: error => showErrorToast(error, 'avatar') },
      );
    }
  }

  return (
    <OptionGrid
      hint={t('avatar.outfits.hint', { limit: MAX_SAVED_OUTFIT_COUNT })}
    >
      <QueryContent query={outfitsQuery}>
        {outfits => (
          <>
            {outfits.map(outfit => (
              <SavedOutfitRow
                key={outfit.index}
                outfit={outfit}
                wardrobe={wardrobe}
                frame={appearance.body.frame}
                isWorn={isWorn(outfit)}
                onWear={() => wearSavedOutfit(outfit)}
                onDelete={() => setIndexToDelete(outfit.index)}
              />
            ))}
            {outfits.length < MAX_SAVED_OUTFIT_COUNT && (
              <Button
                label={t('avatar.outfits.add')}
                icon={Plus}
                variant="tinted"
                isPending={update.isPending}
                isDisabled={outfits.some(isWorn)}
                onPress={() =>
                  updateOutfit(findFreeIndex(outfits), appearance.equipped)
                }
                style={styles.addButton}
              />
            )}
          </>
        )}
      </QueryContent>
      <ConfirmationDialog
        isVisible={indexToDelete !== undefined}
        title={t('avatar.outfits.deleteTitle')}
        message={t('avatar.outfits.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => updateOutfit(indexToDelete, null)}
        onCancel={() => setIndexToDelete(undefined)}
      />
    </OptionGrid>
  );
}

const styles = StyleSheet.create({ addButton: { width: '100%' } });

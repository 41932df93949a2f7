import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type Frame, listOutfitItemIds } from '../../../avatar/appearance';
import type { SavedOutfit } from '../../api/avatars';
import AppText from '../../components/AppText';
import ItemThumbnail from '../../components/avatar/ItemThumbnail';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import { createThemedStyles } from '../../theme';
import { hasItem, type WardrobeItem } from './wardrobe';

type Props = {
  outfit: SavedOutfit;
  wardrobe: WardrobeItem[];
  frame: Frame;
  isWorn: boolean;
  onWear: () => void;
  onDelete: () => void;
};

export default function SavedOutfitRow({
  outfit,
  wardrobe,
  frame,
  isWorn,
  onWear,
  onDelete,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const number = outfit.index + 1;
  return (
    <View style={[styles.row, isWorn && styles.wornRow]}>
      <Touchable
        role="radio"
        aria-checked={isWorn}
        aria-label={t('avatar.outfits.wear', { number })}
        feedback="fade"
        onPress={onWear}
        style={styles.items}
      >
        <AppText
          variant="label"
          color={isWorn ? 'primaryText' : 'textSecondary'}
          style={styles.number}
        >
          {number}
        </AppText>
        {listOutfitItemIds(outfit.equipped).map(itemId => (
          <ItemThumbnail
            key={itemId}
            itemId={itemId}
            frame={frame}
            size={36}
            style={!hasItem(wardrobe, itemId) && styles.recycledItem}
          />
        ))}
      </Touchable>
      <IconButton
        icon={Trash}
        variant="plain"
        accessibilityLabel={t('avatar.outfits.delete', { number })}
        onPress={onDelete}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.button,
    backgroundColor: colors.fill,
  },
  wornRow: { borderColor: colors.primaryText, backgroundColor: colors.tint },
  items: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  recycledItem: { opacity: 0.3 },
  number: { paddingHorizontal: spacing.xs },
}));

import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Frame } from '../../../../avatar/appearance';
import AppText from '../../../components/AppText';
import ItemThumbnail from '../../../components/avatar/ItemThumbnail';
import StatusBadge from '../../../components/StatusBadge';
import Touchable from '../../../components/Touchable';
import { useLanguage } from '../../../i18n';
import { createThemedStyles, useTheme } from '../../../theme';
import Amount from '../Amount';
import { useItemGrid } from '../items/useItemGrid';
import type { RecycleEntry } from './recycleSelection';

type Props = {
  entry: RecycleEntry;
  frame: Frame;
  selectedCount: number;
  onPress: () => void;
};

export default function RecycleTile({
  entry: { item, owned, recyclableCount },
  frame,
  selectedCount,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { t } = useTranslation();
  const name = item.name[useLanguage()];
  const width = useItemGrid().tileWidth;
  const isSelected = selectedCount > 0;
  const isLocked = recyclableCount === 0;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={
        isLocked
          ? t('shop.recycle.wearingLabel', { name })
          : t('shop.recycle.itemLabel', {
              name,
              selected: selectedCount,
              count: owned.count,
              tokens: item.recycle_value,
            })
      }
      disabled={isLocked}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selectedTile, { width }]}
    >
      <ItemThumbnail
        itemId={item.id}
        frame={frame}
        size={width - 30}
        style={[styles.picture, scheme === 'light' && styles.transparent]}
      />
      <View style={styles.status}>
        {isLocked ? (
          <StatusBadge label={t('shop.recycle.wearing')} icon={Lock} />
        ) : (
          <Amount currency="tokens" value={item.recycle_value} hasSign />
        )}
      </View>
      {owned.count > 1 && (
        <View style={[styles.badge, styles.ownedBadge]}>
          <AppText variant="tab" font="semibold">
            ×{owned.count}
          </AppText>
        </View>
      )}
      {isSelected && (
        <View style={[styles.badge, styles.selectedBadge]}>
          <Check size={12} strokeWidth={3} color={colors.onPrimary} />
          {owned.count > 1 && (
            <AppText variant="tab" font="semibold" color="onPrimary">
              {selectedCount}
            </AppText>
          )}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  tile: {
    alignItems: 'center',
    padding: 2,
    borderWidth: 2,
    borderColor: colors.fill,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  selectedTile: {
    borderColor: colors.primaryText,
    backgroundColor: colors.tint,
  },
  picture: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: spacing.md,
  },
  transparent: { backgroundColor: 'transparent' },
  status: { justifyContent: 'center', minHeight: 32 },
  badge: {
    position: 'absolute',
    top: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 22,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
  },
  ownedBadge: { left: 6, backgroundColor: colors.surface },
  selectedBadge: { right: 6, backgroundColor: colors.primary },
}));

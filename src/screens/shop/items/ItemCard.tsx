import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Frame } from '../../../../avatar/appearance';
import type { Item } from '../../../../avatar/catalog';
import AppText from '../../../components/AppText';
import ItemImage from '../../../components/avatar/ItemImage';
import RarityStars from '../../../components/avatar/RarityStars';
import Card from '../../../components/Card';
import StatusBadge from '../../../components/StatusBadge';
import { useLanguage } from '../../../i18n';
import { createThemedStyles, useMemberBackdrop } from '../../../theme';
import Amount from '../Amount';
import { formatTileName } from './formatTileName';
import { useItemGrid } from './useItemGrid';

type Props = {
  item: Item;
  frame: Frame;
  price: number;
  isOwned?: boolean;
  onPress: () => void;
};

export default function ItemCard({
  item,
  frame,
  price,
  isOwned = false,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const name = item.name[useLanguage()];
  const width = useItemGrid().tileWidth;
  const backgroundColor = useMemberBackdrop(item.id);
  const status = isOwned
    ? t('shop.collection.owned')
    : t('shop.amounts.tokens', { count: price, amount: price });
  return (
    <Card
      hasPadding={false}
      accessibilityLabel={`${name}, ${t(
        `avatar.rarities.${item.rarity}`,
      )}, ${status}`}
      onPress={onPress}
      style={{ width }}
      testID="item-card"
    >
      <View style={[styles.picture, { backgroundColor }]}>
        <ItemImage itemId={item.id} frame={frame} size={width - 22} />
        <View style={styles.stars}>
          <RarityStars rarity={item.rarity} size={9} />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText variant="caption" font="semibold">
          {formatTileName(name)}
        </AppText>
        <View style={styles.status}>
          {isOwned ? (
            <StatusBadge label={status} icon={Check} />
          ) : (
            <Amount currency="tokens" value={price} />
          )}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  picture: { alignItems: 'center', paddingTop: 10 },
  stars: {
    position: 'absolute',
    top: 6,
    left: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  texts: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    padding: spacing.sm,
  },
  status: { flexDirection: 'row', alignItems: 'center', minHeight: 24 },
}));

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Item } from '../../../../avatar/catalog';
import Notice from '../../../components/Notice';
import TextLink from '../../../components/TextLink';
import ItemCard from '../items/ItemCard';
import { suggestExchanges } from '../items/shopItems';
import { TILE_GAP, useItemGrid } from '../items/useItemGrid';
import ShopHeading from '../ShopHeading';
import type { ShopData } from '../useShopData';

type Props = { data: ShopData; onOpenItem: (item: Item) => void };

export default function ExchangeSuggestions({
  data,
  onOpenItem,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { columnCount } = useItemGrid();
  const { t } = useTranslation();
  const items = suggestExchanges(data, columnCount);
  return (
    <>
      <ShopHeading
        title={t('shop.recycle.spendTitle')}
        trailing={
          <TextLink
            label={t('shop.recycle.seeAll')}
            trailingIcon={ChevronRight}
            onPress={() =>
              navigation.navigate('ItemCollection', { ownership: 'missing' })
            }
          />
        }
      />
      {items.length === 0 ? (
        <Notice tone="success" message={t('shop.recycle.complete')} />
      ) : (
        <View style={styles.row}>
          {items.map(item => (
            <ItemCard
              key={item.id}
              item={item}
              frame={data.avatar.body.frame}
              price={data.shop.token_prices[item.rarity]}
              onPress={() => onOpenItem(item)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP },
});

import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import type { DrawCount } from '../../../api/shop';
import AppText from '../../../components/AppText';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import TextLink from '../../../components/TextLink';
import { spacing } from '../../../theme';
import OfflineReason from '../OfflineReason';
import type { ShopData } from '../useShopData';
import DailyBonusCard from './DailyBonusCard';
import DrawBanner from './DrawBanner';
import DrawButton from './DrawButton';
import DrawDialog from './DrawDialog';
import PointPacks from './PointPacks';

const DRAW_COUNTS: DrawCount[] = [1, 10];

export default function DrawTab({ data }: { data: ShopData }): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [drawCount, setDrawCount] = useState<DrawCount | null>(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.value = event.contentOffset.y;
  });
  const { shop, wallet } = data;
  return (
    <Animated.ScrollView
      onScroll={handleScroll}
      contentContainerStyle={styles.content}
    >
      <DrawBanner data={data} scrollOffset={scrollOffset} />
      <OfflineReason />
      <View style={styles.buttons}>
        {DRAW_COUNTS.map(count => (
          <DrawButton
            key={count}
            count={count}
            cost={count * shop.points_per_draw}
            onPress={() => setDrawCount(count)}
          />
        ))}
      </View>
      <View style={styles.notes}>
        <AppText
          variant="secondary"
          color="textSecondary"
          style={styles.guarantee}
        >
          {t('shop.draw.guarantee')}
        </AppText>
        <TextLink
          label={t('shop.draw.seeOdds')}
          icon={Info}
          onPress={() => navigation.navigate('DrawOdds')}
        />
      </View>
      <DailyBonusCard bonus={wallet.daily_bonus} />
      <PointPacks packs={shop.packs} />
      <ListGroup>
        <ListRow
          icon={LayoutGrid}
          label={t('shop.collection.title')}
          description={t('shop.collection.description')}
          onPress={() => navigation.navigate('ItemCollection')}
        />
        <ListRow
          icon={ReceiptText}
          label={t('shop.history.title')}
          description={t('shop.history.description')}
          onPress={() => navigation.navigate('PointsHistory')}
        />
      </ListGroup>
      {drawCount !== null && (
        <DrawDialog
          count={drawCount}
          shop={shop}
          wallet={wallet}
          onHidden={() => setDrawCount(null)}
        />
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  notes: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  guarantee: { flex: 1 },
});

import Recycle from 'lucide-react-native/icons/recycle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SegmentedTabs from '../../components/SegmentedTabs';
import Skeleton from '../../components/Skeleton';
import BalancePill from '../../components/wallet/BalancePill';
import type { RootScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme';
import DrawTab from './draw/DrawTab';
import RecycleTab from './recycle/RecycleTab';
import { useShopData } from './useShopData';

export default function ShopScreen({
  navigation,
  route,
}: RootScreenProps<'Shop'>): ReactElement {
  const { t } = useTranslation();
  const query = useShopData();
  const tab = route.params?.tab ?? 'draw';
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('shop.title')}
          trailing={
            <BalancePill
              currency={tab === 'draw' ? 'points' : 'tokens'}
              destinationLabel={t('shop.history.title')}
              onPress={() => navigation.navigate('PointsHistory')}
            />
          }
        />
      }
    >
      <SegmentedTabs
        options={[
          { value: 'draw', label: t('shop.tabs.draw'), icon: Sparkles },
          { value: 'recycle', label: t('shop.tabs.recycle'), icon: Recycle },
        ]}
        value={tab}
        onChange={value => navigation.setParams({ tab: value })}
        style={styles.tabs}
      />
      <QueryContent
        query={query}
        skeleton={
          <View style={styles.skeleton}>
            <Skeleton height={320} radius={radii.card} />
            <Skeleton height={64} radius={radii.button} />
            <Skeleton height={160} radius={radii.card} />
          </View>
        }
      >
        {data =>
          tab === 'draw' ? <DrawTab data={data} /> : <RecycleTab data={data} />
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {
    marginHorizontal: spacing.lg,
    marginTop: 2,
    marginBottom: spacing.md,
  },
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.lg },
});

import { useNavigation } from '@react-navigation/native';
import Shirt from 'lucide-react-native/icons/shirt';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import { useAdapters } from '../../../context/AdaptersContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLanguage } from '../../../i18n';
import { spacing, ThemeProvider } from '../../../theme';
import { TILE_GAP } from '../items/useItemGrid';
import { TRANSLUCENT_WHITE } from '../palette';
import type { ShopData } from '../useShopData';
import FeaturedResult from './FeaturedResult';
import FlipCard from './FlipCard';
import ResultTile from './ResultTile';
import type { DrawnItem } from './revealSteps';

type Props = { drawnItems: DrawnItem[]; data: ShopData };

/** The first item is shown on the member's avatar. Pressing a tile swaps it with that item. */
export default function DrawResults({
  drawnItems,
  data,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const language = useLanguage();
  const [[featured, ...tiles], setOrder] = useState(drawnItems);
  useAnnouncement(featured?.item.name[language]);
  if (!featured) {
    return null;
  }

  const featureTile = (selected: DrawnItem): void => {
    haptics.triggerHaptic('selection');
    setOrder([
      selected,
      ...tiles.map(tile => (tile === selected ? featured : tile)),
    ]);
  };

  return (
    <>
      <ThemeProvider preference="light">
        <ScrollView contentContainerStyle={styles.content}>
          <FlipCard index={0}>
            <FeaturedResult
              drawnItem={featured}
              data={data}
              isLarge={tiles.length === 0}
            />
          </FlipCard>
          <View style={styles.grid}>
            {tiles.map((tile, index) => (
              <FlipCard key={index} index={index + 1}>
                <ResultTile
                  drawnItem={tile}
                  frame={data.avatar.body.frame}
                  onPress={() => featureTile(tile)}
                />
              </FlipCard>
            ))}
          </View>
        </ScrollView>
      </ThemeProvider>
      <View style={styles.actions}>
        <Button
          label={t('common.done')}
          variant="neutral"
          onPress={navigation.goBack}
          style={styles.done}
        />
        <ThemeProvider preference="light">
          <Button
            label={t('shop.reveal.tryOn')}
            icon={Shirt}
            variant="tinted"
            onPress={() =>
              navigation.navigate('DressUp', { tryOnItemId: featured.item.id })
            }
            style={styles.tryOn}
          />
        </ThemeProvider>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  done: { flex: 1, backgroundColor: TRANSLUCENT_WHITE },
  tryOn: { flex: 2 },
});

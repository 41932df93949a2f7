import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { getItem } from '../../../avatar/catalog';
import type { OperationItem } from '../../api/shop';
import GradientBackground from '../../components/GradientBackground';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { ThemeProvider } from '../../theme';
import { REVEAL_GRADIENT } from './palette';
import CapsuleScene from './reveal/CapsuleScene';
import DrawResults from './reveal/DrawResults';
import RevealHeader from './reveal/RevealHeader';
import { sortBestFirst } from './reveal/revealSteps';
import { useRevealStep } from './reveal/useRevealStep';
import { type ShopData, useShopData } from './useShopData';

export default function DrawRevealScreen({
  route,
}: RootScreenProps<'DrawReveal'>): ReactElement {
  const query = useShopData();
  const isFocused = useIsFocused();
  const { items } = route.params;
  return (
    <ThemeProvider preference="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen
        backdrop={<GradientBackground colors={REVEAL_GRADIENT} />}
        header={<RevealHeader itemCount={items.length} />}
      >
        <QueryContent query={query} skeleton={null}>
          {data => <Reveal items={items} data={data} />}
        </QueryContent>
      </Screen>
    </ThemeProvider>
  );
}

function Reveal({
  items,
  data,
}: {
  items: OperationItem[];
  data: ShopData;
}): ReactElement {
  const drawnItems = sortBestFirst(
    items.map(({ item_id, is_new }) => ({
      item: getItem(data.catalog, item_id),
      isNew: is_new,
    })),
  );
  const bestRarity = drawnItems[0]?.item.rarity ?? 'normal';
  const { step, skipAnimation } = useRevealStep(bestRarity);
  return step ? (
    <CapsuleScene step={step} onSkip={skipAnimation} />
  ) : (
    <DrawResults drawnItems={drawnItems} data={data} />
  );
}

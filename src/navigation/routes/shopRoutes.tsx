import type { OperationItem } from '../../api/shop';
import DrawOddsScreen from '../../screens/shop/DrawOddsScreen';
import DrawRevealScreen from '../../screens/shop/DrawRevealScreen';
import ItemCollectionScreen from '../../screens/shop/ItemCollectionScreen';
import PointsHistoryScreen from '../../screens/shop/PointsHistoryScreen';
import ShopScreen from '../../screens/shop/ShopScreen';
import { Stack } from '../stack';

export type ShopRouteParams = {
  Shop: { tab?: 'draw' | 'recycle' } | undefined;
  DrawOdds: undefined;
  DrawReveal: { items: OperationItem[] };
  ItemCollection: { ownership: 'missing' } | undefined;
  PointsHistory: undefined;
};

export const shopRoutes = (
  <Stack.Group>
    <Stack.Screen name="Shop" component={ShopScreen} />
    <Stack.Screen name="DrawOdds" component={DrawOddsScreen} />
    <Stack.Screen
      name="DrawReveal"
      component={DrawRevealScreen}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen name="ItemCollection" component={ItemCollectionScreen} />
    <Stack.Screen name="PointsHistory" component={PointsHistoryScreen} />
  </Stack.Group>
);

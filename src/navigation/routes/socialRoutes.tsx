import type { Stage } from '../../components/stagePaths';
import StageCelebrationScreen from '../../screens/celebration/StageCelebrationScreen';
import FavoritesScreen from '../../screens/favorites/FavoritesScreen';
import MemberProfileScreen from '../../screens/member/MemberProfileScreen';
import { Stack } from '../stack';

export type SocialRouteParams = {
  MemberProfile: { memberId: string };
  StageCelebration: { memberId: string; nickname: string; stage: Stage };
  Favorites: undefined;
};

export const socialRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="MemberProfile"
      component={MemberProfileScreen}
      getId={({ params }) => params.memberId}
    />
    <Stack.Screen
      name="StageCelebration"
      component={StageCelebrationScreen}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen name="Favorites" component={FavoritesScreen} />
  </Stack.Group>
);

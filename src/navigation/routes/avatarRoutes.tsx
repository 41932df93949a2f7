import DressUpScreen from '../../screens/avatar/DressUpScreen';
import { Stack } from '../stack';

export type AvatarRouteParams = {
  DressUp: { tryOnItemId?: string } | undefined;
};

/** Also the whole stack of a member who has not saved an avatar yet. */
export const avatarRoutes = (
  <Stack.Group>
    <Stack.Screen name="DressUp" component={DressUpScreen} />
  </Stack.Group>
);

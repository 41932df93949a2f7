import ModerationConsoleScreen from '../../screens/moderation/ModerationConsoleScreen';
import { Stack } from '../stack';

export type ModerationRouteParams = {
  ModerationConsole: undefined;
};

export const moderationRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="ModerationConsole"
      component={ModerationConsoleScreen}
    />
  </Stack.Group>
);

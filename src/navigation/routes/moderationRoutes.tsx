import ModerationConsoleScreen from '../../screens/moderation/ModerationConsoleScreen';
import WarningsScreen from '../../screens/warnings/WarningsScreen';
import { Stack } from '../stack';

export type ModerationRouteParams = {
  ModerationConsole: undefined;
  Warnings: undefined;
};

export const moderationRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="ModerationConsole"
      component={ModerationConsoleScreen}
    />
  </Stack.Group>
);

export const warningRoutes = (
  <Stack.Group>
    <Stack.Screen name="Warnings" component={WarningsScreen} />
  </Stack.Group>
);

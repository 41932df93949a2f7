import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import RealtimeProvider from '../context/RealtimeProvider';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useTheme } from '../theme';
import type { AccountState } from './accountState';
import { navigationRef } from './navigationRef';
import { avatarRoutes } from './routes/avatarRoutes';
import { chatRoutes } from './routes/chatRoutes';
import { communityRoutes } from './routes/communityRoutes';
import { moderationRoutes, warningRoutes } from './routes/moderationRoutes';
import {
  accountStatusRoutes,
  legalRoutes,
  registrationRoutes,
  signInRoutes,
} from './routes/onboardingRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { safetyRoutes } from './routes/safetyRoutes';
import { accountSupportRoutes, settingsRoutes } from './routes/settingsRoutes';
import { shopRoutes } from './routes/shopRoutes';
import { socialRoutes } from './routes/socialRoutes';
import { Stack } from './stack';
import TabNavigator from './TabNavigator';

/** The first route of each state is its initial screen. */
const ROUTES: Record<AccountState, ReactElement> = {
  signedOut: signInRoutes,
  restricted: (
    <>
      {accountStatusRoutes}
      {accountSupportRoutes}
    </>
  ),
  unregistered: registrationRoutes,
  withoutAvatar: avatarRoutes,
  member: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {socialRoutes}
      {chatRoutes}
      {profileRoutes}
      {avatarRoutes}
      {shopRoutes}
      {communityRoutes}
      {safetyRoutes}
      {settingsRoutes}
      {warningRoutes}
      {accountSupportRoutes}
    </>
  ),
  moderator: moderationRoutes,
};

type Props = { accountState: AccountState };

export default function AccountNavigator({
  accountState,
}: Props): ReactElement {
  const isMember = accountState === 'member';
  const theme = useNavigationTheme();
  useLanguageSync(isMember);

  const navigator = (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {ROUTES[accountState]}
      {legalRoutes}
    </Stack.Navigator>
  );
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      {isMember ? <RealtimeProvider>{navigator}</RealtimeProvider> : navigator}
    </NavigationContainer>
  );
}

function useNavigationTheme(): NavigationTheme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.primary,
      },
    }),
    [scheme, colors],
  );
}

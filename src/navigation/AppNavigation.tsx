import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useCurrentUserQuery } from '../api/account';
import { useAdapters } from '../context/AdaptersContext';
import { useSessionState } from '../context/ServicesContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsOnline } from '../hooks/useIsOnline';
import StartupScreen from '../screens/startup/StartupScreen';
import { useTheme } from '../theme';
import AccountNavigator from './AccountNavigator';
import { getAccountState } from './accountState';

/** Selects the stack for the account's state. */
export default function AppNavigation(): ReactElement {
  const { t } = useTranslation();
  const { splashScreen } = useAdapters();
  const isDark = useTheme().scheme === 'dark';
  const isSignedIn = useSessionState().status === 'signedIn';
  const userQuery = useCurrentUserQuery();
  const accountState = isSignedIn
    ? userQuery.data && getAccountState(userQuery.data)
    : 'signedOut';

  // Every mounted screen has an offline banner, so the announcement is made here, once.
  useAnnouncement(useIsOnline() ? null : t('common.offline'));

  useEffect(() => {
    splashScreen.hideSplashScreen();
  }, [splashScreen]);

  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {accountState ? (
        // The key discards the navigation history of the previous state.
        <AccountNavigator key={accountState} accountState={accountState} />
      ) : (
        <StartupScreen error={userQuery.error} onRetry={userQuery.refetch} />
      )}
    </>
  );
}

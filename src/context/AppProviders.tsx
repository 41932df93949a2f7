import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { connectQueryManagers } from '../api/queryManagers';
import ErrorBoundary from '../components/ErrorBoundary';
import ToastProvider from '../components/ToastProvider';
import type { Adapters } from '../device/adapters';
import { createServices } from '../services/createServices';
import AccountScope from './AccountScope';
import { AdaptersContext } from './AdaptersContext';
import DevicePreferencesProvider from './DevicePreferencesProvider';
import { ServicesContext } from './ServicesContext';

type Props = { serverUrl: string; adapters: Adapters; children: ReactNode };

export default function AppProviders({
  serverUrl,
  adapters,
  children,
}: Props): ReactElement {
  const services = useMemo(
    () => createServices(serverUrl, adapters),
    [serverUrl, adapters],
  );
  const { session } = services;
  const sessionState = useSyncExternalStore(
    session.subscribe,
    session.getState,
  );

  useEffect(() => {
    connectQueryManagers(adapters.networkStatus);
    session.restore();
  }, [adapters, session]);

  return (
    <AdaptersContext value={adapters}>
      <ServicesContext value={services}>
        <GestureHandlerRootView style={styles.root}>
          <adapters.SafeAreaProvider>
            <KeyboardProvider>
              <DevicePreferencesProvider>
                <ErrorBoundary onError={adapters.splashScreen.hideSplashScreen}>
                  <ToastProvider>
                    {sessionState.status !== 'restoring' && (
                      <AccountScope userId={session.getUserId()}>
                        {children}
                      </AccountScope>
                    )}
                  </ToastProvider>
                </ErrorBoundary>
              </DevicePreferencesProvider>
            </KeyboardProvider>
          </adapters.SafeAreaProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    </AdaptersContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import App from '../../App';
import type { CurrentUser } from '../../src/api/account';
import AppProviders from '../../src/context/AppProviders';
import type { Adapters } from '../../src/device/adapters';
import { createCredentials } from '../../src/services/credentials';
import { createCurrentUser } from './createCurrentUser';
import { TEST_SERVER_URL } from './createSignedInServices';
import { createTestAdapters } from './createTestAdapters';
import { createTokens } from './createTokens';
import { FakeNetworkStatus } from './FakeNetworkStatus';
import { FakeServer } from './FakeServer';

export type RenderOptions = {
  /** The signed-in account, or `null` for none. Defaults to a verified member. */
  user?: CurrentUser | null;
  server?: FakeServer;
  /** Replaces single adapters. Pass a previous render's storage to simulate a restart. */
  adapters?: Partial<Adapters>;
  isOnline?: boolean;
  serverUrl?: string;
};

export type TestEnvironment = {
  adapters: Adapters;
  server: FakeServer;
  setOnline: (isOnline: boolean) => Promise<void>;
};

type RootProps = { serverUrl: string; adapters: Adapters };

const TestStack = createNativeStackNavigator();

/** Renders the whole app, with its real navigation. */
export function renderApp(options?: RenderOptions): Promise<TestEnvironment> {
  return renderRoot(props => <App {...props} />, options);
}

/** Renders `element` as the only screen of a stack, inside the app's providers. */
export function renderWithProviders(
  element: ReactElement,
  options?: RenderOptions,
): Promise<TestEnvironment> {
  return renderRoot(
    props => (
      <AppProviders {...props}>
        <NavigationContainer>
          <TestStack.Navigator screenOptions={{ headerShown: false }}>
            <TestStack.Screen name="Test">{() => element}</TestStack.Screen>
          </TestStack.Navigator>
        </NavigationContainer>
      </AppProviders>
    ),
    options,
  );
}

async function renderRoot(
  createRoot: (props: RootProps) => ReactElement,
  {
    user = createCurrentUser(),
    server = new FakeServer(),
    adapters: overrides,
    isOnline = true,
    serverUrl = TEST_SERVER_URL,
  }: RenderOptions = {},
): Promise<TestEnvironment> {
  const networkStatus = new FakeNetworkStatus();
  const adapters = {
    ...createTestAdapters(server.transport),
    networkStatus,
    ...overrides,
  };
  function applyNetworkStatus(isNowOnline: boolean): void {
    server.isReachable = isNowOnline;
    networkStatus.setOnline(isNowOnline);
  }

  applyNetworkStatus(isOnline);
  if (user) {
    const tokens = createTokens({ userId: user.id, role: user.role });
    await adapters.tokenStorage.writeValue(
      JSON.stringify(createCredentials(tokens)),
    );
    server.setResponse('GET /me', user);
  }
  render(createRoot({ serverUrl, adapters }));
  // The providers read storage before they render their children.
  await act(async () => {});

  return {
    adapters,
    server,
    setOnline: isNowOnline => act(async () => applyNetworkStatus(isNowOnline)),
  };
}

import type { ReactElement } from 'react';
import AppProviders from './src/context/AppProviders';
import type { Adapters } from './src/device/adapters';
import AppNavigation from './src/navigation/AppNavigation';

type Props = {
  /** The server's origin, such as `https://api.example.com`. */
  serverUrl: string;
  adapters: Adapters;
};

export default function App({ serverUrl, adapters }: Props): ReactElement {
  return (
    <AppProviders serverUrl={serverUrl} adapters={adapters}>
      <AppNavigation />
    </AppProviders>
  );
}

import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { nativeAdapters } from './src/device/native/nativeAdapters';

/** The native project passes `serverUrl` from its build configuration. */
function ReleaseApp({ serverUrl }) {
  return <App serverUrl={serverUrl} adapters={nativeAdapters} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);

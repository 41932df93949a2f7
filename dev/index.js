import { AppRegistry } from 'react-native';
import App from '../App';
import { name as appName } from '../app.json';
import { nativeAdapters } from '../src/device/native/nativeAdapters';

/** Stand-ins for debug builds replace native adapters here. */
const adapters = { ...nativeAdapters };

function DebugApp({ serverUrl }) {
  return <App serverUrl={serverUrl} adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);

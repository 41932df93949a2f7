import { AppRegistry } from 'react-native';
import App from '../App';
import { name as appName } from '../app.json';
import { nativeAdapters } from '../src/device/native/nativeAdapters';
import { FakePointsStore } from './store/FakePointsStore';
import FakeStoreSheet from './store/FakeStoreSheet';

const pointsStore = new FakePointsStore(nativeAdapters.keyValueStorage);

/** Stand-ins for debug builds replace native adapters here. */
const adapters = { ...nativeAdapters, pointsStore };

function DebugApp({ serverUrl }) {
  return (
    <>
      <App serverUrl={serverUrl} adapters={adapters} />
      <FakeStoreSheet store={pointsStore} />
    </>
  );
}

AppRegistry.registerComponent(appName, () => DebugApp);

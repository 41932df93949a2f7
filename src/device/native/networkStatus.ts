import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../adapters';

// The reachability probe would send periodic requests to a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkStatus: NetworkStatus = {
  // `isConnected` is null while unknown, which must not disable the app.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};

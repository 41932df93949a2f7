import axios, { type AxiosAdapter, AxiosError } from 'axios';
import type { NetworkStatus } from '../../src/device/adapters';
import { isSwitchOn, subscribeToSwitches } from '../preview/switches';

function isOnline(): boolean {
  return navigator.onLine && !isSwitchOn('offline');
}

export const browserNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    const reportStatus = (): void => listener(isOnline());
    const unsubscribeFromSwitches = subscribeToSwitches(reportStatus);
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    reportStatus();
    return () => {
      unsubscribeFromSwitches();
      window.removeEventListener('online', reportStatus);
      window.removeEventListener('offline', reportStatus);
    };
  },
};

export const browserHttpTransport: AxiosAdapter = config =>
  isOnline()
    ? axios.getAdapter('xhr')(config)
    : Promise.reject(
        new AxiosError(
          'The preview is offline.',
          AxiosError.ERR_NETWORK,
          config,
        ),
      );

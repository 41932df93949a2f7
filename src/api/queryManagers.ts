import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { NetworkStatus } from '../device/adapters';

/** Makes stale queries refetch on reconnecting and on returning to the foreground. */
export function connectQueryManagers(networkStatus: NetworkStatus): void {
  onlineManager.setEventListener(setOnline =>
    networkStatus.subscribe(setOnline),
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

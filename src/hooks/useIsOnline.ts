import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToNetworkStatus(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToNetworkStatus, () =>
    onlineManager.isOnline(),
  );
}

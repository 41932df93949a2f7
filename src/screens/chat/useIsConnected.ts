import { useSyncExternalStore } from 'react';
import { useRealtime } from '../../context/RealtimeContext';

export function useIsConnected(): boolean {
  const { status } = useRealtime().connection;
  return useSyncExternalStore(
    status.subscribe,
    () => status.getValue() === 'connected',
  );
}

import { useMemo, useSyncExternalStore } from 'react';
import { useRealtime } from '../../context/RealtimeContext';
import type { OutboxEntry } from '../../services/Outbox';

export function useIsConnected(): boolean {
  const { status } = useRealtime().connection;
  return useSyncExternalStore(
    status.subscribe,
    () => status.getValue() === 'connected',
  );
}

/** Oldest first. */
export function useOutboxEntries(conversationId: string): OutboxEntry[] {
  const { entries } = useRealtime().outbox;
  const allEntries = useSyncExternalStore(entries.subscribe, entries.getValue);
  return useMemo(
    () =>
      allEntries.filter(
        ({ event }) => event.conversation_id === conversationId,
      ),
    [allEntries, conversationId],
  );
}

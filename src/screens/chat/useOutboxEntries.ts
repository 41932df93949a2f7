import { useMemo, useSyncExternalStore } from 'react';
import { useRealtime } from '../../context/RealtimeContext';
import type { OutboxEntry } from '../../services/Outbox';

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

/** Unlike `useOutboxEntries`, it causes no render when another conversation's entries change. */
export function useLastFailedEntry(
  conversationId: string,
): OutboxEntry | undefined {
  const { entries } = useRealtime().outbox;
  return useSyncExternalStore(entries.subscribe, () =>
    entries
      .getValue()
      .filter(
        ({ event, status }) =>
          event.conversation_id === conversationId && status !== 'sending',
      )
      .at(-1),
  );
}

import { isSameDay } from 'date-fns/isSameDay';
import type { OutboxEntry } from '../../../services/Outbox';
import type { Message } from '../../../services/socketEvents';

export type TimelineItem =
  | { kind: 'message'; key: string; message: Message; startsDay: boolean }
  | { kind: 'pending'; key: string; entry: OutboxEntry };

/**
 * Lists the outbox entries, then the history, newest first. The device's clock
 * plays no part in the order, and an entry that the history holds appears once.
 */
export function buildTimeline(
  history: Message[],
  entries: OutboxEntry[],
  userId: string,
): TimelineItem[] {
  const storedItems = history.map((message, index): TimelineItem => {
    const previousMessage = history[index + 1];
    return {
      kind: 'message',
      key: `${message.sender_id} ${message.client_id}`,
      message,
      startsDay:
        !previousMessage ||
        !isSameDay(previousMessage.sent_at, message.sent_at),
    };
  });
  const storedKeys = new Set(storedItems.map(({ key }) => key));
  const pendingItems = entries
    .map(
      (entry): TimelineItem => ({
        kind: 'pending',
        key: `${userId} ${entry.event.client_id}`,
        entry,
      }),
    )
    .filter(({ key }) => !storedKeys.has(key));
  return [...pendingItems.reverse(), ...storedItems];
}

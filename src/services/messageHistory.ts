import type { Schemas } from '../api/types';
import type {
  Message,
  MessageAckEvent,
  MessageSendEvent,
} from './socketEvents';

// A history is an array of one conversation's messages, newest first. The
// server numbers messages 1, 2, 3, ... so a skipped sequence is a missed message.

/** Returns the union of both arrays by sequence; `incoming` wins a conflict. */
export function mergeMessages(
  history: Message[],
  incoming: Message[],
): Message[] {
  const messagesBySequence = new Map(
    [...history, ...incoming].map(message => [message.sequence, message]),
  );
  return [...messagesBySequence.values()].sort(
    (a, b) => b.sequence - a.sequence,
  );
}

/** Returns the highest sequence that precedes the first gap; 0 for an empty history. */
function getContiguousSequence(history: Message[]): number {
  const sequences = new Set(history.map(message => message.sequence));
  let sequence = history.at(-1)?.sequence ?? 0;
  while (sequences.has(sequence + 1)) {
    sequence += 1;
  }
  return sequence;
}

export function hasSequenceGap(history: Message[]): boolean {
  return getContiguousSequence(history) < (history[0]?.sequence ?? 0);
}

/**
 * Returns the `after_sequence` of a catch-up request. It is 0 when the server
 * may now give content that it withheld: the text of a locked message after
 * verification, or a face photo once `sharesFacePhotos` is true again.
 */
export function getCatchUpSequence(
  history: Message[],
  sharesFacePhotos: boolean,
): number {
  const hasWithheldContent = history.some(
    ({ is_locked, type, photo_id }) =>
      is_locked ||
      (sharesFacePhotos && type === 'face_share' && photo_id === null),
  );
  return hasWithheldContent ? 0 : getContiguousSequence(history);
}

/**
 * Merges the newest page of missed messages. When more than one page was
 * missed, the older history is dropped, and loads again by scrolling.
 */
export function mergeCatchUpPage(
  history: Message[],
  page: Schemas['MessagePage'],
): Message[] {
  const merged = mergeMessages(history, page.items);
  if (page.next_cursor === null) {
    return merged;
  }
  const oldestSequence = page.items.at(-1)?.sequence ?? 0;
  return merged.filter(message => message.sequence >= oldestSequence);
}

export function hasOlderMessages(history: Message[]): boolean {
  return (history.at(-1)?.sequence ?? 0) > 1;
}

export type DisplayContent = Pick<
  Message,
  'type' | 'body' | 'motion_code' | 'photo_id' | 'is_locked'
>;

/** Gives an outgoing event the content fields of a stored message. */
export function getDisplayContent(event: MessageSendEvent): DisplayContent {
  return {
    body: null,
    motion_code: null,
    photo_id: null,
    ...event,
    is_locked: false,
  };
}

/** Builds the message that the server stored for an acknowledged event. */
export function createSentMessage(
  event: MessageSendEvent,
  ack: MessageAckEvent,
  senderId: string,
): Message {
  return {
    ...getDisplayContent(event),
    ...ack,
    conversation_id: event.conversation_id,
    sender_id: senderId,
  };
}

import type { Schemas } from '../api/types';
import type { Message } from './socketEvents';

// Both updates compare sequences, so a repeated or late event changes nothing.

export type Conversation = Schemas['Conversation'];

function getLastSequence(conversation: Conversation): number {
  return conversation.last_message?.sequence ?? 0;
}

export function applyMessage(
  conversation: Conversation,
  message: Message,
): Conversation {
  const newMessageCount = message.sequence - getLastSequence(conversation);
  if (newMessageCount <= 0) {
    return conversation;
  }
  const isFromPartner = message.sender_id === conversation.partner.id;
  return {
    ...conversation,
    last_message: message,
    last_activity_at: message.sent_at,
    unread_count: isFromPartner
      ? conversation.unread_count + newMessageCount
      : 0,
  };
}

export function applyRead(
  conversation: Conversation,
  { reader_id, sequence }: Schemas['ReadEvent'],
): Conversation {
  if (reader_id === conversation.partner.id) {
    return {
      ...conversation,
      partner_read_sequence: Math.max(
        conversation.partner_read_sequence,
        sequence,
      ),
    };
  }
  const laterMessageCount = Math.max(
    0,
    getLastSequence(conversation) - sequence,
  );
  return {
    ...conversation,
    unread_count: Math.min(conversation.unread_count, laterMessageCount),
  };
}

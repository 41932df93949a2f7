import type { Schemas } from '../api/types';

export type Message = Schemas['Message'];
export type MessageSendEvent = Schemas['MessageSendEvent'];
export type MessageAckEvent = Schemas['MessageAckEvent'];
export type MessageErrorReason = Schemas['MessageErrorEvent']['reason'];

type OmitFromUnion<Union, Key extends PropertyKey> = Union extends unknown
  ? Omit<Union, Key>
  : never;

export type MessageContent = OmitFromUnion<
  MessageSendEvent,
  'conversation_id' | 'client_id'
>;

/** Payloads that the app receives, by event name. */
export interface ServerEvents {
  /** Follows every handshake. Events may have been missed before it. */
  connect: unknown;
  'account.updated': unknown;
  'conversation.updated': Schemas['ConversationEvent'];
  'message.ack': MessageAckEvent;
  'message.error': Schemas['MessageErrorEvent'];
  'message.new': Message;
  'notification.new': Schemas['NotificationEvent'];
  'notification.read': unknown;
  read: Schemas['ReadEvent'];
  'relationship.updated': Schemas['RelationshipUpdatedEvent'];
  typing: Schemas['ConversationEvent'];
}

/** Payloads that the app emits, by event name. */
export interface ClientEvents {
  'message.send': MessageSendEvent;
  read: Schemas['MarkReadEvent'];
  typing: Schemas['ConversationEvent'];
}

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { jwtDecode } from 'jwt-decode';
import { Server, type Socket } from 'socket.io';
import { MOTION_CODES } from '../../avatar/motion-codes';
import type {
  ClientEvents,
  Message,
  MessageContent,
  MessageErrorReason,
  MessageSendEvent,
  ServerEvents,
} from '../../src/services/socketEvents';

const MAX_MESSAGE_LENGTH = 1000;

type StoredConversation = {
  memberIds: string[];
  messages: Message[];
  readSequences: Map<string, number>;
};

/** What goes wrong with one `message.send`. Both faults also close the connection. */
export type SendFault = 'lose_event' | 'lose_ack';

function findValidationReason(
  event: MessageSendEvent | null,
): MessageErrorReason | undefined {
  if (
    typeof event?.client_id !== 'string' ||
    typeof event.conversation_id !== 'string'
  ) {
    return 'invalid_event';
  }
  switch (event.type) {
    case 'text':
      if (typeof event.body !== 'string' || event.body.trim() === '') {
        return 'invalid_event';
      }
      return [...event.body].length > MAX_MESSAGE_LENGTH
        ? 'body_too_long'
        : undefined;
    case 'motion':
      return MOTION_CODES.includes(event.motion_code)
        ? undefined
        : 'unknown_motion';
    case 'face_share':
      return typeof event.photo_id === 'string' ? undefined : 'invalid_event';
    default:
      return 'invalid_event';
  }
}

/**
 * A stand-in for the chat gateway: the same events on a loopback port, with
 * state in memory. A token's `sub` claim names the member; no signature is checked.
 */
export class InMemoryChatServer {
  /** The error code with which the handshake of a token fails. */
  readonly handshakeErrors = new Map<string, string>();
  readonly unverifiedIds = new Set<string>();
  getSendFault: () => SendFault | undefined = () => undefined;

  private readonly conversations = new Map<string, StoredConversation>();
  private readonly httpServer = createServer();
  private readonly io = new Server(this.httpServer, {
    transports: ['websocket'],
    serveClient: false,
  });

  constructor() {
    this.io.use((socket, next) => {
      const code = this.handshakeErrors.get(socket.handshake.auth.token);
      next(
        code ? Object.assign(new Error(code), { data: { code } }) : undefined,
      );
    });
    this.io.on('connection', socket => {
      const userId = jwtDecode<{ sub: string }>(
        socket.handshake.auth.token,
      ).sub;
      socket.join(userId);
      socket.on('message.send', event =>
        this.handleSend(socket, userId, event),
      );
      socket.on('read', event => this.handleRead(userId, event));
      socket.on('typing', event => this.handleTyping(userId, event));
    });
  }

  get url(): string {
    return `http://127.0.0.1:${
      (this.httpServer.address() as AddressInfo).port
    }`;
  }

  get connectionCount(): number {
    return this.io.sockets.sockets.size;
  }

  async start(port = 0): Promise<void> {
    await once(this.httpServer.listen(port, '127.0.0.1'), 'listening');
  }

  stop(): Promise<void> {
    return this.io.close();
  }

  createConversation(...memberIds: [string, string]): string {
    const id = randomUUID();
    this.conversations.set(id, {
      memberIds,
      messages: [],
      readSequences: new Map(),
    });
    return id;
  }

  /** Oldest first. */
  listMessages(conversationId: string): Message[] {
    return this.conversations.get(conversationId)?.messages ?? [];
  }

  getReadSequence(conversationId: string, userId: string): number {
    return (
      this.conversations.get(conversationId)?.readSequences.get(userId) ?? 0
    );
  }

  /** Stores a message without an event, as when its recipient was disconnected. */
  storeMessage(
    conversationId: string,
    senderId: string,
    content: MessageContent,
    clientId: string = randomUUID(),
  ): Message {
    const messages = this.listMessages(conversationId);
    const message: Message = {
      body: null,
      motion_code: null,
      photo_id: null,
      ...content,
      id: randomUUID(),
      conversation_id: conversationId,
      sequence: messages.length + 1,
      sender_id: senderId,
      client_id: clientId,
      is_locked: false,
      sent_at: new Date().toISOString(),
    };
    messages.push(message);
    this.conversations
      .get(conversationId)
      ?.readSequences.set(senderId, message.sequence);
    return message;
  }

  presentMessage(message: Message, readerId: string): Message {
    return this.unverifiedIds.has(readerId)
      ? {
          ...message,
          client_id: message.id,
          body: null,
          motion_code: null,
          photo_id: null,
          is_locked: true,
        }
      : message;
  }

  publishEvent<Event extends keyof ServerEvents>(
    userId: string,
    event: Event,
    payload: ServerEvents[Event],
  ): void {
    this.io.to(userId).emit<string>(event, payload);
  }

  /** Closes every transport, as a network failure does. */
  dropConnections(): void {
    this.io.sockets.sockets.forEach(socket => socket.conn.close());
  }

  /** Returns no ids when the user is not one of them. */
  private listMemberIds(conversationId: string, userId: string): string[] {
    const memberIds = this.conversations.get(conversationId)?.memberIds ?? [];
    return memberIds.includes(userId) ? memberIds : [];
  }

  private findRefusalReason(
    userId: string,
    event: MessageSendEvent,
  ): MessageErrorReason | undefined {
    if (this.listMemberIds(event.conversation_id, userId).length === 0) {
      return 'conversation_not_found';
    }
    return this.unverifiedIds.has(userId) ? 'verification_required' : undefined;
  }

  private handleSend(
    socket: Socket,
    userId: string,
    event: MessageSendEvent,
  ): void {
    const reason =
      findValidationReason(event) ?? this.findRefusalReason(userId, event);
    if (reason) {
      socket.emit('message.error', {
        client_id: event?.client_id ?? null,
        reason,
      });
      return;
    }
    const fault = this.getSendFault();
    const message =
      fault === 'lose_event'
        ? undefined
        : this.acceptMessage(socket, userId, event);
    if (fault || !message) {
      socket.conn.close();
      return;
    }
    const { client_id, id, sequence, sent_at } = message;
    socket.emit('message.ack', { client_id, id, sequence, sent_at });
  }

  private acceptMessage(
    socket: Socket,
    userId: string,
    event: MessageSendEvent,
  ): Message {
    const original = this.listMessages(event.conversation_id).find(
      ({ sender_id, client_id }) =>
        sender_id === userId && client_id === event.client_id,
    );
    if (original) {
      return original;
    }
    const message = this.storeMessage(
      event.conversation_id,
      userId,
      event,
      event.client_id,
    );
    for (const memberId of this.listMemberIds(event.conversation_id, userId)) {
      socket
        .to(memberId)
        .emit('message.new', this.presentMessage(message, memberId));
    }
    return message;
  }

  private handleRead(userId: string, event: ClientEvents['read']): void {
    const { conversation_id } = event;
    const sequence = Math.min(
      event.sequence,
      this.listMessages(conversation_id).length,
    );
    if (
      this.unverifiedIds.has(userId) ||
      sequence <= this.getReadSequence(conversation_id, userId)
    ) {
      return;
    }
    this.conversations
      .get(conversation_id)
      ?.readSequences.set(userId, sequence);
    for (const memberId of this.listMemberIds(conversation_id, userId)) {
      this.publishEvent(memberId, 'read', {
        conversation_id,
        reader_id: userId,
        sequence,
      });
    }
  }

  private handleTyping(
    userId: string,
    { conversation_id }: ClientEvents['typing'],
  ): void {
    const partnerId = this.listMemberIds(conversation_id, userId).find(
      id => id !== userId,
    );
    if (partnerId && !this.unverifiedIds.has(userId)) {
      this.publishEvent(partnerId, 'typing', { conversation_id });
    }
  }
}

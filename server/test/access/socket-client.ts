import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import type {
  ApiDriver,
  SignedInAccount,
} from '../../dev/routes/api-driver.ts';
import { findSchemaErrors } from '../support/schema-validation.ts';

/** The schema of each event that the server emits. */
export const SERVER_EVENT_SCHEMAS: Record<string, string> = {
  'account.updated': 'AccountUpdatedEvent',
  'conversation.updated': 'ConversationEvent',
  'message.ack': 'MessageAckEvent',
  'message.error': 'MessageErrorEvent',
  'message.new': 'Message',
  'notification.new': 'NotificationEvent',
  read: 'ReadEvent',
  'relationship.updated': 'RelationshipUpdatedEvent',
  typing: 'ConversationEvent',
};

export const CLIENT_EVENT_SCHEMAS = ['MessageSendEvent', 'MarkReadEvent'];

/** A socket that records its events, and fails the test on one that has no matching schema. */
export class SocketClient {
  readonly events: { name: string; payload: Record<string, unknown> }[] = [];
  private readonly socket: Socket;

  private constructor(url: string, token?: string) {
    this.socket = io(url, {
      transports: ['websocket'],
      auth: { token },
      reconnection: false,
      forceNew: true,
    });
    this.socket.onAny((name, payload) => this.events.push({ name, payload }));
    onTestFinished(() => {
      this.socket.close();
      for (const { name, payload } of this.events) {
        const schema = {
          $ref: `#/components/schemas/${SERVER_EVENT_SCHEMAS[name]}`,
        };
        expect(findSchemaErrors(schema, payload), name).toBeUndefined();
      }
    });
  }

  /** Resolves once the server has accepted or refused the handshake. */
  static async connect(api: ApiDriver, account?: SignedInAccount) {
    const client = new SocketClient(api.url, account?.access_token);
    await client.waitForAny('connect', 'connect_error');
    return client;
  }

  get isConnected() {
    return this.socket.connected;
  }

  emit(name: string, payload: object) {
    this.socket.emit(name, payload);
  }

  /** Resolves once the server has answered or closed the socket. */
  async sendMessage(conversationId: string, content: object) {
    if (this.isConnected) {
      this.emit('message.send', {
        conversation_id: conversationId,
        client_id: randomUUID(),
        ...content,
      });
      await this.waitForAny('message.ack', 'message.error', 'disconnect');
    }
  }

  /** Resolves once every event that the server has already emitted to this socket has arrived. */
  flushEvents() {
    return this.sendMessage(randomUUID(), { type: 'text', body: 'Flush' });
  }

  listPayloads(eventName: string) {
    return this.events
      .filter(({ name }) => name === eventName)
      .map(({ payload }) => payload);
  }

  private async waitForAny(...names: string[]) {
    let resolveWait = () => {};
    await new Promise<void>(resolve => {
      resolveWait = resolve;
      names.forEach(name => this.socket.on(name, resolveWait));
    });
    names.forEach(name => this.socket.off(name, resolveWait));
  }
}

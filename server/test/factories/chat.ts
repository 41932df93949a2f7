import { randomUUID } from 'node:crypto';
import type { Socket } from 'socket.io-client';
import type { MemberOptions } from '../../dev/demo/accounts.ts';
import { createDemoMessage } from '../../dev/demo/chat.ts';
import type { LiveStage } from '../../src/relationships/relationships.schemas.ts';
import type { TestAccount, TestServer } from '../support/test-server.ts';
import { createMember } from './accounts.ts';
import { createRelationship } from './relationships.ts';

interface ChatOptions {
  sender?: MemberOptions;
  recipient?: MemberOptions;
  stage?: LiveStage;
}

/** Creates two friends and their empty conversation. */
export async function createChat(
  server: TestServer,
  options: ChatOptions = {},
) {
  const sender = await createMember(server, options.sender);
  const recipient = await createMember(server, options.recipient);
  const { conversationId } = await createRelationship(
    server,
    sender,
    recipient,
    options.stage,
  );
  return { sender, recipient, conversationId };
}

/** Stores a text message without a socket. */
export function createMessage(
  server: TestServer,
  conversationId: string,
  sender: { id: string },
  body = 'Hello',
) {
  return createDemoMessage(server, conversationId, sender.id, {
    type: 'text',
    body,
  });
}

/** Stores the messages "1" to `count`. */
export async function createMessages(
  server: TestServer,
  conversationId: string,
  sender: { id: string },
  count: number,
) {
  const messages = [];
  for (let number = 1; number <= count; number++) {
    messages.push(
      await createMessage(server, conversationId, sender, String(number)),
    );
  }
  return messages;
}

export function createSendEvent(conversationId: string, fields: object = {}) {
  return {
    conversation_id: conversationId,
    client_id: randomUUID(),
    type: 'text',
    body: 'Hello',
    ...fields,
  };
}

/** Emits `message.send` and resolves with the next `message.ack` or `message.error` payload. */
export function sendMessage(socket: Socket, event: unknown) {
  return new Promise<Record<string, unknown>>(resolve => {
    function handleAnswer(payload: Record<string, unknown>) {
      socket
        .off('message.ack', handleAnswer)
        .off('message.error', handleAnswer);
      resolve(payload);
    }
    socket.on('message.ack', handleAnswer).on('message.error', handleAnswer);
    socket.emit('message.send', event);
  });
}

/** Returns an array that receives the payload of every later `event`. */
export function recordEvents(socket: Socket, event: string) {
  const payloads: Record<string, unknown>[] = [];
  socket.on(event, payload => payloads.push(payload));
  return payloads;
}

export async function listMessages(
  server: TestServer,
  reader: TestAccount,
  conversationId: string,
  query: Record<string, string> = {},
) {
  const response = await server.request(
    'GET',
    `/conversations/${conversationId}/messages`,
    { as: reader, query },
  );
  return response.body;
}

export async function getConversation(
  server: TestServer,
  reader: TestAccount,
  conversationId: string,
) {
  const response = await server.request(
    'GET',
    `/conversations/${conversationId}`,
    { as: reader },
  );
  return response.body;
}

import { EventEmitter } from 'node:events';
import { createMemoryStorage } from '../../dev/adapters/memoryStorage';
import { ACK_TIMEOUT_MS, type MessageChannel } from './deliverMessage';
import { ObservableValue } from './ObservableValue';
import { Outbox } from './Outbox';
import type { ConnectionStatus } from './RealtimeConnection';
import type { MessageSendEvent } from './socketEvents';

const CONVERSATION_ID = 'conversation';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function createOutbox(
  initialStatus: ConnectionStatus,
  storage = createMemoryStorage(),
) {
  const serverEvents = new EventEmitter();
  const emittedEvents: MessageSendEvent[] = [];
  const status = new ObservableValue(initialStatus);
  const channel: MessageChannel = {
    status,
    connectNow: jest.fn(),
    replaceSocket: jest.fn(),
    emitEvent: (_name, payload) =>
      emittedEvents.push(payload as MessageSendEvent),
    subscribe(name, listener) {
      serverEvents.on(name, listener);
      return () => serverEvents.off(name, listener);
    },
  };
  const outbox = new Outbox(storage, channel);
  await flushPromises();

  return {
    outbox,
    channel,
    status,
    storage,
    emittedEvents,
    listEmittedBodies: () =>
      emittedEvents.map(event => 'body' in event && event.body),
    listStatuses: () => outbox.entries.getValue().map(entry => entry.status),
    async sendTexts(...bodies: string[]) {
      await Promise.all(
        bodies.map(body =>
          outbox.sendMessage(CONVERSATION_ID, { type: 'text', body }),
        ),
      );
      await flushPromises();
    },
    async answerLastEvent(
      name: 'message.ack' | 'message.error',
      reason?: string,
    ) {
      await flushPromises();
      serverEvents.emit(name, {
        client_id: emittedEvents.at(-1)?.client_id,
        reason,
      });
      await flushPromises();
    },
  };
}

test('an acknowledged message leaves the outbox', async () => {
  const { sendTexts, answerLastEvent, listStatuses } = await createOutbox(
    'connected',
  );
  await sendTexts('one');

  await answerLastEvent('message.ack');

  expect(listStatuses()).toEqual([]);
});

test('a message that cannot be stored on the device is not sent', async () => {
  const { storage, sendTexts, emittedEvents } = await createOutbox('connected');
  jest
    .spyOn(storage, 'setItem')
    .mockRejectedValue(new Error('The disk is full.'));

  await expect(sendTexts('one')).rejects.toThrow('disk is full');
  expect(emittedEvents).toEqual([]);
});

test('a message waits for the acknowledgement of the one before it', async () => {
  const { sendTexts, answerLastEvent, listEmittedBodies } = await createOutbox(
    'connected',
  );

  await sendTexts('one', 'two');
  expect(listEmittedBodies()).toEqual(['one']);
  await answerLastEvent('message.ack');
  expect(listEmittedBodies()).toEqual(['one', 'two']);
});

test('without an acknowledgement in 10 seconds, a message and those behind it are not sent', async () => {
  const { sendTexts, listStatuses } = await createOutbox('connected');
  await sendTexts('one', 'two');

  await jest.advanceTimersByTimeAsync(ACK_TIMEOUT_MS - 1);
  expect(listStatuses()).toEqual(['sending', 'sending']);
  await jest.advanceTimersByTimeAsync(1);
  expect(listStatuses()).toEqual(['not_sent', 'not_sent']);
});

test('a socket that leaves a message unanswered is replaced', async () => {
  const { sendTexts, channel } = await createOutbox('connected');
  await sendTexts('one');

  await jest.advanceTimersByTimeAsync(ACK_TIMEOUT_MS);

  expect(channel.replaceSocket).toHaveBeenCalledTimes(1);
});

test('a message written during the handshake is sent when it completes', async () => {
  const { sendTexts, status, listEmittedBodies } = await createOutbox(
    'connecting',
  );
  await sendTexts('one');

  status.setValue('connected');

  expect(listEmittedBodies()).toEqual(['one']);
});

test('a message written offline stays not sent after reconnecting', async () => {
  const { sendTexts, status, emittedEvents, listStatuses } = await createOutbox(
    'offline',
  );
  await sendTexts('one');

  status.setValue('connected');
  await jest.advanceTimersByTimeAsync(ACK_TIMEOUT_MS);

  expect(listStatuses()).toEqual(['not_sent']);
  expect(emittedEvents).toEqual([]);
});

test('a retry repeats the client id', async () => {
  const { outbox, sendTexts, emittedEvents } = await createOutbox('connected');
  await sendTexts('one');
  await jest.advanceTimersByTimeAsync(ACK_TIMEOUT_MS);

  outbox.retryMessages(CONVERSATION_ID);
  outbox.retryMessages(CONVERSATION_ID);
  await flushPromises();

  expect(emittedEvents).toEqual([emittedEvents[0], emittedEvents[0]]);
});

test('retrying one message leaves the others not sent', async () => {
  const { outbox, sendTexts, status, listStatuses } = await createOutbox(
    'offline',
  );
  await sendTexts('one', 'two');
  status.setValue('connected');

  outbox.retryMessages(
    CONVERSATION_ID,
    outbox.entries.getValue()[1]?.event.client_id,
  );

  expect(listStatuses()).toEqual(['not_sent', 'sending']);
});

test.each([
  ['service_unavailable', 'not_sent'],
  ['rate_limited', 'not_sent'],
  ['verification_required', 'refused'],
])('after the error %s a message is %s', async (reason, expectedStatus) => {
  const { sendTexts, answerLastEvent, listStatuses } = await createOutbox(
    'connected',
  );
  await sendTexts('one');

  await answerLastEvent('message.error', reason);

  expect(listStatuses()).toEqual([expectedStatus]);
});

test('a message that was in flight is not sent after a restart', async () => {
  const { sendTexts, storage } = await createOutbox('connected');
  await sendTexts('one');

  const restarted = await createOutbox('connected', storage);

  expect(restarted.outbox.entries.getValue()).toMatchObject([
    { status: 'not_sent', event: { body: 'one' } },
  ]);
  expect(restarted.emittedEvents).toEqual([]);
});

test.each(['[{"event"', '{}', '[null, {"status":"not_sent"}]'])(
  'the corrupt entry %s is dropped',
  async entry => {
    const storage = createMemoryStorage();
    await storage.setItem('outbox', entry);

    expect((await createOutbox('offline', storage)).listStatuses()).toEqual([]);
  },
);

test('the released storage format is restored', async () => {
  const storage = createMemoryStorage();
  await storage.setItem(
    'outbox',
    '[{"event":{"type":"text","body":"Hello","conversation_id":"c1","client_id":"m1"},"status":"not_sent"},{"event":{"type":"face_share","photo_id":"p1","conversation_id":"c1","client_id":"m2"},"status":"refused","reason":"photo_not_shareable"}]',
  );

  const { outbox } = await createOutbox('offline', storage);

  expect(outbox.entries.getValue()).toEqual([
    {
      event: {
        type: 'text',
        body: 'Hello',
        conversation_id: 'c1',
        client_id: 'm1',
      },
      status: 'not_sent',
    },
    {
      event: {
        type: 'face_share',
        photo_id: 'p1',
        conversation_id: 'c1',
        client_id: 'm2',
      },
      status: 'refused',
      reason: 'photo_not_shareable',
    },
  ]);
});

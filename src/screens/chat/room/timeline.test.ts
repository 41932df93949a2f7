import { createMessage } from '../../../../dev/chat/chatFactories';
import type { OutboxEntry } from '../../../services/Outbox';
import { buildTimeline } from './timeline';

function createEntry(clientId: string): OutboxEntry {
  return {
    status: 'not_sent',
    event: {
      conversation_id: 'conversation',
      client_id: clientId,
      type: 'text',
      body: 'Hello',
    },
  };
}

test('the sequence decides the order, whatever the times say', () => {
  const history = [
    createMessage(2, { sent_at: '2027-01-10T02:55:00Z' }),
    createMessage(1, { sent_at: '2027-01-10T03:00:00Z' }),
  ];

  expect(
    buildTimeline(
      history,
      [createEntry('first'), createEntry('second')],
      'own',
    ),
  ).toMatchObject([
    { entry: { event: { client_id: 'second' } } },
    { entry: { event: { client_id: 'first' } } },
    { message: { sequence: 2 } },
    { message: { sequence: 1 } },
  ]);
});

test('an outbox entry that the history holds appears once', () => {
  const history = [
    createMessage(1, { sender_id: 'own', client_id: 'arrived' }),
  ];

  expect(buildTimeline(history, [createEntry('arrived')], 'own')).toMatchObject(
    [{ kind: 'message' }],
  );
});

test('the first message of each local day starts a day', () => {
  const history = [
    '2027-01-11T00:01:00',
    '2027-01-10T23:59:00',
    '2027-01-10T08:00:00',
  ].map((sentAt, index) => createMessage(3 - index, { sent_at: sentAt }));

  expect(buildTimeline(history, [], 'own')).toMatchObject([
    { startsDay: true },
    { startsDay: false },
    { startsDay: true },
  ]);
});

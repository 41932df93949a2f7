import {
  createConversation,
  createMessage,
  PARTNER_ID,
} from '../../dev/chat/chatFactories';
import { applyMessage, applyRead } from './conversationUpdates';

const conversation = createConversation({
  last_message: createMessage(5),
  unread_count: 2,
  partner_read_sequence: 3,
});

test('a partner’s message counts as unread, with the messages missed before it', () => {
  expect(applyMessage(conversation, createMessage(7)).unread_count).toBe(4);
});

test('an own message clears the unread count', () => {
  expect(
    applyMessage(conversation, createMessage(6, { sender_id: 'own' }))
      .unread_count,
  ).toBe(0);
});

test('a repeated message changes nothing', () => {
  expect(applyMessage(conversation, createMessage(5))).toBe(conversation);
});

test('a read on another device leaves only later messages unread', () => {
  expect(
    applyRead(conversation, {
      conversation_id: conversation.id,
      reader_id: 'own',
      sequence: 4,
    }).unread_count,
  ).toBe(1);
});

test('a late read event does not move the partner’s read mark back', () => {
  expect(
    applyRead(conversation, {
      conversation_id: conversation.id,
      reader_id: PARTNER_ID,
      sequence: 1,
    }).partner_read_sequence,
  ).toBe(3);
});

import { randomUUID } from 'node:crypto';
import type { MotionCode } from '../../../avatar/motion-codes.ts';
import type { MessageContent } from '../../src/chat/chat-events.schemas.ts';
import { ConversationsService } from '../../src/chat/conversations.service.ts';
import { MessagesService } from '../../src/chat/messages.service.ts';
import type { StoredMessage } from '../../src/chat/present-message.ts';
import { Database } from '../../src/database/database.ts';
import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../../src/time/durations.ts';
import type {
  DemoContext,
  DemoSeeder,
  ServiceLocator,
} from './demo-context.ts';

/** A string is a text message. */
type DemoContent = string | { motion: MotionCode } | { facePhoto: true };

interface DemoChat {
  names: [string, string];
  /** The time since the last message; the messages are a minute apart. */
  ageMs: number;
  /** The last message's recipient has read everything unless this is set. */
  isUnread?: boolean;
  messages: [senderName: string, content: DemoContent][];
}

// prettier-ignore
const DEMO_CHATS: DemoChat[] = [
  { names: ['hana', 'ren'], ageMs: DAY_MS, messages: [
    ['ren', { motion: 'wave' }],
    ['ren', 'Your profile says you cook. What’s your signature dish?'],
    ['hana', 'Curry, every Sunday. A spoon of miso at the very end is the secret.'],
    ['ren', 'Miso? I’m trying that tomorrow.'],
  ] },
  { names: ['hana', 'ren'], ageMs: 4 * MINUTE_MS, isUnread: true, messages: [
    ['ren', 'I tried your miso trick in my curry. The cat stole my seat in protest.'],
    ['hana', { motion: 'laugh' }],
    ['hana', 'He has taste. Now I’m hungry!'],
    ['ren', { motion: 'smile' }],
    ['ren', 'Then I’m saving you the first bowl.'],
  ] },
  { names: ['hana', 'yuki'], ageMs: 2 * HOUR_MS, isUnread: true, messages: [
    ['yuki', 'Forty days of talking and I still don’t know what you look like.'],
    ['hana', 'You first. I’m nervous!'],
    ['hana', { motion: 'shy' }],
    ['yuki', { facePhoto: true }],
  ] },
  { names: ['hana', 'aoi'], ageMs: 7 * HOUR_MS, messages: [
    ['aoi', 'How was the pottery class?'],
    ['hana', 'I meant to make a mug. It is now a very small plate.'],
    ['aoi', { motion: 'laugh' }],
  ] },
  { names: ['hana', 'sota'], ageMs: DAY_MS, messages: [
    ['hana', 'Seen anything good lately?'],
    ['sota', 'The little cinema by the station is showing old Ozu films all month.'],
  ] },
  { names: ['hana', 'sayo'], ageMs: 2 * DAY_MS, messages: [
    ['sayo', '箱根はどうでしたか？'],
    ['hana', '最高でした！教えてくれた露天風呂、行ってきましたよ'],
    ['sayo', { motion: 'cheer' }],
    ['hana', 'That hot spring was worth the trip'],
  ] },
  { names: ['hana', 'mio'], ageMs: 3 * DAY_MS, messages: [
    ['hana', 'I need somewhere quiet to read on Saturday. Any ideas?'],
    ['mio', 'Try the one behind the library.'],
    ['mio', 'That café has a resident cat, you know'],
  ] },
  { names: ['hana', 'jin'], ageMs: 6 * DAY_MS, messages: [
    ['jin', 'Two eggs, a little dashi, low heat, and don’t rush the rolling.'],
    ['hana', { motion: 'bow' }],
    ['hana', 'Thanks for the recipe!'],
  ] },
  { names: ['emi', 'ren'], ageMs: 3 * HOUR_MS, isUnread: true, messages: [
    ['ren', { motion: 'wave' }],
    ['ren', 'Hi Emi, thanks for approving my request!'],
  ] },
];

/** Stores a message as the gateway does, without its events. */
export async function createDemoMessage(
  services: ServiceLocator,
  conversationId: string,
  senderId: string,
  content: MessageContent,
): Promise<StoredMessage> {
  const outcome = await services.get(MessagesService).storeMessage(senderId, {
    ...content,
    conversation_id: conversationId,
    client_id: randomUUID(),
  });
  if (outcome.status === 'refused') {
    throw new Error(`The message was refused with reason ${outcome.reason}.`);
  }
  return outcome.message;
}

async function buildContent(
  services: ServiceLocator,
  senderId: string,
  content: DemoContent,
): Promise<MessageContent> {
  if (typeof content === 'string') {
    return { type: 'text', body: content };
  }
  if ('motion' in content) {
    return { type: 'motion', motion_code: content.motion };
  }
  const photo = await services
    .get(Database)
    .getRow<{ id: string }>(
      "SELECT id FROM photos WHERE user_id = $1 AND kind = 'face' AND review = 'approved'",
      [senderId],
    );
  return { type: 'face_share', photo_id: photo.id };
}

async function seedConversation(
  { services, clock, getMember }: DemoContext,
  chat: DemoChat,
): Promise<void> {
  const memberIds = chat.names.map(name => getMember(name).id);
  const { conversation_id } = await services
    .get(Database)
    .getRow<{ conversation_id: string }>(
      'SELECT conversation_id FROM conversation_participants WHERE user_id = $1 AND partner_id = $2',
      memberIds,
    );
  clock.advanceTime(-chat.ageMs - chat.messages.length * MINUTE_MS);
  let sequence = 0;
  for (const [senderName, content] of chat.messages) {
    const senderId = getMember(senderName).id;
    clock.advanceTime(MINUTE_MS);
    ({ sequence } = await createDemoMessage(
      services,
      conversation_id,
      senderId,
      await buildContent(services, senderId, content),
    ));
  }
  clock.resetTime();
  for (const readerId of chat.isUnread ? [] : memberIds) {
    await services
      .get(ConversationsService)
      .markRead(readerId, { conversation_id, sequence });
  }
}

export const seedChat: DemoSeeder = async context => {
  for (const chat of DEMO_CHATS) {
    await seedConversation(context, chat);
  }
  await context.services
    .get(Database)
    .query('UPDATE notifications SET is_read = true WHERE created_at < $1', [
      addMilliseconds(context.clock.getTime(), -DAY_MS),
    ]);
};

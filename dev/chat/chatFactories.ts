import type { Conversation } from '../../src/services/conversationUpdates';
import type { Message } from '../../src/services/socketEvents';

export const PARTNER_ID = '00000000-0000-4000-8000-000000000002';

/** Defaults to a text message from the partner. */
export function createMessage(
  sequence: number,
  overrides: Partial<Message> = {},
): Message {
  return {
    id: `message-${sequence}`,
    conversation_id: 'conversation',
    sequence,
    sender_id: PARTNER_ID,
    client_id: `client-${sequence}`,
    type: 'text',
    body: `Message ${sequence}`,
    motion_code: null,
    photo_id: null,
    is_locked: false,
    sent_at: '2027-01-10T03:00:00.000Z',
    ...overrides,
  };
}

/** Defaults to an empty chat with the friend Ren. */
export function createConversation(
  overrides: Partial<Conversation> = {},
): Conversation {
  return {
    id: 'conversation',
    partner: {
      id: PARTNER_ID,
      nickname: 'Ren',
      age: 31,
      prefecture: 'tokyo',
      gender: 'male',
      purpose: 'dating',
      is_verified: true,
      avatar_hash: null,
    },
    stage: 'friend',
    is_requester: true,
    shared_tags: [],
    last_message: null,
    unread_count: 0,
    partner_read_sequence: 0,
    is_muted: false,
    last_activity_at: '2027-01-10T03:00:00.000Z',
    ...overrides,
  };
}

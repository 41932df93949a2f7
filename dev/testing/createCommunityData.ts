import type { Post, Reply } from '../../src/api/community';
import { createMemberCard } from './createMemberData';

const PUBLISHED_ENTRY = {
  hidden: false,
  review: 'approved',
  reason: null,
  note: null,
} as const;

/** Defaults to a published post by Ren whose id is `post`. */
export function createPost(overrides: Partial<Post> = {}): Post {
  return {
    ...PUBLISHED_ENTRY,
    id: 'post',
    board: 'cooking',
    author: createMemberCard(),
    body: 'What is for dinner?',
    reply_count: 0,
    recent_repliers: [],
    created_at: '2026-01-10T09:00:00Z',
    ...overrides,
  };
}

/** Defaults to a published reply by Mio to the default post. */
export function createReply(overrides: Partial<Reply> = {}): Reply {
  return {
    ...PUBLISHED_ENTRY,
    id: 'reply',
    post_id: 'post',
    author: createMemberCard({ id: 'mio', nickname: 'Mio' }),
    body: 'Curry, again.',
    created_at: '2026-01-10T09:05:00Z',
    ...overrides,
  };
}

export function createLastPage<Item>(...items: Item[]): {
  items: Item[];
  next_cursor: null;
} {
  return { items, next_cursor: null };
}

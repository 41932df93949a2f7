import { PostsService } from '../../src/community/posts.service.ts';
import { RepliesService } from '../../src/community/replies.service.ts';
import type { TestServer } from '../support/test-server.ts';

type Row = { id: string };

export const FLAGGED_TEXT = 'LINE ID: example_hana01';

export function createPost(
  server: TestServer,
  author: Row,
  body = 'What is for dinner?',
) {
  return server
    .get(PostsService)
    .createPost(author.id, { board: 'cooking', body });
}

export function createReply(
  server: TestServer,
  author: Row,
  post: Row,
  body = 'Curry.',
) {
  return server.get(RepliesService).createReply(author.id, post.id, { body });
}

import { beforeEach, describe, expect, test } from 'vitest';
import { EntriesService } from '../src/community/entries.service.ts';
import { SECOND_MS } from '../src/time/durations.ts';
import { createMember, type TestMember } from './factories/accounts.ts';
import {
  createPost,
  createReply,
  FLAGGED_TEXT,
} from './factories/community.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();
let author: TestMember;
let reader: TestMember;

beforeEach(async () => {
  await server.database.query('DELETE FROM posts');
  author = await createMember(server);
  reader = await createMember(server);
});

async function getBody(viewer: TestMember, path: string, query = {}) {
  return (await server.request('GET', path, { as: viewer, query })).body;
}

async function listBodies(viewer: TestMember, path: string, query = {}) {
  const { items } = await getBody(viewer, path, query);
  return items.map((item: { body: string }) => item.body);
}

function submitPost(member: TestMember, fields = {}) {
  return server.request('POST', '/posts', {
    as: member,
    body: { board: 'pets', body: 'Hello', ...fields },
  });
}

function submitReply(member: TestMember, post: { id: string }, fields = {}) {
  return server.request('POST', `/posts/${post.id}/replies`, {
    as: member,
    body: { body: 'Hello', ...fields },
  });
}

describe('posts', () => {
  test('are paged newest first', async () => {
    for (const body of ['1', '2', '3']) {
      await createPost(server, author, body);
      server.clock.advanceTime(SECOND_MS);
    }

    const firstPage = await getBody(reader, '/posts', { limit: '2' });
    const secondPage = await getBody(reader, '/posts', {
      cursor: firstPage.next_cursor,
    });

    expect(
      [...firstPage.items, ...secondPage.items].map(post => post.body),
    ).toEqual(['3', '2', '1']);
  });

  test('are filtered by board', async () => {
    await createPost(server, author);
    await submitPost(author, { body: 'My cat' });

    expect(await listBodies(reader, '/posts', { board: 'pets' })).toEqual([
      'My cat',
    ]);
  });

  test('are counted per board', async () => {
    await submitPost(author);

    expect((await getBody(reader, '/boards')).items).toContainEqual({
      id: 'pets',
      post_count: 1,
    });
  });

  test('keep markup and SQL as text', async () => {
    const body = `<b>'); DROP TABLE posts; --</b>`;
    await submitPost(author, { body });

    expect(await listBodies(reader, '/posts')).toEqual([body]);
  });

  test('are stored once per client_id', async () => {
    await Promise.all([1, 2].map(() => submitPost(author, { client_id: 'a' })));

    expect(await listBodies(reader, '/posts')).toEqual(['Hello']);
  });

  test.each([
    ['a phone number', '090-0123-4567', 'contact_details'],
    ['2,001 characters', 'あ'.repeat(2001), 'too_long'],
  ])('with %s are refused', async (_title, body, expectedCode) => {
    expect((await submitPost(author, { body })).body.fields).toEqual({
      body: expectedCode,
    });
  });

  test('by an unverified member are refused', async () => {
    const member = await createMember(server, { is_verified: false });

    expect((await submitPost(member)).body.code).toBe('verification_required');
  });

  test('are deleted by their author', async () => {
    const post = await createPost(server, author);

    await server.request('DELETE', `/posts/${post.id}`, { as: author });

    expect(await listBodies(reader, '/posts')).toEqual([]);
  });

  test('cannot be deleted by another member', async () => {
    const post = await createPost(server, author);

    expect(
      (await server.request('DELETE', `/posts/${post.id}`, { as: reader }))
        .status,
    ).toBe(404);
  });

  test('answer 404 once a moderator hides them', async () => {
    const post = await createPost(server, author);

    await server.database.runTransaction(transaction =>
      server.get(EntriesService).hideEntry(transaction, 'post', post.id),
    );

    expect((await getBody(reader, `/posts/${post.id}`)).code).toBe('not_found');
  });
});

describe('a flagged post', () => {
  test('is pending for its author', async () => {
    await createPost(server, author, FLAGGED_TEXT);

    expect((await getBody(author, '/posts')).items).toMatchObject([
      { review: 'pending' },
    ]);
  });

  test('is invisible to other members', async () => {
    await createPost(server, author, FLAGGED_TEXT);

    expect(await listBodies(reader, '/posts')).toEqual([]);
  });

  test('is visible once approved', async () => {
    const post = await createPost(server, author, FLAGGED_TEXT);

    await server.database.runTransaction(transaction =>
      server
        .get(EntriesService)
        .decideEntry(transaction, 'post', post.id, { review: 'approved' }),
    );

    expect(await listBodies(reader, '/posts')).toEqual([FLAGGED_TEXT]);
  });

  test('accepts no reply', async () => {
    const post = await createPost(server, author, FLAGGED_TEXT);

    expect((await submitReply(author, post)).body.code).toBe(
      'post_not_published',
    );
  });
});

describe('replies', () => {
  test.each([
    [{}, ['1', '2', '3']],
    [{ order: 'newest_first' }, ['3', '2', '1']],
  ])('with the query %j are paged as %j', async (query, expectedBodies) => {
    const post = await createPost(server, author);
    const path = `/posts/${post.id}/replies`;
    for (const body of ['1', '2', '3']) {
      await createReply(server, reader, post, body);
      server.clock.advanceTime(SECOND_MS);
    }

    const firstPage = await getBody(author, path, { ...query, limit: '2' });
    const secondPage = await getBody(author, path, {
      ...query,
      cursor: firstPage.next_cursor,
    });

    expect(
      [...firstPage.items, ...secondPage.items].map(reply => reply.body),
    ).toEqual(expectedBodies);
  });

  test('are summarized on their post', async () => {
    const post = await createPost(server, author);
    await createReply(server, reader, post);
    await createReply(server, reader, post);

    expect(await getBody(author, `/posts/${post.id}`)).toMatchObject({
      reply_count: 2,
      recent_repliers: [{ id: reader.id }],
    });
  });

  test('notify the author of the post once per client_id', async () => {
    const post = await createPost(server, author);

    await Promise.all(
      [1, 2].map(() => submitReply(reader, post, { client_id: 'a' })),
    );

    expect((await getBody(author, '/notifications')).items).toMatchObject([
      { kind: 'post_replied', target_id: post.id },
    ]);
  });

  test('notify nobody while they are flagged', async () => {
    await createReply(
      server,
      reader,
      await createPost(server, author),
      FLAGGED_TEXT,
    );

    expect((await getBody(author, '/notifications')).items).toEqual([]);
  });

  test('to a deleted post are refused', async () => {
    const post = await createPost(server, author);
    await server.request('DELETE', `/posts/${post.id}`, { as: author });

    expect((await submitReply(reader, post)).status).toBe(404);
  });
});

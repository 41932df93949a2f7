import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../dev/adapters/memoryStorage';
import {
  createLastPage,
  createPost,
  createReply,
} from '../../../dev/testing/createCommunityData';
import { createCurrentUser } from '../../../dev/testing/createCurrentUser';
import { createMemberCard } from '../../../dev/testing/createMemberData';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { renderApp, type RenderOptions } from '../../../dev/testing/render';
import { ApiError } from '../../api/ApiError';
import { navigationRef } from '../../navigation/navigationRef';

const SELF = createMemberCard({ id: createCurrentUser().id, nickname: 'Aoi' });

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function openCommunity(post = createPost(), options: RenderOptions = {}) {
  const server = new FakeServer();
  server.setResponse('GET /boards', {
    items: [{ id: 'cooking', post_count: 100 }],
  });
  server.setResponse('GET /posts', createLastPage(post));
  server.setResponse('GET /posts/post', post);
  server.setResponse('GET /posts/post/replies', createLastPage(createReply()));
  await renderApp({ server, ...options });
  await screen.findByRole('button', { name: 'Filters' });
  act(() => navigationRef.navigate('Tabs', { screen: 'Community' }));
  await screen.findByText(post.body);
  return server;
}

async function submitPost(body: string) {
  act(() => navigationRef.navigate('PostComposer', { board: 'cooking' }));
  fireEvent.changeText(await screen.findByLabelText('Your post'), body);
  await pressButton('Post');
}

async function submitReply(body: string) {
  fireEvent.changeText(await screen.findByLabelText('Write a reply'), body);
  await pressButton('Send reply');
}

function listClientIds(server: FakeServer) {
  return server
    .getRequests('POST /posts/post/replies')
    .map(({ body }) => (body as { client_id: string }).client_id);
}

test('a post count at the server limit is shown as a lower bound', async () => {
  await openCommunity();

  expect(await screen.findByText('100+ posts')).toBeOnTheScreen();
});

test('reaching the end of the list loads the next page', async () => {
  const server = await openCommunity();
  server.setResponse('GET /posts', ({ query }) =>
    query.cursor
      ? createLastPage(createPost({ id: 'older', body: 'An older post.' }))
      : {
          items: [createPost({ body: 'A newer post.' })],
          next_cursor: 'cursor',
        },
  );
  await pressButton(/^Cooking, /);
  await screen.findByText('A newer post.');

  fireEvent(screen.getByTestId('post-list'), 'endReached');

  expect(await screen.findByText('An older post.')).toBeOnTheScreen();
});

test.each([
  [{ review: 'pending' }, 'Waiting for review'],
  [{ review: 'rejected', reason: 'solicitation' }, /advertising or recruiting/],
  [{ hidden: true }, 'Hidden by our staff'],
] as const)(
  'a post with %j shows its status and offers no reply',
  async (status, expectedText) => {
    await openCommunity(createPost({ author: SELF, ...status }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reply to Aoi' })).toBeNull();
  },
);

test('a refused post keeps its text and shows the field error', async () => {
  const server = await openCommunity();
  server.setResponse('POST /posts', () => {
    throw new ApiError(400, 'validation_failed', 'Invalid body.', {
      body: 'contact_details',
    });
  });

  await submitPost('Write to aoi@example.com');

  expect(
    await screen.findByText(/^Please remove the phone number/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue(
    'Write to aoi@example.com',
  );
});

test.each([
  [2000, 1],
  [2001, 0],
])(
  'a post of %i code points causes %i requests',
  async (length, expectedCount) => {
    const server = await openCommunity();

    await submitPost('🍙'.repeat(length));

    expect(server.getRequests('POST /posts')).toHaveLength(expectedCount);
  },
);

test('a post without a board asks for one', async () => {
  await openCommunity();
  await pressButton('Write a post');
  fireEvent.changeText(await screen.findByLabelText('Your post'), 'Hello.');

  await pressButton('Post');

  expect(screen.getByText('Choose a board for your post.')).toBeOnTheScreen();
});

test.each([
  ['Write a post', 'Verify your age to post'],
  ['Reply to Ren', 'Verify your age to reply'],
])(
  '"%s" gives an unverified member the verification link',
  async (buttonName, expectedText) => {
    await openCommunity(createPost(), {
      user: createCurrentUser({ verification: 'none' }),
    });

    await pressButton(buttonName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('a retry reuses the client_id until the text changes', async () => {
  const server = await openCommunity();
  server.setError('POST /posts/post/replies', 503, 'service_unavailable');
  await pressButton('Reply to Ren');

  for (const body of ['Udon.', 'Udon.', 'Soba.']) {
    await submitReply(body);
    await screen.findByText(/^Yuito is unavailable/);
  }

  const [firstId, retryId, editedId] = listClientIds(server);
  expect(retryId).toBe(firstId);
  expect(editedId).not.toBe(firstId);
});

test('resending a restored draft reuses the client_id', async () => {
  const server = await openCommunity();
  server.setError('POST /posts/post/replies', 503, 'service_unavailable');
  await pressButton('Reply to Ren');
  await submitReply('Udon.');
  await screen.findByText(/^Yuito is unavailable/);
  act(() => navigationRef.goBack());

  await pressButton('Reply to Ren');
  await pressButton('Send reply');

  const [firstId, retryId] = listClientIds(server);
  expect(retryId).toBe(firstId);
});

describe('drafts in the released storage format', () => {
  async function openWithStoredDrafts() {
    const keyValueStorage = createMemoryStorage();
    await keyValueStorage.setItem(
      `account:${SELF.id}:drafts`,
      '{"newPost":"Half a post","post":"Udon.","post:submittedBody":"Udon.","post:clientId":"stored-id"}',
    );
    return openCommunity(createPost(), { adapters: { keyValueStorage } });
  }

  test('fill the form of a new post', async () => {
    await openWithStoredDrafts();

    await pressButton('Write a post');

    expect(await screen.findByLabelText('Your post')).toHaveDisplayValue(
      'Half a post',
    );
  });

  test('resend a reply with its client_id', async () => {
    const server = await openWithStoredDrafts();
    server.setError('POST /posts/post/replies', 503, 'service_unavailable');
    await pressButton('Reply to Ren');

    await pressButton('Send reply');

    await screen.findByText(/^Yuito is unavailable/);
    expect(listClientIds(server)).toEqual(['stored-id']);
  });
});

test('a double tap sends one reply and clears the input', async () => {
  const server = await openCommunity();
  server.setResponse(
    'POST /posts/post/replies',
    createReply({ id: 'own', author: SELF, body: 'Udon.' }),
  );
  await pressButton('Reply to Ren');
  await screen.findByText('Curry, again.');
  fireEvent.changeText(screen.getByLabelText('Write a reply'), 'Udon.');
  const sendButton = screen.getByRole('button', { name: 'Send reply' });

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);

  expect(await screen.findByText('Udon.')).toBeOnTheScreen();
  expect(listClientIds(server)).toHaveLength(1);
  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('');
});

describe('a post with unloaded pages of replies', () => {
  async function openLongPost() {
    const server = await openCommunity(createPost({ reply_count: 100 }));
    server.setResponse('GET /posts/post/replies', ({ query }) => ({
      items: [createReply({ body: `First of ${query.order}.` })],
      next_cursor: 'cursor',
    }));
    await pressButton('Reply to Ren');
    await screen.findByText('First of oldest_first.');
    return server;
  }

  test('shows its newest replies when the order is reversed', async () => {
    await openLongPost();

    await pressButton(/^Oldest first/);

    expect(await screen.findByText('First of newest_first.')).toBeOnTheScreen();
  });

  test('shows its newest replies after the member has replied', async () => {
    const server = await openLongPost();
    server.setResponse(
      'POST /posts/post/replies',
      createReply({ id: 'own', author: SELF }),
    );

    await submitReply('Udon.');

    expect(await screen.findByText('First of newest_first.')).toBeOnTheScreen();
  });
});

test('a deleted reply leaves the list', async () => {
  const server = await openCommunity();
  server.setResponse(
    'GET /posts/post/replies',
    createLastPage(createReply({ author: SELF })),
  );
  server.setResponse('DELETE /replies/reply', undefined);
  await pressButton('Reply to Ren');

  await pressButton('Delete your reply');
  await pressButton('Delete');

  await waitFor(() => expect(screen.queryByText('Curry, again.')).toBeNull());
  expect(server.getRequests('DELETE /replies/reply')).toHaveLength(1);
});

test('a post that the server withholds replaces its cached copy', async () => {
  const server = await openCommunity();
  server.setError('GET /posts/post', 404, 'not_found');

  await pressButton('What is for dinner?');

  expect(
    await screen.findByText('This post is no longer available'),
  ).toBeOnTheScreen();
});

test('an unavailable post refreshes the list behind it', async () => {
  const server = await openCommunity();
  server.setError('GET /posts/post', 404, 'not_found');
  server.setResponse(
    'GET /posts',
    createLastPage(createPost({ id: 'other', body: 'Another post.' })),
  );

  await pressButton('What is for dinner?');
  await pressButton('Go back');

  expect(await screen.findByText('Another post.')).toBeOnTheScreen();
});

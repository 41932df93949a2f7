import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createLastPage,
  createPost,
  createReply,
} from '../../../dev/testing/createCommunityData';
import { createMemberCard } from '../../../dev/testing/createMemberData';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { renderApp } from '../../../dev/testing/render';
import type { KeyValueStorage } from '../../device/adapters';
import { navigationRef } from '../../navigation/navigationRef';
import { openNotification } from '../../navigation/notificationActions';

const TARGET = {
  targetKind: 'post',
  targetRef: 'post',
  memberId: 'ren',
  nickname: 'Ren',
} as const;

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function startApp() {
  const server = new FakeServer();
  server.setResponse('POST /reports', undefined);
  const environment = await renderApp({ server });
  await screen.findByRole('button', { name: 'Filters' });
  return environment;
}

async function fillReport(note: string, params = {}) {
  act(() => navigationRef.navigate('ReportForm', { ...TARGET, ...params }));
  fireEvent.press(
    await screen.findByRole('radio', { name: 'Harassment or threats' }),
  );
  await pressButton('Continue');
  fireEvent.changeText(screen.getByLabelText(/^Anything to add/), note);
}

async function readAllValues(storage: KeyValueStorage) {
  const keys = await storage.listKeys();
  return (await Promise.all(keys.map(key => storage.getItem(key)))).join();
}

test('a report sends its target, reason and note', async () => {
  const { server } = await startApp();
  await fillReport(' Insults in every reply. ');

  await pressButton('Send report');

  expect(server.getRequests('POST /reports')).toMatchObject([
    {
      body: {
        target_kind: 'post',
        target_ref: 'post',
        reason: 'harassment',
        note: 'Insults in every reply.',
      },
    },
  ]);
});

test('a sent report offers a block', async () => {
  await startApp();
  await fillReport('');

  await pressButton('Send report');

  expect(await screen.findByText('Block Ren as well?')).toBeOnTheScreen();
});

test('a report about a blocked member offers no block', async () => {
  await startApp();
  await fillReport('', { isBlocked: true });

  await pressButton('Send report');

  await screen.findByText('Thank you for telling us');
  expect(screen.queryByRole('button', { name: 'Block' })).toBeNull();
});

test('a report of a friend omits the messages when the checkbox is cleared', async () => {
  const { server } = await startApp();
  server.setResponse('GET /relationships/ren', {
    stage: 'friend',
    friends_since: '2026-01-10T09:00:00.000Z',
  });
  await fillReport('', { targetKind: 'profile', targetRef: 'ren' });

  fireEvent.press(await screen.findByText('Include our last 50 messages'));
  await pressButton('Send report');

  expect(server.getRequests('POST /reports')).toMatchObject([
    { body: { includes_messages: false } },
  ]);
});

test('a failed report keeps its note', async () => {
  const { setOnline } = await startApp();
  await fillReport('Insults.');
  await setOnline(false);

  await pressButton('Send report');

  expect(await screen.findByText(/^We can’t reach Yuito/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Insults.')).toBeOnTheScreen();
});

test('a pressed notification asks before it discards a note', async () => {
  await startApp();
  await fillReport('Insults.');

  act(() => openNotification({ kind: 'friend_request' }));

  expect(await screen.findByText('Discard this report?')).toBeOnTheScreen();
});

test('discarding a note closes the sheet', async () => {
  await startApp();
  await fillReport('Insults.');
  await pressButton('Close');

  await pressButton('Discard');

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()?.name).toBe('MemberSearch'),
  );
});

test('the note about an unavailable target moves to a support request', async () => {
  const { server } = await startApp();
  server.setError('POST /reports', 404, 'not_found');
  await fillReport('Insults.');
  await pressButton('Send report');

  await pressButton('Contact us');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
    'Report Ren’s post (ID: ren)\nInsults.',
  );
});

test('a note above 1,000 code points is refused without a request', async () => {
  const { server } = await startApp();
  await fillReport('a'.repeat(1001));

  await pressButton('Send report');

  expect(screen.getByText(/too long/)).toBeOnTheScreen();
  expect(server.getRequests('POST /reports')).toEqual([]);
});

test('closing the sheet with a note asks before discarding it', async () => {
  await startApp();
  await fillReport('Insults.');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Insults.')).toBeOnTheScreen();
});

test('a block removes the member from memory and storage although every refetch fails', async () => {
  const { server, adapters } = await startApp();
  const ren = createMemberCard();
  const otherPost = createPost({
    id: 'other',
    author: createReply().author,
    body: 'Any tips?',
    recent_repliers: [ren],
  });
  server.setResponse('GET /posts', createLastPage(createPost(), otherPost));
  server.setResponse('GET /posts/other', otherPost);
  server.setResponse(
    'GET /posts/other/replies',
    createLastPage(createReply({ author: ren })),
  );
  server.setResponse('PUT /blocks/ren', () => {
    server.isReachable = false;
  });
  act(() => navigationRef.navigate('Tabs', { screen: 'Community' }));
  await pressButton('Any tips?');
  await screen.findByText('Curry, again.');
  expect(await readAllValues(adapters.keyValueStorage)).toContain('"Ren"');
  await fillReport('');
  await pressButton('Send report');

  await pressButton('Block');

  await waitFor(async () =>
    expect(await readAllValues(adapters.keyValueStorage)).not.toContain(
      '"Ren"',
    ),
  );
  expect(screen.queryByText('Ren', { includeHiddenElements: true })).toBeNull();
});

describe('the stale card of a stranger who has blocked the member', () => {
  async function showStaleCard() {
    const server = new FakeServer();
    server.setResponse('POST /search', {
      ...createLastPage(createMemberCard()),
      total_count: 1,
    });
    await renderApp({ server });
    await screen.findByRole('button', { name: /^Ren,/ });
    // Only the removal from the cache can hide the card. Routes without a response answer 404.
    server.setError('POST /search', 429, 'rate_limited');
  }

  test.each([
    ['opening the profile', () => pressButton(/^Ren,/)],
    ['marking a favorite', () => pressButton(/favorites/)],
    [
      'reporting',
      async () => {
        await fillReport('');
        await pressButton('Send report');
      },
    ],
    [
      'blocking',
      async () => {
        act(() => navigationRef.navigate('BlockConfirmation', TARGET));
        await pressButton('Block');
      },
    ],
  ])('is removed by %s', async (_name, performAction) => {
    await showStaleCard();

    await performAction();

    await waitFor(() =>
      expect(
        screen.queryByRole('button', {
          name: /^Ren,/,
          includeHiddenElements: true,
        }),
      ).toBeNull(),
    );
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createMemoryStorage } from '../../../dev/adapters/memoryStorage';
import { createMemberCard } from '../../../dev/testing/createMemberData';
import { TEST_USER_ID } from '../../../dev/testing/createTokens';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { renderApp } from '../../../dev/testing/render';

function createServer(items = [createMemberCard()], totalCount = items.length) {
  const server = new FakeServer();
  server.setResponse('POST /search', {
    items,
    next_cursor: null,
    total_count: totalCount,
  });
  return server;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

test('a count at the server limit is shown as a lower bound', async () => {
  await renderApp({ server: createServer([createMemberCard()], 1000) });

  expect(await screen.findByText('1,000+ people to meet')).toBeOnTheScreen();
});

test('a failed search shows its cause instead of the empty state', async () => {
  const server = new FakeServer();
  server.setError('POST /search', 429, 'rate_limited');

  await renderApp({ server });

  expect(await screen.findByText(/too many tries/)).toBeOnTheScreen();
});

test('closing the sheet discards its draft', async () => {
  await renderApp({ server: createServer() });
  await pressButton('Filters');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Woman' }));

  await pressButton('Close');

  expect(screen.queryByText('Filters (1)')).toBeNull();
});

test('a screen reader can adjust the age range', async () => {
  const { server } = await renderApp({ server: createServer() });
  await pressButton('Filters');

  fireEvent(
    await screen.findByRole('slider', { name: 'Minimum age' }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'increment' } },
  );
  await pressButton(/^Show/);

  await waitFor(() =>
    expect(server.getRequests('POST /search').at(-1)?.body).toEqual({
      min_age: 19,
    }),
  );
});

test('a favorite that the server refuses is unmarked again', async () => {
  const server = createServer();
  server.setError('PUT /favorites/ren', 429, 'rate_limited');
  await renderApp({ server });

  await pressButton('Add Ren to favorites');

  await screen.findByText(/too many tries/);
  expect(
    await screen.findByRole('button', { name: 'Add Ren to favorites' }),
  ).toBeOnTheScreen();
});

test('pulling to refresh shows a member who joined since', async () => {
  const { server } = await renderApp({ server: createServer() });
  await screen.findByRole('button', { name: /^Ren, / });
  server.setResponse('POST /search', {
    items: [createMemberCard({ id: 'aoi', nickname: 'Aoi' })],
    next_cursor: null,
    total_count: 1,
  });

  pullToRefresh();

  expect(
    await screen.findByRole('button', { name: /^Aoi, / }),
  ).toBeOnTheScreen();
});

test('a failed refresh keeps the cards', async () => {
  const { server } = await renderApp({ server: createServer() });
  await screen.findByRole('button', { name: /^Ren, / });
  server.setError('POST /search', 429, 'rate_limited');

  pullToRefresh();

  await screen.findByText(/too many tries/);
  expect(screen.getByRole('button', { name: /^Ren, / })).toBeOnTheScreen();
});

test('filters in the released storage format are applied', async () => {
  const keyValueStorage = createMemoryStorage();
  await keyValueStorage.setItem(
    `account:${TEST_USER_ID}:searchFilters`,
    '{"min_age":24,"tags":["cooking"]}',
  );

  const { server } = await renderApp({
    server: createServer(),
    adapters: { keyValueStorage },
  });
  await screen.findByRole('button', { name: /^Ren, / });

  expect(server.getRequests('POST /search')[0]?.body).toEqual({
    min_age: 24,
    tags: ['cooking'],
  });
});

import { useQueryClient } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList, RefreshControl, Text } from 'react-native';
import { FakeServer } from '../../dev/testing/FakeServer';
import { renderWithProviders } from '../../dev/testing/render';
import { useHistory } from '../api/shop';
import { HISTORY_KEY } from '../api/wallet';
import { usePagedListProps } from './usePagedListProps';

const ROUTE = 'GET /shop/history';

function HistoryList() {
  const queryClient = useQueryClient();
  const query = useHistory();
  return (
    <>
      <Text
        onPress={() => queryClient.invalidateQueries({ queryKey: HISTORY_KEY })}
      >
        Invalidate
      </Text>
      <FlatList
        {...usePagedListProps(query)}
        data={query.data}
        renderItem={({ item }) => <Text testID="row">{item.id}</Text>}
      />
    </>
  );
}

/** Every page has one row, such as `old 2` for `version` old and page 2. */
function setPages(server: FakeServer, version: string) {
  server.setResponse(ROUTE, ({ query }) => {
    const pageNumber = Number(query.cursor ?? 1);
    return {
      items: [{ id: `${version} ${pageNumber}` }],
      next_cursor: String(pageNumber + 1),
    };
  });
}

function listRows() {
  return screen.getAllByTestId('row').map(row => row.props.children);
}

function scrollToEnd() {
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(
      false,
    ),
  );
}

async function renderTwoPages() {
  const server = new FakeServer();
  setPages(server, 'old');
  const environment = await renderWithProviders(<HistoryList />, { server });
  await screen.findByText('old 1');
  scrollToEnd();
  await screen.findByText('old 2');
  setPages(server, 'new');
  return environment;
}

test('a pull requests only the first page', async () => {
  const { server } = await renderTwoPages();

  await pullToRefresh();

  expect(server.getRequests(ROUTE).map(({ query }) => query.cursor)).toEqual([
    undefined,
    '2',
    undefined,
  ]);
});

test('paging continues from the refreshed first page', async () => {
  await renderTwoPages();
  await pullToRefresh();
  await screen.findByText('new 1');

  scrollToEnd();

  await waitFor(() => expect(listRows()).toEqual(['new 1', 'new 2']));
});

test('a pull does not wait for a pending next page', async () => {
  const { server } = await renderTwoPages();
  server.setResponse(ROUTE, () => new Promise(() => {}));
  scrollToEnd();
  await waitFor(() => expect(server.getRequests(ROUTE)).toHaveLength(3));
  setPages(server, 'new');

  await pullToRefresh();

  await waitFor(() => expect(listRows()).toEqual(['new 1']));
});

test('a failed pull keeps every loaded page', async () => {
  const { server } = await renderTwoPages();
  server.setError(ROUTE, 429, 'rate_limited');

  await pullToRefresh();

  await screen.findByText(/too many tries/);
  expect(listRows()).toEqual(['old 1', 'old 2']);
});

test('a pull while offline keeps every loaded page', async () => {
  const { setOnline } = await renderTwoPages();
  await setOnline(false);

  await pullToRefresh();

  await screen.findByText(/can’t reach Yuito/);
  expect(listRows()).toEqual(['old 1', 'old 2']);
});

test('an invalidation after a failed pull refetches every loaded page', async () => {
  const { server } = await renderTwoPages();
  server.setError(ROUTE, 429, 'rate_limited');
  await pullToRefresh();
  setPages(server, 'new');

  fireEvent.press(screen.getByText('Invalidate'));

  await waitFor(() => expect(listRows()).toEqual(['new 1', 'new 2']));
});

test('a next page that failed offline loads after reconnecting', async () => {
  const { server, setOnline } = await renderTwoPages();
  setPages(server, 'old');
  await setOnline(false);
  scrollToEnd();
  await screen.findByText('Retry');

  await setOnline(true);

  await waitFor(() => expect(listRows()).toEqual(['old 1', 'old 2', 'old 3']));
});

test('reaching the end during a refetch loads the next page after it', async () => {
  await renderTwoPages();

  fireEvent.press(screen.getByText('Invalidate'));
  scrollToEnd();

  await waitFor(() => expect(listRows()).toEqual(['new 1', 'new 2', 'new 3']));
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import AppText from './AppText';
import QueryContent from './QueryContent';

function renderQuery(state: {
  data?: string;
  error?: string;
  isFetching?: boolean;
}) {
  const query = {
    data: undefined,
    error: null,
    isFetching: false,
    refetch: jest.fn(),
    ...state,
  };
  render(
    <QueryContent query={query}>
      {data => <AppText>{data}</AppText>}
    </QueryContent>,
  );
  return query;
}

test('a pending query shows the skeleton', () => {
  renderQuery({ isFetching: true });

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('cached data stays visible after a failed refetch', () => {
  renderQuery({ data: 'Cached', error: 'network_error' });

  expect(screen.getByText('Cached')).toBeOnTheScreen();
});

test('Retry refetches a failed query', () => {
  const query = renderQuery({ error: 'network_error' });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

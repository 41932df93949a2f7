import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  advanceTime,
  createQueueItem,
  DECISION_ROUTE,
  getOpenItem,
  openQueue,
  pressButton,
} from '../../../dev/testing/moderation';
import { UNDO_DELAY_MS } from '../../services/UndoQueue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a decision opens the next item at once', async () => {
  await openQueue(/^Text/, [createQueueItem('Leo'), createQueueItem('Aoi')]);

  await pressButton('Approve');

  expect(getOpenItem().getByText('Intro of Aoi')).toBeOnTheScreen();
});

test('the next item is shown from its top', async () => {
  await openQueue(/^Text/, [createQueueItem('Leo'), createQueueItem('Aoi')]);
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  await pressButton('Approve');

  expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});

test('a sent decision is subtracted from the count once while the claims load', async () => {
  const items = [
    createQueueItem('Leo'),
    createQueueItem('Aoi'),
    createQueueItem('Riku'),
  ];
  const { server } = await openQueue(/^Text/, items);
  server.setResponse(DECISION_ROUTE, () => {
    items.shift();
    server.setResponse('PUT /moderation/claims', () => new Promise(() => {}));
  });

  await pressButton('Approve');
  await advanceTime(UNDO_DELAY_MS);

  expect(
    screen.getByRole('tab', { name: /^Text, 2 waiting/ }),
  ).toBeOnTheScreen();
});

test('an item that arrives ahead of the open one does not replace it', async () => {
  const items = [createQueueItem('Leo')];
  await openQueue(/^Text/, items);

  items.unshift(createQueueItem('Aoi', { is_urgent: true }));
  await advanceTime(20_000);

  expect(screen.getByText('Intro of Aoi')).toBeOnTheScreen();
  expect(getOpenItem().getByText('Intro of Leo')).toBeOnTheScreen();
});

test('a queue whose next items cannot be loaded shows the error', async () => {
  const items = [createQueueItem('Leo')];
  const { server } = await openQueue(/^Text/, items);
  server.setError('PUT /moderation/claims', 429, 'rate_limited');
  items.push(createQueueItem('Aoi'));
  await advanceTime(6000);

  await pressButton('Approve');

  expect(screen.getByText('We couldn’t load this')).toBeOnTheScreen();
});

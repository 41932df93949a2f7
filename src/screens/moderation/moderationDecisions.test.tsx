import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createQueueItem,
  DECISION_ROUTE,
  EXPLANATION_MESSAGE,
  getOpenItem,
  openQueue,
  pressButton,
  submitExplanation,
} from '../../../dev/testing/moderation';
import { UNDO_DELAY_MS } from '../../services/UndoQueue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a decision is sent only after the undo period', async () => {
  const { server } = await openQueue(/^Text/, [createQueueItem('Leo')]);

  await pressButton('Approve');

  expect(server.getRequests(DECISION_ROUTE)).toEqual([]);
  await advanceTime(UNDO_DELAY_MS);
  expect(server.getRequests(DECISION_ROUTE)).toMatchObject([
    { body: { queue: 'texts', verdict: { review: 'approved' } } },
  ]);
});

test('undo brings the item back and sends nothing', async () => {
  const { server } = await openQueue(/^Text/, [
    createQueueItem('Leo'),
    createQueueItem('Aoi'),
  ]);
  await pressButton('Approve');

  await pressButton('Undo');
  await advanceTime(UNDO_DELAY_MS);

  expect(getOpenItem().getByText('Intro of Leo')).toBeOnTheScreen();
  expect(server.getRequests(DECISION_ROUTE)).toEqual([]);
});

test('a double tap decides one item', async () => {
  await openQueue(/^Text/, [createQueueItem('Leo'), createQueueItem('Aoi')]);

  fireEvent.press(screen.getByRole('button', { name: 'Approve' }));
  await pressButton('Approve');

  expect(getOpenItem().getByText('Intro of Aoi')).toBeOnTheScreen();
});

test('a decision that fails offline is sent by Retry', async () => {
  const { server, setOnline } = await openQueue(/^Text/, [
    createQueueItem('Leo'),
  ]);
  await setOnline(false);
  await pressButton('Approve');
  await advanceTime(UNDO_DELAY_MS);
  await setOnline(true);

  await pressButton('Retry');

  expect(server.getRequests(DECISION_ROUTE)).toHaveLength(1);
});

test('the reason Other requires a message', async () => {
  await openQueue(/^Text/, [createQueueItem('Leo')]);
  await pressButton('Reject with reason');
  fireEvent.press(screen.getByText('Other'));

  await pressButton('Reject');

  expect(
    screen.getByText('Tell the member what the reason is.'),
  ).toBeOnTheScreen();
});

test('undoing a rejection keeps its message', async () => {
  await openQueue(/^Text/, [createQueueItem('Leo')]);
  await pressButton('Reject with reason');
  await submitExplanation('Other', 'Reject');

  await pressButton('Undo');
  await pressButton('Reject with reason');

  expect(screen.getByDisplayValue(EXPLANATION_MESSAGE)).toBeOnTheScreen();
});

test('undoing an answer keeps its text', async () => {
  await openQueue(/^Support/, [
    createQueueItem('Leo', {
      queue: 'support',
      content: { kind: 'support_request', topic: 'bug', text: 'It crashes.' },
    }),
  ]);
  fireEvent.changeText(
    screen.getByLabelText('Your answer'),
    'Please update the app.',
  );
  await pressButton('Send answer');

  await pressButton('Undo');

  expect(screen.getByDisplayValue('Please update the app.')).toBeOnTheScreen();
});

test('signing out sends the decisions that are waiting', async () => {
  const { server } = await openQueue(/^Text/, [createQueueItem('Leo')]);
  await pressButton('Approve');

  await pressButton('More options');
  await pressButton(/^Sign out/);

  expect(server.getRequests(DECISION_ROUTE)).toHaveLength(1);
});

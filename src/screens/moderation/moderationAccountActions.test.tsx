import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createQueueItem,
  openQueue,
  pressButton,
  submitExplanation,
  TIME,
} from '../../../dev/testing/moderation';
import { UNDO_DELAY_MS } from '../../services/UndoQueue';

const ACTION_ROUTE = 'POST /moderation/members/member-leo/actions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('retrying a warning repeats its client_id', async () => {
  const { server } = await openQueue(/^Text/, [createQueueItem('Leo')]);
  server.setError(ACTION_ROUTE, 503, 'service_unavailable');
  await pressButton('Warn');
  await submitExplanation('Spam or advertising', 'Send warning');
  await advanceTime(UNDO_DELAY_MS);

  await pressButton('Retry');

  const [first, retry] = server.getRequests(ACTION_ROUTE);
  expect(first?.body).toHaveProperty('client_id');
  expect(retry?.body).toEqual(first?.body);
});

test('the next sanction starts without the message of a sent warning', async () => {
  const { server } = await openQueue(/^Text/, [createQueueItem('Leo')]);
  server.setResponse(ACTION_ROUTE, undefined);
  await pressButton('Warn');
  await submitExplanation('Spam or advertising', 'Send warning');
  await advanceTime(UNDO_DELAY_MS);

  await pressButton('Suspend');

  expect(screen.getByLabelText('Message to the member')).toHaveDisplayValue('');
});

test('suspending a suspended member says which period it replaces', async () => {
  const item = createQueueItem('Leo');
  item.member = { ...item.member, status: 'suspended', suspended_until: TIME };
  await openQueue(/^Text/, [item]);

  await pressButton('Suspend');

  expect(
    screen.getByText(/^This replaces the current suspension/),
  ).toBeOnTheScreen();
});

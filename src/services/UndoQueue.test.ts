import { ApiError } from '../api/ApiError';
import { UNDO_DELAY_MS, UndoQueue } from './UndoQueue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createQueue() {
  const sendCommand = jest.fn(async (_command: string) => {});
  const onRefusal = jest.fn();
  const queue = new UndoQueue<string>({ sendCommand, onRefusal });
  queue.scheduleCommand('approve');
  return { queue, sendCommand, onRefusal };
}

test('a command is sent after ten seconds and not before', async () => {
  const { queue, sendCommand } = createQueue();

  await jest.advanceTimersByTimeAsync(UNDO_DELAY_MS - 1);
  expect(sendCommand).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(sendCommand.mock.calls).toEqual([['approve']]);
  expect(queue.entries.getValue()).toEqual([]);
});

test('canceling one command leaves the others', async () => {
  const { queue, sendCommand } = createQueue();
  queue.scheduleCommand('reject');

  queue.cancelEntry(1);
  await jest.advanceTimersByTimeAsync(UNDO_DELAY_MS);

  expect(sendCommand.mock.calls).toEqual([['reject']]);
});

test('a command that is being sent cannot be canceled', () => {
  const { queue } = createQueue();
  queue.sendEntry(1);

  queue.cancelEntry(1);

  expect(queue.entries.getValue()).toMatchObject([{ status: 'sending' }]);
});

test('a command that is sent early is not sent again', async () => {
  const { queue, sendCommand } = createQueue();

  await Promise.all([queue.sendAllEntries(), queue.sendAllEntries()]);
  await jest.advanceTimersByTimeAsync(UNDO_DELAY_MS);

  expect(sendCommand).toHaveBeenCalledTimes(1);
});

test('a network error keeps the command until a retry succeeds', async () => {
  const { queue, sendCommand } = createQueue();
  sendCommand.mockRejectedValueOnce(new ApiError(0, 'network_error', ''));

  expect(await queue.sendAllEntries()).toBe(false);
  expect(await queue.sendAllEntries()).toBe(true);
});

test('a refusal is reported and drops the command', async () => {
  const { queue, sendCommand, onRefusal } = createQueue();
  const error = new ApiError(409, 'review_outdated', '');
  sendCommand.mockRejectedValueOnce(error);

  await queue.sendAllEntries();

  expect(onRefusal).toHaveBeenCalledWith(error);
  expect(queue.entries.getValue()).toEqual([]);
});

import { getReconnectDelay, MAX_RECONNECT_DELAY_MS } from './reconnectDelay';

test('the delay doubles with each failure', () => {
  expect(
    [0, 1, 2].map(failureCount => getReconnectDelay(failureCount, 1)),
  ).toEqual([500, 1000, 2000]);
});

test('the delay stays at the cap after any number of failures', () => {
  expect(getReconnectDelay(100_000, 1)).toBe(MAX_RECONNECT_DELAY_MS);
});

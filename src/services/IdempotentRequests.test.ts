import { createMemoryStorage } from '../../dev/adapters/memoryStorage';
import { IdempotentRequests } from './IdempotentRequests';

const REQUEST = { count: 1 };

/** Returns a restarted instance and the key of a request that failed before the restart. */
async function createFailedRequest() {
  const storage = createMemoryStorage();
  const send = jest.fn().mockRejectedValue(new Error('No response.'));
  await new IdempotentRequests(storage)
    .sendIdempotentRequest(REQUEST, send)
    .catch(() => {});
  return {
    requests: new IdempotentRequests<string>(storage),
    key: send.mock.calls[0][0],
  };
}

async function returnKey(key: string) {
  return key;
}

test('the key is stored before the request is sent', async () => {
  const storage = createMemoryStorage();

  const keysWhileSending = await new IdempotentRequests<string[]>(
    storage,
  ).sendIdempotentRequest(REQUEST, () => storage.listKeys());

  expect(keysWhileSending).toHaveLength(1);
});

test('a failed request keeps its key across a restart', async () => {
  const { requests, key } = await createFailedRequest();

  expect(await requests.sendIdempotentRequest(REQUEST, returnKey)).toBe(key);
});

test('a different request gets a key of its own', async () => {
  const { requests, key } = await createFailedRequest();

  expect(
    await requests.sendIdempotentRequest({ count: 10 }, returnKey),
  ).not.toBe(key);
});

test('an equal request after a success gets a new key', async () => {
  const requests = new IdempotentRequests<string>(createMemoryStorage());
  const firstKey = await requests.sendIdempotentRequest(REQUEST, returnKey);

  expect(await requests.sendIdempotentRequest(REQUEST, returnKey)).not.toBe(
    firstKey,
  );
});

test('concurrent equal requests are sent once', async () => {
  const requests = new IdempotentRequests<string>(createMemoryStorage());
  const send = jest.fn(returnKey);

  await Promise.all([
    requests.sendIdempotentRequest(REQUEST, send),
    requests.sendIdempotentRequest(REQUEST, send),
  ]);

  expect(send).toHaveBeenCalledTimes(1);
});

test('the result of an executed request is reported once', async () => {
  const { requests, key } = await createFailedRequest();

  expect(await requests.resolveKeys(returnKey)).toEqual([key]);
  expect(await requests.resolveKeys(returnKey)).toEqual([]);
});

test('a key stays when its lookup fails', async () => {
  const { requests, key } = await createFailedRequest();

  await expect(
    requests.resolveKeys(() => Promise.reject(new Error('Offline.'))),
  ).rejects.toThrow('Offline.');

  expect(await requests.resolveKeys(returnKey)).toEqual([key]);
});

test('a retry keeps its key after a lookup that found no result', async () => {
  const requests = new IdempotentRequests<string>(createMemoryStorage());
  const send = jest.fn().mockRejectedValue(new Error('No response.'));
  await requests.sendIdempotentRequest(REQUEST, send).catch(() => {});

  await requests.resolveKeys(async () => undefined);

  expect(await requests.sendIdempotentRequest(REQUEST, returnKey)).toBe(
    send.mock.calls[0][0],
  );
});

test('a result is not lost when the lookup of another key fails', async () => {
  const { requests, key } = await createFailedRequest();
  await requests
    .sendIdempotentRequest({ count: 10 }, () =>
      Promise.reject(new Error('No response.')),
    )
    .catch(() => {});
  const findResult = jest
    .fn()
    .mockImplementationOnce(returnKey)
    .mockRejectedValue(new Error('Offline.'));

  await requests.resolveKeys(findResult).catch(() => {});

  expect(await requests.resolveKeys(returnKey)).toContain(key);
});

test('a key in the released storage format is reused', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('idempotencyKey:stored-key', '{"count":1}');

  expect(
    await new IdempotentRequests<string>(storage).sendIdempotentRequest(
      REQUEST,
      returnKey,
    ),
  ).toBe('stored-key');
});

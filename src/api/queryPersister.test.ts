import { waitFor } from '@testing-library/react-native';
import { createMemoryStorage } from '../../dev/adapters/memoryStorage';
import type { KeyValueStorage } from '../device/adapters';
import { ApiError } from './ApiError';
import { createQueryClient } from './queryClient';
import {
  createQueryPersister,
  MAX_ENTRY_COUNT,
  MAX_ENTRY_LENGTH,
} from './queryPersister';

const PERSISTED = { queryKey: ['item'], meta: { persist: true } };

function createClient(storage: KeyValueStorage) {
  return createQueryClient(createQueryPersister(storage));
}

function readAfterRestart(storage: KeyValueStorage) {
  return createQueryPersister(storage).retrieveQuery('["item"]');
}

function flushWrites() {
  return new Promise(resolve => setTimeout(resolve));
}

async function createCachedItem() {
  const storage = createMemoryStorage();
  const client = createClient(storage);
  await client.fetchQuery({ ...PERSISTED, queryFn: () => 'cached' });
  await flushWrites();
  return { storage, client };
}

test('a persisted query has its data after a restart, before any response', async () => {
  const { storage } = await createCachedItem();

  const data = await createClient(storage).fetchQuery({
    ...PERSISTED,
    queryFn: () => new Promise(() => {}),
  });

  expect(data).toBe('cached');
});

test('a query without meta.persist is not stored', async () => {
  const storage = createMemoryStorage();

  await createClient(storage).fetchQuery({
    queryKey: ['photo'],
    queryFn: () => 'private',
  });
  await flushWrites();

  expect(await storage.listKeys()).toEqual([]);
});

test('data from setQueryData is stored', async () => {
  const { storage, client } = await createCachedItem();

  client.setQueryData(PERSISTED.queryKey, 'updated');

  await waitFor(async () =>
    expect(await readAfterRestart(storage)).toBe('updated'),
  );
});

test('a corrupt entry is replaced by the response', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('query-["item"]', '{"state":');

  const data = await createClient(storage).fetchQuery({
    ...PERSISTED,
    queryFn: () => 'fresh',
  });

  expect(data).toBe('fresh');
});

test('an entry is removed when the server answers 404', async () => {
  const { storage, client } = await createCachedItem();

  await client.prefetchQuery({
    ...PERSISTED,
    staleTime: 0,
    queryFn: () => Promise.reject(new ApiError(404, 'not_found', 'Missing.')),
  });

  await waitFor(async () => expect(await storage.listKeys()).toEqual([]));
});

test('an oversized entry is removed instead of left outdated', async () => {
  const { storage, client } = await createCachedItem();

  client.setQueryData(PERSISTED.queryKey, 'x'.repeat(MAX_ENTRY_LENGTH));

  await waitFor(async () => expect(await storage.listKeys()).toEqual([]));
});

test('only the first page of a list is stored', async () => {
  const storage = createMemoryStorage();

  await createClient(storage).fetchInfiniteQuery({
    ...PERSISTED,
    queryFn: ({ pageParam }) => `page ${pageParam}`,
    initialPageParam: 1,
    getNextPageParam: (_page: string, _pages: string[], pageParam: number) =>
      pageParam + 1,
    pages: 3,
  });
  await flushWrites();

  expect(await readAfterRestart(storage)).toEqual({
    pages: ['page 1'],
    pageParams: [1],
  });
});

test('the oldest entry is evicted beyond the entry limit', async () => {
  const { storage, client } = await createCachedItem();

  for (let index = 0; index < MAX_ENTRY_COUNT; index += 1) {
    await client.fetchQuery({
      ...PERSISTED,
      queryKey: [index],
      queryFn: () => index,
    });
  }
  await flushWrites();

  expect(await storage.listKeys()).toHaveLength(MAX_ENTRY_COUNT);
  expect(await readAfterRestart(storage)).toBeUndefined();
});

describe('removeQueries', () => {
  async function createCachedQueries() {
    const storage = createMemoryStorage();
    const persister = createQueryPersister(storage);
    const client = createQueryClient(persister);
    for (const queryKey of [['posts'], ['posts', 'a'], ['members', 'a']]) {
      await client.fetchQuery({ ...PERSISTED, queryKey, queryFn: () => 1 });
    }
    await flushWrites();
    return { storage, persister };
  }

  test('removes every entry under a query key', async () => {
    const { storage, persister } = await createCachedQueries();

    await persister.removeQueries({ queryKey: ['posts'] });

    expect(await storage.listKeys()).toEqual(['query-["members","a"]']);
  });

  test('keeps longer keys with exact', async () => {
    const { storage, persister } = await createCachedQueries();

    await persister.removeQueries({ queryKey: ['posts'], exact: true });

    expect(await storage.listKeys()).toEqual([
      'query-["posts","a"]',
      'query-["members","a"]',
    ]);
  });

  test('reads no stored value', async () => {
    const { storage, persister } = await createCachedQueries();
    const getItem = jest.spyOn(storage, 'getItem');

    await persister.removeQueries({ queryKey: ['posts'] });

    expect(getItem).not.toHaveBeenCalled();
  });

  test('cancels the write of a response that has just arrived', async () => {
    const storage = createMemoryStorage();
    const persister = createQueryPersister(storage);
    await createQueryClient(persister).fetchQuery({
      ...PERSISTED,
      queryFn: () => 1,
    });

    await persister.removeQueries({ queryKey: PERSISTED.queryKey });
    await flushWrites();

    expect(await storage.listKeys()).toEqual([]);
  });
});

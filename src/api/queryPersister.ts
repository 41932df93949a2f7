import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import {
  hashKey,
  type InfiniteData,
  partialMatchKey,
  type QueryFilters,
} from '@tanstack/react-query';
import type { KeyValueStorage } from '../device/adapters';
import { QUERY_KEY_PREFIX } from '../services/accountStorage';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: true` keeps a query's data on the device for offline use. */
    queryMeta: { persist?: boolean };
  }
}

export const MAX_ENTRY_COUNT = 200;
/** In UTF-16 code units. AsyncStorage on Android cannot read a value above 2 MB. */
export const MAX_ENTRY_LENGTH = 400_000;
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Change it when a persisted response changes shape; older entries are then dropped. */
const CACHE_VERSION = '1';

export type QueryPersister = ReturnType<
  typeof experimental_createQueryPersister<string>
>;

export function createQueryPersister(storage: KeyValueStorage): QueryPersister {
  const boundedStorage = createBoundedStorage(storage);
  const persister = experimental_createQueryPersister({
    // To remove one query, the library would read and parse every entry. Given no entries,
    // it only cancels the scheduled writes, and the stored ones are matched by key below.
    storage: { ...boundedStorage, entries: () => [] },
    prefix: QUERY_KEY_PREFIX,
    buster: CACHE_VERSION,
    maxAge: MAX_AGE_MS,
    refetchOnRestore: 'always',
    filters: { predicate: query => query.meta?.persist === true },
    serialize: serializeQuery,
  });

  return {
    ...persister,
    async removeQueries(filters = {}) {
      await persister.removeQueries(filters);
      const keys = await boundedStorage.listKeys();
      await Promise.all(
        keys
          .filter(key => matchesFilters(key, filters))
          .map(boundedStorage.removeItem),
      );
    },
  };
}

/** A storage key is the prefix, a hyphen and the query key as JSON. */
function matchesFilters(
  storageKey: string,
  { queryKey = [], exact }: Pick<QueryFilters, 'queryKey' | 'exact'>,
): boolean {
  const queryHash = storageKey.slice(`${QUERY_KEY_PREFIX}-`.length);
  return exact
    ? queryHash === hashKey(queryKey)
    : partialMatchKey(JSON.parse(queryHash), queryKey);
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps only the first page of a list, because a restored list refetches every page it holds. */
function serializeQuery(query: PersistedQuery): string {
  const { data } = query.state;
  const storedData = isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  return JSON.stringify({
    ...query,
    state: { ...query.state, data: storedData },
  });
}

/** Refuses oversized entries and evicts the least recently written one beyond the limit. */
function createBoundedStorage(storage: KeyValueStorage): KeyValueStorage {
  let keysByWriteOrder: Promise<Set<string>> | undefined;

  function loadKeys(): Promise<Set<string>> {
    keysByWriteOrder ??= storage
      .listKeys()
      .then(
        keys => new Set(keys.filter(key => key.startsWith(QUERY_KEY_PREFIX))),
      );
    return keysByWriteOrder;
  }

  async function removeItem(key: string): Promise<void> {
    (await loadKeys()).delete(key);
    await storage.removeItem(key);
  }

  return {
    getItem: key => storage.getItem(key),
    removeItem,
    async setItem(key, value) {
      if (value.length > MAX_ENTRY_LENGTH) {
        return removeItem(key);
      }
      const keys = await loadKeys();
      keys.delete(key);
      keys.add(key);
      await storage.setItem(key, value);
      await Promise.all([...keys].slice(0, -MAX_ENTRY_COUNT).map(removeItem));
    },
    listKeys: async () => [...(await loadKeys())],
  };
}

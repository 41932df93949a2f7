import type { KeyValueStorage, TokenStorage } from '../../src/device/adapters';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
    listKeys: async () => [...values.keys()],
  };
}

export const TOKEN_KEY = 'credentials';

export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    readValue: () => storage.getItem(TOKEN_KEY),
    writeValue: value => storage.setItem(TOKEN_KEY, value),
    clearValue: () => storage.removeItem(TOKEN_KEY),
  };
}

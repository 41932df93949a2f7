import type { KeyValueStorage } from '../../src/device/adapters';

/** Session storage is separate per tab, so two tabs can be two members. */
export const browserStorage: KeyValueStorage = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key),
  listKeys: async () => Object.keys(sessionStorage),
};

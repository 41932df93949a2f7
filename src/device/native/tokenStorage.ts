import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, TokenStorage } from '../adapters';

const service = 'com.yuito.app.session';
const HAS_WRITTEN_KEY = 'keychain:has-written';

/**
 * The iOS keychain outlives the app, and `storage` does not. An entry without the flag in
 * `storage` belongs to a deleted installation, and must not sign anyone in.
 */
export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  async function clearValue(): Promise<void> {
    await resetGenericPassword({ service });
  }

  return {
    async readValue() {
      if ((await storage.getItem(HAS_WRITTEN_KEY)) === null) {
        await clearValue();
        return null;
      }
      const entry = await getGenericPassword({ service });
      return entry ? entry.password : null;
    },

    async writeValue(value) {
      const result = await setGenericPassword('session', value, {
        service,
        // Readable without a biometric prompt, and never restored to another phone.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain refused the entry for ${service}.`);
      }
      await storage.setItem(HAS_WRITTEN_KEY, 'true');
    },

    clearValue,
  };
}

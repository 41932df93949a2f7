import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../adapters';

const service = 'com.yuito.app.session';

export const tokenStorage: TokenStorage = {
  async readValue() {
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
  },

  async clearValue() {
    await resetGenericPassword({ service });
  },
};

import {
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no prompt' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('an empty keychain reads as null', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await tokenStorage.readValue()).toBeNull();
});

test('the value is bound to this device', async () => {
  jest
    .mocked(setGenericPassword)
    .mockResolvedValue({ service: '', storage: STORAGE_TYPE.AES_GCM_NO_AUTH });

  await tokenStorage.writeValue('secret');

  expect(setGenericPassword).toHaveBeenCalledWith(
    'session',
    'secret',
    expect.objectContaining({ accessible: 'this device only' }),
  );
});

test('a refused write rejects', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(tokenStorage.writeValue('secret')).rejects.toThrow('refused');
});

import { setGenericPassword } from 'react-native-keychain';
import { createMemoryStorage } from '../../../dev/adapters/memoryStorage';
import { createTokenStorage } from './tokenStorage';

let mockEntry: { password: string } | false = false;

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no prompt' },
  getGenericPassword: jest.fn(
    async ({ service }) => service === 'com.yuito.app.session' && mockEntry,
  ),
  setGenericPassword: jest.fn(async (_username, password) => {
    mockEntry = { password };
    return { service: '' };
  }),
  resetGenericPassword: jest.fn(async () => {
    mockEntry = false;
  }),
}));

async function createInstallationWithValue(value: string) {
  const storage = createMemoryStorage();
  await createTokenStorage(storage).writeValue(value);
  return storage;
}

test('a value is readable after a restart', async () => {
  const storage = await createInstallationWithValue('secret');

  expect(await createTokenStorage(storage).readValue()).toBe('secret');
});

test('a value in the released format is read', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('keychain:has-written', 'true');
  mockEntry = { password: 'secret' };

  expect(await createTokenStorage(storage).readValue()).toBe('secret');
});

test('an empty keychain reads as null', async () => {
  const tokenStorage = createTokenStorage(
    await createInstallationWithValue('secret'),
  );

  await tokenStorage.clearValue();

  expect(await tokenStorage.readValue()).toBeNull();
});

test('the value of a deleted installation reads as null', async () => {
  await createInstallationWithValue('secret');

  expect(
    await createTokenStorage(createMemoryStorage()).readValue(),
  ).toBeNull();
});

test('the value of a deleted installation is removed from the keychain', async () => {
  await createInstallationWithValue('secret');

  await createTokenStorage(createMemoryStorage()).readValue();

  expect(mockEntry).toBe(false);
});

test('the value is bound to this device', async () => {
  await createInstallationWithValue('secret');

  expect(setGenericPassword).toHaveBeenLastCalledWith(
    'session',
    'secret',
    expect.objectContaining({ accessible: 'this device only' }),
  );
});

test('a refused write rejects', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(createInstallationWithValue('secret')).rejects.toThrow(
    'refused',
  );
});

import { createMemoryStorage } from '../../dev/adapters/memoryStorage';
import {
  readDevicePreferences,
  writeDevicePreference,
} from './devicePreferences';

test.each([
  [['ja', 'en'], 'ja'],
  [['fr', 'ja'], 'ja'],
  [['fr'], 'en'],
])('system languages %j select %s', async (languageCodes, expected) => {
  const { language } = await readDevicePreferences(
    createMemoryStorage(),
    languageCodes,
  );

  expect(language).toBe(expected);
});

test('a chosen language overrides the system language', async () => {
  const storage = createMemoryStorage();
  await writeDevicePreference(storage, 'language', 'en');

  expect((await readDevicePreferences(storage, ['ja'])).language).toBe('en');
});

test('an unknown stored theme follows the system', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('preference:theme', 'sepia');

  expect((await readDevicePreferences(storage, [])).theme).toBe('system');
});

test('preferences in the released format are read', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('preference:language', 'ja');
  await storage.setItem('preference:theme', 'dark');

  expect(await readDevicePreferences(storage, ['en'])).toEqual({
    language: 'ja',
    theme: 'dark',
  });
});

import { createMemoryStorage } from '../../dev/adapters/memoryStorage';
import { createAccountStorage } from './accountStorage';

const session = { getUserId: () => 'aoi' };

test('an entry in the released format is read', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('account:aoi:outbox', '[]');

  expect(
    await createAccountStorage(storage, session, 'aoi').getItem('outbox'),
  ).toBe('[]');
});

test('the keys of another account are not listed', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('account:aoi:outbox', '[]');
  await storage.setItem('account:ren:drafts', '{}');

  expect(
    await createAccountStorage(storage, session, 'aoi').listKeys(),
  ).toEqual(['outbox']);
});

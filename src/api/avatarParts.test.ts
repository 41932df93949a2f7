import { QueryClient } from '@tanstack/react-query';
import { createMemoryStorage } from '../../dev/adapters/memoryStorage';
import type { KeyValueStorage } from '../device/adapters';
import type { ApiClient } from './ApiClient';
import { createPartQuery } from './avatarParts';

/** The server answers with one group, named after the requested version. */
function fetchPart(storage: KeyValueStorage, version: string) {
  const api = {
    get: async () => ({ groups: { [version]: [] } }),
  } as unknown as ApiClient;
  return new QueryClient().fetchQuery(
    createPartQuery(api, storage, {
      version,
      frame: 'feminine',
      partKey: 'top/knit',
    }),
  );
}

test('a stored part of an older art version is replaced', async () => {
  const storage = createMemoryStorage();
  await fetchPart(storage, 'old');

  expect(await fetchPart(storage, 'new')).toEqual({ groups: { new: [] } });
  expect(await storage.listKeys()).toHaveLength(1);
});

test('a corrupt stored part is fetched again', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('avatarPart:feminine:top/knit', '{"version":');

  expect(await fetchPart(storage, 'new')).toEqual({ groups: { new: [] } });
});

test('a part in the released storage format is read', async () => {
  const storage = createMemoryStorage();
  await storage.setItem(
    'avatarPart:feminine:top/knit',
    '{"version":"new","part":{"groups":{"stored":[]}}}',
  );

  expect(await fetchPart(storage, 'new')).toEqual({ groups: { stored: [] } });
});

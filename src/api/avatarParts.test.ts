import { QueryClient } from '@tanstack/react-query';
import { createTestAdapters } from '../../dev/testing/createTestAdapters';
import { FakeServer } from '../../dev/testing/FakeServer';
import type { ApiClient } from './ApiClient';
import { createPartQuery } from './avatarParts';

test('a stored part of an older art version is replaced', async () => {
  const storage = createTestAdapters(
    new FakeServer().transport,
  ).keyValueStorage;
  const api = {
    get: jest
      .fn()
      .mockResolvedValueOnce({ groups: { old: [] } })
      .mockResolvedValueOnce({ groups: { new: [] } }),
  } as unknown as ApiClient;
  const fetchPart = (version: string) =>
    new QueryClient().fetchQuery(
      createPartQuery(api, storage, {
        version,
        frame: 'feminine',
        partKey: 'top/knit',
      }),
    );
  await fetchPart('1');

  expect(await fetchPart('2')).toEqual({ groups: { new: [] } });
  expect(await storage.listKeys()).toHaveLength(1);
});

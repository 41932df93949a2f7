import type { UseQueryOptions } from '@tanstack/react-query';
import type { Frame } from '../../avatar/appearance';
import type { Part } from '../../avatar/part';
import type { KeyValueStorage } from '../device/adapters';
import type { ApiClient } from './ApiClient';

export const AVATAR_PART_KEY = ['avatarPart'] as const;

type PartAddress = { version: string; frame: Frame; partKey: string };
type StoredPart = { version: string; part: Part };

function parseStoredPart(text: string | null): StoredPart | null {
  try {
    return JSON.parse(text ?? 'null') as StoredPart | null;
  } catch {
    // A corrupt entry is fetched again and overwritten.
    return null;
  }
}

/**
 * Parts bypass the query persister, where they would evict chats. The storage key has
 * no version, so new art overwrites old art and the total stays within the art's size.
 */
async function loadPart(
  api: ApiClient,
  storage: KeyValueStorage,
  { version, frame, partKey }: PartAddress,
): Promise<Part> {
  const storageKey = `avatarPart:${frame}:${partKey}`;
  const stored = parseStoredPart(await storage.getItem(storageKey));
  if (stored?.version === version) {
    return stored.part;
  }
  const [kind = '', slug = ''] = partKey.split('/');
  const part = (await api.get(
    '/avatar-art/{version}/{frame}/parts/{kind}/{slug}',
    {
      path: { version, frame, kind, slug },
    },
  )) as Part;
  // A failed write only costs a request at the next start.
  storage
    .setItem(storageKey, JSON.stringify({ version, part }))
    .catch(() => {});
  return part;
}

export function createPartQuery(
  api: ApiClient,
  storage: KeyValueStorage,
  address: PartAddress,
): UseQueryOptions<Part> {
  return {
    queryKey: [...AVATAR_PART_KEY, address],
    queryFn: () => loadPart(api, storage, address),
    staleTime: Infinity,
    structuralSharing: false,
  };
}

import { resolve } from 'node:path';
import { FRAMES } from '../../avatar/appearance';
import type { Item } from '../../avatar/catalog';
import { loadAvatarArt } from '../../server/src/avatar-art/load-avatar-art';
import { FakeServer } from './FakeServer';

const art = loadAvatarArt(resolve(__dirname, '../../server/assets/avatar'));

export const avatarCatalog = { version: 'test', ...art.catalog };

export function getItemBySlug(slug: string): Item {
  const item = avatarCatalog.items.find(candidate => candidate.slug === slug);
  if (!item) {
    throw new Error(`No item has the slug "${slug}".`);
  }
  return item;
}

export function getPartRoute(frame: string, partKey: string): string {
  return `GET /avatar-art/${avatarCatalog.version}/${frame}/parts/${partKey}`;
}

/** Answers the catalog and part routes with the project's real art. */
export function serveAvatarArt(server = new FakeServer()): FakeServer {
  server.setResponse('GET /avatar-catalog', avatarCatalog);
  for (const frame of FRAMES) {
    for (const [partKey, part] of Object.entries(art.parts[frame])) {
      server.setResponse(getPartRoute(frame, partKey), part);
    }
  }
  return server;
}

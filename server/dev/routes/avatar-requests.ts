import { createDefaultAppearance } from '../../../avatar/outfit.ts';
import type { Appearance } from '../../../avatar/appearance.ts';
import { AvatarArtService } from '../../src/avatar-art/avatar-art.service.ts';
import type { ApiDriver } from './api-driver.ts';
import type { RequestFactories } from './request-context.ts';

function createAppearance(api: ApiDriver): Appearance {
  return createDefaultAppearance(
    api.services.get(AvatarArtService).art.catalog,
    'feminine',
  );
}

function createArtPath(api: ApiDriver): Record<string, string> {
  const { body, equipped } = createAppearance(api);
  return {
    version: api.services.get(AvatarArtService).version,
    frame: body.frame,
    kind: 'eyes',
    slug: body.eyes,
    item_id: equipped.hair ?? '',
  };
}

export const AVATAR_REQUESTS: RequestFactories = {
  'GET /avatar-art/{version}/{frame}/parts/{kind}/{slug}': ({ api }) => ({
    path: createArtPath(api),
  }),
  'GET /avatar-art/{version}/{frame}/items/{item_id}': ({ api }) => ({
    path: createArtPath(api),
  }),
  'GET /avatar-art/{version}/{frame}/options/{kind}/{slug}': ({ api }) => ({
    path: createArtPath(api),
  }),
  'GET /avatar-images/{avatar_hash}/{variant}': async ({ api, member }) => {
    const { avatar_hash } = await api.callRoute<{ avatar_hash: string }>(
      'GET /me',
      { as: member },
    );
    return { path: { avatar_hash, variant: 'card' } };
  },
  'GET /members/{id}/avatar': ({ friend }) => ({ path: { id: friend.id } }),
  'PUT /me/avatar': ({ api }) => ({ body: createAppearance(api) }),
  'PUT /me/outfits/{index}': ({ api }) => ({
    path: { index: '0' },
    body: { equipped: createAppearance(api).equipped },
  }),
  'DELETE /me/outfits/{index}': () => ({ path: { index: '0' } }),
};

import { PREFECTURES } from '../../server/src/catalog/prefectures';
import { TAGS } from '../../server/src/catalog/tags';
import type { Catalog } from '../../src/api/catalog';

/** The response of `GET /catalog`, with the server's tags and prefectures. */
export function createCatalog(overrides: Partial<Catalog> = {}): Catalog {
  return {
    tags: [...TAGS],
    prefectures: [...PREFECTURES],
    sign_in_methods: ['phone', 'email'],
    ...overrides,
  };
}

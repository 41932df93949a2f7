import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApiClient } from '../context/ServicesContext';
import { useLanguage } from '../i18n';
import type { ResponseBody } from './types';

export type Catalog = ResponseBody<'get', '/catalog'>;
export type Tag = Catalog['tags'][number];
export type Prefecture = Catalog['prefectures'][number];

const STALE_TIME_MS = 60 * 60 * 1000;

export function useCatalog(): UseQueryResult<Catalog> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['catalog'],
    queryFn: ({ signal }) => api.get('/catalog', { signal }),
    staleTime: STALE_TIME_MS,
    meta: { persist: true },
  });
}

type CatalogNames = {
  getTagName: (tagId: string) => string;
  getPrefectureName: (prefectureId: string) => string;
};

/** Names in the current language. A name is empty until the catalog has loaded. */
export function useCatalogNames(): CatalogNames {
  const { data: catalog } = useCatalog();
  const language = useLanguage();
  return useMemo(
    () => ({
      getTagName: tagId =>
        catalog?.tags.find(({ id }) => id === tagId)?.name[language] ?? '',
      getPrefectureName: prefectureId =>
        catalog?.prefectures.find(({ id }) => id === prefectureId)?.name[
          language
        ] ?? '',
    }),
    [catalog, language],
  );
}

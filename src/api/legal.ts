import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import { useLanguage } from '../i18n';
import type { Schemas } from './types';

export type LegalDocumentName = 'terms' | 'privacy';
export type LegalDocument = Schemas['LegalDocument'];

export function useLegalDocument(
  document: LegalDocumentName,
): UseQueryResult<LegalDocument> {
  const api = useApiClient();
  const language = useLanguage();
  return useQuery({
    queryKey: ['legalDocument', document, language],
    queryFn: ({ signal }) =>
      api.get('/legal-documents/{document}', {
        path: { document },
        query: { language },
        signal,
      }),
    meta: { persist: true },
  });
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { SearchFilters } from '../../api/search';
import { useAccountStorage } from '../../context/AccountScope';

const STORAGE_KEY = 'searchFilters';
const QUERY_KEY = [STORAGE_KEY];

/** The member's filters, remembered on the device. They are undefined until storage has been read. */
export function useStoredFilters(): [
  SearchFilters | undefined,
  (filters: SearchFilters) => void,
] {
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  const { data: filters } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () =>
      storage
        .getItem(STORAGE_KEY)
        .then((json): SearchFilters => ({ ...JSON.parse(json ?? '{}') }))
        // An unreadable entry must not keep the member from searching.
        .catch((): SearchFilters => ({})),
    staleTime: Infinity,
  });

  function saveFilters(newFilters: SearchFilters): void {
    queryClient.setQueryData(QUERY_KEY, newFilters);
    // After a failed write the filters still apply until the app ends.
    storage
      .setItem(STORAGE_KEY, JSON.stringify(newFilters))
      .catch(() => undefined);
  }

  return [filters, saveFilters];
}

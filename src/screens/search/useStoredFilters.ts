import { useEffect, useState } from 'react';
import type { SearchFilters } from '../../api/search';
import { useAccountStorage } from '../../context/AccountScope';

const STORAGE_KEY = 'searchFilters';

/** The member's filters, remembered on the device. They are undefined until storage has been read. */
export function useStoredFilters(): [
  SearchFilters | undefined,
  (filters: SearchFilters) => void,
] {
  const storage = useAccountStorage();
  const [filters, setFilters] = useState<SearchFilters>();

  useEffect(() => {
    storage
      .getItem(STORAGE_KEY)
      .then(json => setFilters(JSON.parse(json ?? '{}')))
      // An unreadable entry must not keep the member from searching.
      .catch(() => setFilters({}));
  }, [storage]);

  function saveFilters(newFilters: SearchFilters): void {
    setFilters(newFilters);
    storage.setItem(STORAGE_KEY, JSON.stringify(newFilters));
  }

  return [filters, saveFilters];
}

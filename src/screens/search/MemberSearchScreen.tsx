import { type ReactElement, useState } from 'react';
import type { SearchFilters } from '../../api/search';
import NotificationBell from '../../components/NotificationBell';
import PointsPill from '../../components/PointsPill';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Wordmark from '../../components/Wordmark';
import FilterBar from './FilterBar';
import FilterSheet from './FilterSheet';
import SearchResults from './SearchResults';
import { useStoredFilters } from './useStoredFilters';

export default function MemberSearchScreen(): ReactElement {
  const [filters, saveFilters] = useStoredFilters();
  const [draftFilters, setDraftFilters] = useState<SearchFilters>({});
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    setDraftFilters(filters ?? {});
    setIsSheetVisible(true);
  }

  function applyDraft(): void {
    saveFilters(draftFilters);
    setIsSheetVisible(false);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          leading="none"
          trailing={
            <>
              <PointsPill />
              <NotificationBell />
            </>
          }
        >
          <Wordmark />
        </ScreenHeader>
      }
    >
      {filters && (
        <>
          <FilterBar
            filters={filters}
            onChange={saveFilters}
            onOpenSheet={openSheet}
          />
          <SearchResults
            filters={filters}
            onChange={saveFilters}
            onOpenSheet={openSheet}
          />
        </>
      )}
      <FilterSheet
        isVisible={isSheetVisible}
        filters={draftFilters}
        onChange={setDraftFilters}
        onApply={applyDraft}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

import { type ReactElement, useEffect, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import type { PagedQuery } from '../api/usePagedQuery';
import PagedListFooter from '../components/PagedListFooter';
import { useToast } from '../components/ToastProvider';
import { useTheme } from '../theme';

type PagedListProps = {
  refreshControl: ReactElement<RefreshControlProps>;
  onEndReached: () => void;
  onEndReachedThreshold: number;
  ListFooterComponent: ReactElement;
};

/** Gives a list pull to refresh, the next page near its end, and that page's spinner or Retry. */
export function usePagedListProps(query: PagedQuery): PagedListProps {
  const { colors } = useTheme();
  const { showErrorToast } = useToast();
  // `query.isRefetching` would also show the spinner for background refetches.
  const [isRefreshing, setIsRefreshing] = useState(false);
  // A list reports its end once, so the request must outlast a running refetch or a failure.
  const [requestedPageCount, setRequestedPageCount] = useState<number>();
  const { loadedPageCount, fetchNextPage } = query;
  const isNextPageRequested = requestedPageCount === loadedPageCount + 1;
  if (requestedPageCount !== undefined && !isNextPageRequested) {
    setRequestedPageCount(undefined);
  }
  const shouldFetchNextPage =
    isNextPageRequested &&
    query.hasNextPage &&
    !query.isFetching &&
    !query.isFetchNextPageError &&
    !isRefreshing;

  useEffect(() => {
    if (shouldFetchNextPage) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [shouldFetchNextPage, requestedPageCount, fetchNextPage]);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetchFirstPage().catch(showErrorToast);
    setIsRefreshing(false);
  }

  return {
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshList}
        tintColor={colors.primaryText}
        colors={[colors.primary]}
      />
    ),
    onEndReached: () => setRequestedPageCount(loadedPageCount + 1),
    onEndReachedThreshold: 1.5,
    ListFooterComponent: <PagedListFooter query={query} />,
  };
}

import {
  CancelledError,
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';

type CursorPage = { next_cursor: string | null };

type PagedQueryOptions<Page, Data> = Omit<
  UseInfiniteQueryOptions<Page, Error, Data, QueryKey, string>,
  'initialPageParam' | 'getNextPageParam'
>;

export type PagedQuery<Data = unknown> = UseInfiniteQueryResult<Data> & {
  loadedPageCount: number;
  /** Replaces the loaded pages with a new first page. On failure, rejects and keeps them. */
  refetchFirstPage: () => Promise<void>;
};

/** Loads a list by `next_cursor`. The `pageParam` of the first page is empty. */
export function usePagedQuery<Page extends CursorPage, Data>(
  options: PagedQueryOptions<Page, Data>,
): PagedQuery<Data> {
  const queryClient = useQueryClient();
  const queryOptions = {
    ...options,
    initialPageParam: '',
    getNextPageParam: (page: Page) => page.next_cursor,
  };
  const query = useInfiniteQuery(queryOptions);
  const loadedPageCount =
    queryClient.getQueryData<InfiniteData<Page>>(options.queryKey)?.pages
      .length ?? 0;

  async function refetchFirstPage(): Promise<void> {
    // `infiniteQuery` would return a running fetch, such as the next page's.
    await queryClient.cancelQueries({
      queryKey: options.queryKey,
      exact: true,
    });
    try {
      await queryClient.infiniteQuery({
        ...queryOptions,
        pages: 1,
        staleTime: 0,
      });
    } catch (error) {
      if (!(error instanceof CancelledError)) {
        throw error;
      }
    }
  }

  // Spreading subscribes to every property. The render that a fetch then causes
  // restores `queryOptions`, so `pages: 1` does not apply to later refetches.
  return { ...query, loadedPageCount, refetchFirstPage };
}

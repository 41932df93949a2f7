import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';

export type Pages<Item> = InfiniteData<
  { items: Item[]; next_cursor: string | null },
  unknown
>;

export function flattenPages<Item>({ pages }: Pages<Item>): Item[] {
  return pages.flatMap(page => page.items);
}

/** Applies `transformItems` to each page of every cached list under `queryKey`. */
export function transformCachedPages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  transformItems: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<Pages<Item>>(
    { queryKey },
    current =>
      current && {
        ...current,
        pages: current.pages.map((page, pageIndex) => ({
          ...page,
          items: transformItems(page.items, pageIndex),
        })),
      },
  );
}

export function removeCachedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  shouldRemove: (item: Item) => boolean,
): void {
  transformCachedPages<Item>(queryClient, queryKey, items =>
    items.filter(item => !shouldRemove(item)),
  );
}

import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

/** The options for a list that the API pages by cursor. The first page has `cursor` null. */
export function createPaginatedQuery<Page extends {next_cursor: string | null}>(
  queryKey: QueryKey,
  getPage: (cursor: string | null) => Promise<Page>,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({pageParam}: {pageParam: string | null}) => getPage(pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.next_cursor,
  });
}

export function flattenPages<Item>(
  data: InfiniteData<{items: Item[]}> | undefined,
): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

/** The props that make a VirtualList load the next page. */
export function getPaginationProps(query: UseInfiniteQueryResult<unknown>) {
  return {
    isLoadingMore: query.isFetchingNextPage,
    onEndReached: () => {
      if (query.hasNextPage) {
        // Cancelling a refetch would leave the loaded pages out of date.
        void query.fetchNextPage({cancelRefetch: false});
      }
    },
  };
}

import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

/** A list that is read a page at a time. `items` is undefined until the first page is in. */
export interface Pages<Item> {
  items: Item[] | undefined;
  failure: Error | null;
  loadMore(): void;
  retry(): void;
}

/** Pages of `pageSize`, each read from after the last item of the one before. */
export function usePages<Item>(
  queryKey: QueryKey,
  pageSize: number,
  read: (after: Item | undefined, signal: AbortSignal) => Promise<Item[]>,
): Pages<Item> {
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => read(pageParam as Item | undefined, signal),
    initialPageParam: undefined as Item | undefined,
    getNextPageParam: (page) => page[pageSize - 1],
    placeholderData: keepPreviousData,
  });
  return {
    items: useMemo(() => data?.pages.flat(), [data]),
    failure: error,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    retry: () => void refetch(),
  };
}

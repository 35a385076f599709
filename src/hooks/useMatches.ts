import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { countMatches } from '../db/search/countMatches';
import { findNotes, type SearchCursor } from '../db/search/findNotes';
import { hasSearchWords } from '../search/query';
import type { SearchHit, SearchRequest } from '../search/request';
import { activeFilters, findMissedMatches, type MissedMatches } from '../services/missedMatches';
import { useNotebook } from '../store/notebook';
import { cacheKeys } from './cacheKeys';
import type { Pages } from './usePages';

/** The last answer stays on screen until the next is in, and is then forgotten. */
const LATEST_ONLY = { placeholderData: keepPreviousData, gcTime: 0, structuralSharing: false };

interface Matches extends Pages<SearchHit> {
  /** The request that `items` answers, which for a moment is the one before the latest. */
  answered: SearchRequest | undefined;
  /** Whether `items` ends with the last match. */
  isComplete: boolean;
}

export function isSearchable(request: SearchRequest): boolean {
  return hasSearchWords(request.text) || activeFilters(request).length > 0;
}

export function useMatches(request: SearchRequest): Matches {
  const { finder } = useNotebook();
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    ...LATEST_ONLY,
    queryKey: cacheKeys.matches(request),
    queryFn: async ({ pageParam, signal }) => ({
      request,
      ...(await finder.ask((sql) => findNotes(sql, request, pageParam), signal)),
    }),
    initialPageParam: undefined as SearchCursor | undefined,
    getNextPageParam: ({ next }) => next,
  });
  return {
    items: useMemo(() => data?.pages.flatMap(({ hits }) => hits), [data]),
    answered: data?.pages[0]?.request,
    isComplete: !data?.pages.at(-1)?.next,
    failure: error,
    // A new function would render the list again at each key, before its answer is in.
    loadMore: useCallback(
      () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
      [hasNextPage, fetchNextPage],
    ),
    retry: () => void refetch(),
  };
}

export function useMatchCount(request: SearchRequest): number | undefined {
  const { finder } = useNotebook();
  return useQuery({
    ...LATEST_ONLY,
    queryKey: cacheKeys.matchCount(request),
    queryFn: ({ signal }) => finder.ask((sql) => countMatches(sql, request), signal),
  }).data;
}

export function useMissedMatches(request: SearchRequest): MissedMatches | undefined {
  const { finder } = useNotebook();
  return useQuery({
    ...LATEST_ONLY,
    queryKey: cacheKeys.missedMatches(request),
    queryFn: ({ signal }) => finder.ask((sql) => findMissedMatches(sql, request), signal),
  }).data;
}

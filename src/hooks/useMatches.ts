import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { Sql } from '../db/driver/contract';
import { countMatches, trashedMatchIds } from '../db/search/countMatches';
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

function useAnswer<Answer>(queryKey: QueryKey, question: (sql: Sql) => Promise<Answer>): Answer | undefined {
  const { finder } = useNotebook();
  return useQuery({ ...LATEST_ONLY, queryKey, queryFn: ({ signal }) => finder.ask(question, signal) }).data;
}

export function useMatchCount(request: SearchRequest): number | undefined {
  return useAnswer(cacheKeys.matchCount(request), (sql) => countMatches(sql, request));
}

export function useTrashedMatchCount(request: SearchRequest): number | undefined {
  return useAnswer(cacheKeys.trashedMatches(request), (sql) => trashedMatchIds(sql, request))?.length;
}

export function useMissedMatches(request: SearchRequest): MissedMatches | undefined {
  return useAnswer(cacheKeys.missedMatches(request), (sql) => findMissedMatches(sql, request));
}

import { omit } from 'es-toolkit/object';
import type { Sql } from '../db/driver/contract';
import { countMatches } from '../db/search/countMatches';
import type { SearchFilters, SearchRequest } from '../search/request';

const FILTER_FIELDS = {
  folder: ['folderId'],
  category: ['categoryId'],
  media: ['hasMedia'],
  dates: ['from', 'to'],
} as const satisfies Record<string, (keyof SearchFilters)[]>;

export type FilterName = keyof typeof FILTER_FIELDS;

/** The matches that a search without results would have without its filters. */
export interface MissedMatches {
  filteredOut: number;
  /** The one filter that hides them, or null when it takes several. */
  culprit: FilterName | null;
}

export function activeFilters(filters: SearchFilters): FilterName[] {
  const names = Object.keys(FILTER_FIELDS) as FilterName[];
  return names.filter((name) => FILTER_FIELDS[name].some((field) => filters[field] !== undefined));
}

export function withoutFilter(filters: SearchFilters, name: FilterName): SearchFilters {
  return omit(filters, FILTER_FIELDS[name]);
}

export async function findMissedMatches(sql: Sql, request: SearchRequest): Promise<MissedMatches> {
  const { text } = request;
  const filters = activeFilters(request);
  for (const culprit of filters) {
    const filteredOut = await countMatches(sql, { ...withoutFilter(request, culprit), text });
    if (filteredOut > 0) return { filteredOut, culprit };
  }
  return { filteredOut: filters.length > 1 ? await countMatches(sql, { text }) : 0, culprit: null };
}

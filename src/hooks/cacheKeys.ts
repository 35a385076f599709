import type { QueryKey } from '@tanstack/react-query';
import type { SearchRequest } from '../search/request';

export const cacheKeys = {
  settings: ['settings'],
  folders: ['folders'],
  categories: ['categories'],
  home: (folderId?: string | null): QueryKey => ['home', { folderId }],
  filing: (noteId: string): QueryKey => ['filing', noteId],
  trash: (matching?: SearchRequest): QueryKey => ['trash', { matching }],
  search: ['search'],
  matches: (request: SearchRequest): QueryKey => ['search', 'matches', request],
  matchCount: (request: SearchRequest): QueryKey => ['search', 'count', request],
  missedMatches: (request: SearchRequest): QueryKey => ['search', 'missed', request],
};

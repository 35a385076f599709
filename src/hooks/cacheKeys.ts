import type { QueryKey } from '@tanstack/react-query';
import type { SearchRequest } from '../search/request';

export const cacheKeys = {
  settings: ['settings'],
  folders: ['folders'],
  categories: ['categories'],
  home: (folderId?: string | null): QueryKey => ['home', { folderId }],
  filing: (noteId: string): QueryKey => ['filing', noteId],
  trash: (matching?: SearchRequest): QueryKey => ['trash', { matching }],
  attachment: (id: string): QueryKey => ['attachment', id],
  lastBackup: ['lastBackup'],
  voices: ['voices'],
  schedule: ['schedule'],
  reminder: (ownerId: string): QueryKey => ['reminder', ownerId],
  month: (month: string): QueryKey => ['month', month],
  agenda: (day: string, part: string): QueryKey => ['agenda', day, part],
  todoLists: ['todoLists'],
  todoList: (id: string): QueryKey => ['todoList', id],
  goals: ['goals'],
  goalEntries: (goalId: string): QueryKey => ['goalEntries', goalId],
  search: ['search'],
  matches: (request: SearchRequest): QueryKey => ['search', 'matches', request],
  matchCount: (request: SearchRequest): QueryKey => ['search', 'count', request],
  trashedMatches: (request: SearchRequest): QueryKey => ['search', 'trashed', request],
  missedMatches: (request: SearchRequest): QueryKey => ['search', 'missed', request],
};

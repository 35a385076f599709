import { listNotes, NOTES_PER_PAGE } from '../db/noteReads';
import type { NoteSummary } from '../model/noteSummary';
import { useNotebook } from '../store/notebook';
import { cacheKeys } from './cacheKeys';
import { usePages, type Pages } from './usePages';

export function useHomeNotes(folderId?: string | null): Pages<NoteSummary> {
  const { db } = useNotebook();
  return usePages(cacheKeys.home(folderId), NOTES_PER_PAGE, (after) => listNotes(db, folderId, after));
}

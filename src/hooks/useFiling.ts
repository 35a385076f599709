import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { Database } from '../db/driver/contract';
import { moveNote, pinNote, tagNote, trashNote, untrashNote } from '../db/noteFiling';
import { readFiling, type NoteFiling } from '../db/noteReads';
import { i18n } from '../i18n';
import { useNotebook } from '../store/notebook';
import { showFailure, showNotice } from '../store/notices';
import { cacheKeys } from './cacheKeys';
import { useWrite, type Write } from './useWrite';

export function useFiling(id: string): NoteFiling | null | undefined {
  const { db } = useNotebook();
  return useQuery({ queryKey: cacheKeys.filing(id), queryFn: async () => (await readFiling(db, id)) ?? null })
    .data;
}

export function usePinning(): Write<{ id: string; pinned: boolean }> {
  return useWrite((db, { id, pinned }) => pinNote(db, id, pinned));
}

export function useMoving(): Write<{ id: string; folderId: string | null }> {
  return useWrite((db, { id, folderId }) => moveNote(db, id, folderId));
}

export function useTagging(): Write<{ id: string; categoryId: string; isTagged: boolean }> {
  return useWrite((db, { id, categoryId, isTagged }) => tagNote(db, id, categoryId, isTagged));
}

export function offerUntrash(db: Database, cache: QueryClient, id: string): void {
  showNotice(i18n.t('note.trashed'), {
    label: i18n.t('common.undo'),
    onPress: () => void untrashNote(db, id).then(() => cache.invalidateQueries(), showFailure),
  });
}

export function useTrashing(): Write<string> {
  const cache = useQueryClient();
  return useWrite(async (db, id) => {
    await trashNote(db, id, Date.now());
    offerUntrash(db, cache, id);
  });
}

import { useQueryClient } from '@tanstack/react-query';
import type { Database } from '../db/driver/contract';
import { i18n } from '../i18n';
import { showFailure, showNotice } from '../store/notices';
import { useWrite, type Write } from './useWrite';

/** A delete that acts at once and offers Undo. `remove` resolves to what takes it back. */
export function useUndoable(
  notice: string,
  remove: (db: Database, id: string) => Promise<() => Promise<void>>,
): Write<string> {
  const cache = useQueryClient();
  return useWrite(async (db, id) => {
    const undo = await remove(db, id);
    showNotice(notice, {
      label: i18n.t('common.undo'),
      onPress: () => void undo().then(() => cache.invalidateQueries(), showFailure),
    });
  });
}

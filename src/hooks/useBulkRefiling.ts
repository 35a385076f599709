import { useQueryClient } from '@tanstack/react-query';
import type { Database } from '../db/driver/contract';
import { useNotebook } from '../store/notebook';
import { useWrite, type Write } from './useWrite';

/** A write that refiles any number of notes. It shows at once, and the search index then catches up. */
export function useBulkRefiling(refile: (db: Database, id: string) => Promise<void>): Write<string> {
  const { finder } = useNotebook();
  const cache = useQueryClient();
  return useWrite(async (db, id) => {
    await refile(db, id);
    await cache.invalidateQueries();
    await finder.mend();
  });
}

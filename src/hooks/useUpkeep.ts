import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { purgeExpired } from '../services/purge';
import { useNotebook } from '../store/notebook';
import { showFailure } from '../store/notices';
import { cacheKeys } from './cacheKeys';

/** The work of each start that Home does not wait for. */
export function useUpkeep(): void {
  const { db, finder } = useNotebook();
  const cache = useQueryClient();
  useEffect(() => {
    purgeExpired(db, Date.now()).catch(showFailure);
    finder.mend().then(() => cache.invalidateQueries({ queryKey: cacheKeys.search }), showFailure);
  }, [db, finder, cache]);
}

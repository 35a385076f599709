import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { clearWorkspace } from '../services/backup/workspace';
import { sweepStrayFiles } from '../services/media/files';
import { finishPlacing, interruptedPick } from '../services/media/interruptions';
import { finishCompressing } from '../services/media/videos';
import { purgeExpired } from '../services/purge';
import { useNotebook } from '../store/notebook';
import { showFailure } from '../store/notices';
import { cacheKeys } from './cacheKeys';
import { usePictureAdding } from './useMediaAdding';

/** The work of each start that Home does not wait for. */
export function useUpkeep(): void {
  const { db, editor, finder } = useNotebook();
  const cache = useQueryClient();
  const addPictures = usePictureAdding();
  useEffect(() => {
    purgeExpired(db, Date.now())
      .then(() => finishPlacing({ db, editor }))
      .then((isAllSaved) => (isAllSaved ? sweepStrayFiles(db) : undefined))
      .catch(showFailure);
    clearWorkspace().catch(showFailure);
    finishCompressing(db).catch(showFailure);
    interruptedPick().then((pictures) => pictures && addPictures(pictures), showFailure);
    finder.mend().then(() => cache.invalidateQueries({ queryKey: cacheKeys.search }), showFailure);
  }, [db, editor, finder, cache, addPictures]);
}

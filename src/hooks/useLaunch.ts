import { useMutation, useQueryClient, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { takeLeftBehind } from '../device/lifecycle';
import { storeLastWords } from '../services/editor/lastWords';
import { EditorSession } from '../services/editor/session';
import { NoteFinder } from '../services/noteFinder';
import { openDatabase } from '../services/openDatabase';
import type { Notebook } from '../store/notebook';
import { showFailure } from '../store/notices';
import { cacheKeys } from './cacheKeys';
import { offerUntrash } from './useFiling';

async function openNotebook(cache: QueryClient): Promise<Notebook> {
  const { db, settings, firstNotes } = await openDatabase();
  cache.setQueryData(cacheKeys.settings, settings);
  cache.setQueryData(cacheKeys.home(), { pages: [firstNotes], pageParams: [undefined] });
  await takeLeftBehind((words) => storeLastWords(db, words).then(() => cache.invalidateQueries())).catch(
    showFailure,
  );
  const editor = new EditorSession(db, (id, fate) => {
    void cache.invalidateQueries();
    if (fate === 'trashed') offerUntrash(db, cache, id);
  });
  return { db, editor, finder: new NoteFinder(db) };
}

/** Opens the notebook at mount. `mutate` tries again. */
export function useLaunch(): UseMutationResult<Notebook, Error, void> {
  const cache = useQueryClient();
  const launch = useMutation({ mutationFn: () => openNotebook(cache) });
  const { mutate } = launch;
  useEffect(() => mutate(), [mutate]);
  return launch;
}

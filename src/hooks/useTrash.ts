import type { Database } from '../db/driver/contract';
import { untrashNote } from '../db/noteFiling';
import { trashedMatchIds } from '../db/search/countMatches';
import {
  listTrash,
  TRASH_PER_PAGE,
  trashKeys,
  untrashTodoList,
  type TrashedItem,
  type TrashKey,
} from '../db/trashTable';
import { i18n } from '../i18n';
import type { SearchRequest } from '../search/request';
import { destroyAllTrash, destroyItem } from '../services/purge';
import { useNotebook } from '../store/notebook';
import { hideNotice, showNotice } from '../store/notices';
import { askUser } from '../store/questions';
import { cacheKeys } from './cacheKeys';
import { usePages, type Pages } from './usePages';
import { useWrite, type Write } from './useWrite';

/** All of Trash, or only the notes in it that a search matches. */
export function useTrash(matching?: SearchRequest): Pages<TrashedItem> {
  const { db, finder } = useNotebook();
  return usePages(cacheKeys.trash(matching), TRASH_PER_PAGE, async (after, signal) =>
    listTrash(db, after, matching && (await finder.ask((sql) => trashedMatchIds(sql, matching), signal))),
  );
}

export function useUntrashing(): Write<TrashKey> {
  return useWrite(async (db, { kind, id }) => {
    await (kind === 'note' ? untrashNote(db, id) : untrashTodoList(db, id, Date.now()));
    showNotice(i18n.t('trash.restored'));
  });
}

/** Destroys one item, or without one all of Trash, once the user has agreed. */
async function destroyIfAgreed(db: Database, item: TrashKey | undefined): Promise<void> {
  const isAgreed = await askUser({
    title: i18n.t('trash.destroyQuestion', { count: item ? 1 : (await trashKeys(db)).length }),
    hint: i18n.t('trash.destroyHint'),
    action: i18n.t(item ? 'trash.deleteForever' : 'trash.emptyTrash'),
  });
  if (!isAgreed) return;
  // An Undo still on offer could no longer keep its word.
  hideNotice();
  await (item ? destroyItem(db, item) : destroyAllTrash(db));
}

export function useDestroying(): Write<TrashKey | undefined> {
  return useWrite(destroyIfAgreed);
}

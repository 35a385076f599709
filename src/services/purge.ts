import { eraseRemovedAttachments, mediaPathsOfNotes } from '../db/attachmentTable';
import type { Database, Sql } from '../db/driver/contract';
import { eraseNotes } from '../db/noteFiling';
import { readSettings } from '../db/settingsTable';
import { eraseTodoLists, trashKeys, type TrashKey } from '../db/trashTable';
import type { Instant } from '../model/entities';
import { purgeCutoff } from '../model/trash';
import { removeUnusedFiles } from './media/files';

/** Chooses inside the transaction, so that an item restored a moment earlier is safe. Files go after their rows. */
async function destroy(db: Database, choose: (tx: Sql) => Promise<TrashKey[]>): Promise<void> {
  const paths = await db.transaction(async (tx) => {
    const keys = await choose(tx);
    if (keys.length === 0) return [];
    const idsOf = (wanted: TrashKey['kind']): string[] =>
      keys.filter(({ kind }) => kind === wanted).map(({ id }) => id);
    const named = await mediaPathsOfNotes(tx, idsOf('note'));
    await eraseNotes(tx, idsOf('note'));
    await eraseTodoLists(tx, idsOf('todoList'));
    return named;
  });
  await removeUnusedFiles(db, paths);
}

export function destroyItem(db: Database, { kind, id }: TrashKey): Promise<void> {
  return destroy(db, async (tx) => (await trashKeys(tx)).filter((key) => key.kind === kind && key.id === id));
}

export function destroyAllTrash(db: Database): Promise<void> {
  return destroy(db, trashKeys);
}

/** Destroys what has been in Trash, or out of its note, for longer than the settings allow. */
export async function purgeExpired(db: Database, now: Instant): Promise<void> {
  const cutoff = async (tx: Sql): Promise<Instant> => purgeCutoff((await readSettings(tx)).trashDays, now);
  await destroy(db, async (tx) => trashKeys(tx, await cutoff(tx)));
  const paths = await db.transaction(async (tx) => eraseRemovedAttachments(tx, await cutoff(tx)));
  await removeUnusedFiles(db, paths);
}

import type { Database, Sql } from '../db/driver/contract';
import { eraseNotes } from '../db/noteFiling';
import { readSettings } from '../db/settingsTable';
import { eraseTodoLists, trashKeys, type TrashKey } from '../db/trashTable';
import type { Instant } from '../model/entities';
import { purgeCutoff } from '../model/trash';

/** Chooses inside the transaction, so that an item restored a moment earlier is safe. */
function destroy(db: Database, choose: (tx: Sql) => Promise<TrashKey[]>): Promise<void> {
  return db.transaction(async (tx) => {
    const keys = await choose(tx);
    if (keys.length === 0) return;
    const idsOf = (wanted: TrashKey['kind']): string[] =>
      keys.filter(({ kind }) => kind === wanted).map(({ id }) => id);
    await eraseNotes(tx, idsOf('note'));
    await eraseTodoLists(tx, idsOf('todoList'));
  });
}

export function destroyItem(db: Database, { kind, id }: TrashKey): Promise<void> {
  return destroy(db, async (tx) => (await trashKeys(tx)).filter((key) => key.kind === kind && key.id === id));
}

export function destroyAllTrash(db: Database): Promise<void> {
  return destroy(db, trashKeys);
}

/** Destroys what has been in Trash for longer than the settings allow. */
export function purgeExpired(db: Database, now: Instant): Promise<void> {
  return destroy(db, async (tx) => trashKeys(tx, purgeCutoff((await readSettings(tx)).trashDays, now)));
}

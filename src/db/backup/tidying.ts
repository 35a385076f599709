import { partition } from 'es-toolkit/array';
import { nameKey } from '../../model/names';
import type { Sql } from '../driver/contract';
import { indexLater } from '../search/upkeep';

/** Empties these tables. What belongs to their rows goes with them. */
export function eraseLists(tx: Sql, lists: string[]): Promise<void> {
  return tx.exec(lists.map((list) => `DELETE FROM ${list}`).join(';'));
}

const REFILE = {
  folders: 'UPDATE notes SET folderId = ? WHERE folderId = ?',
  categories: 'UPDATE OR IGNORE noteCategories SET categoryId = ? WHERE categoryId = ?',
};

/**
 * Makes one of the folders, or categories, that share a name, and returns the id that stands for each one removed.
 * Only a row in `takenIds`, which came from the backup, gives way: merging again then ends the same.
 */
export async function uniteNamesakes(
  tx: Sql,
  list: keyof typeof REFILE,
  takenIds: Set<string>,
): Promise<Map<string, string>> {
  const rows = await tx.all<{ id: string; name: string }>(`SELECT id, name FROM ${list} ORDER BY rowid`);
  const [taken, own] = partition(rows, ({ id }) => takenIds.has(id));
  const holders = new Map(own.map(({ id, name }) => [nameKey(name), id]));
  const heirs = new Map<string, string>();
  for (const { id, name } of taken) {
    const holder = holders.get(nameKey(name)) ?? id;
    holders.set(nameKey(name), holder);
    if (holder === id) continue;
    await indexLater(tx, list, id);
    await tx.run(REFILE[list], [holder, id]);
    await tx.run(`DELETE FROM ${list} WHERE id = ?`, [id]);
    heirs.set(id, holder);
  }
  return heirs;
}

/** A note or to-do has one reminder. Where a merge brought a second, only the one set last still rings. */
export function cancelOlderReminders(tx: Sql): Promise<void> {
  return tx.exec(`
    UPDATE reminders SET state = 'cancelled' WHERE state = 'scheduled' AND EXISTS (
      SELECT 1 FROM reminders AS rival
      WHERE (rival.noteId = reminders.noteId OR rival.todoItemId = reminders.todoItemId)
        AND rival.state = 'scheduled' AND (rival.updatedAt, -rival.rowid) > (reminders.updatedAt, -reminders.rowid))`);
}

/** SQLite's log keeps the size of its largest transaction until the database is closed, which a phone never does. */
export const emptyLog = (sql: Sql): Promise<void> => sql.exec('PRAGMA main.wal_checkpoint(TRUNCATE)');

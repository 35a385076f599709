import type { Folder, Instant } from '../model/entities';
import { LIMITS } from '../model/limits';
import { uniqueName } from '../model/names';
import type { Database, Sql } from './driver/contract';
import { indexLater } from './search/upkeep';

export function listFolders(sql: Sql): Promise<Folder[]> {
  return sql.all('SELECT * FROM folders ORDER BY sortIndex, createdAt');
}

/** Creates a folder at the end of the list, or renames and recolours the one with that id. */
export function writeFolder(
  db: Database,
  folder: Pick<Folder, 'id' | 'name' | 'color'>,
  now: Instant,
): Promise<void> {
  return db.transaction(async (tx) => {
    const others = (await listFolders(tx)).filter(({ id }) => id !== folder.id);
    await tx.run(
      `INSERT INTO folders (id, name, color, sortIndex, createdAt, updatedAt)
       VALUES (?, ?, ?, (SELECT coalesce(max(sortIndex) + 1, 0) FROM folders), ?, ?)
       ON CONFLICT (id) DO UPDATE SET name = excluded.name, color = excluded.color, updatedAt = excluded.updatedAt`,
      [folder.id, uniqueName(folder.name, LIMITS.folderNameCharacters, others), folder.color, now, now],
    );
  });
}

/** Its notes become Unfiled, as does the default folder if it was this one. Search catches up in `mendIndex`. */
export function removeFolder(db: Database, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    await indexLater(tx, 'folders', id);
    await tx.run('DELETE FROM folders WHERE id = ?', [id]);
    await tx.run("DELETE FROM settings WHERE name = 'defaultFolderId' AND json = ?", [JSON.stringify(id)]);
  });
}

import type { Instant } from '../model/entities';
import type { Database, Sql, SqlValue } from './driver/contract';
import { indexNote, unindexNotes } from './search/upkeep';

// Filing a note never changes its `updatedAt`. A folder or category that no longer exists is left off.

function refile(db: Database, id: string, statement: string, params: SqlValue[]): Promise<void> {
  return db.transaction(async (tx) => {
    if ((await tx.run(statement, params)) > 0) await indexNote(tx, id);
  });
}

export async function pinNote(db: Database, id: string, pinned: boolean): Promise<void> {
  await db.run('UPDATE notes SET pinned = ? WHERE id = ?', [Number(pinned), id]);
}

export function moveNote(db: Database, id: string, folderId: string | null): Promise<void> {
  const statement = 'UPDATE notes SET folderId = (SELECT id FROM folders WHERE id = ?) WHERE id = ?';
  return refile(db, id, statement, [folderId, id]);
}

export function tagNote(db: Database, id: string, categoryId: string, isTagged: boolean): Promise<void> {
  const statement = isTagged
    ? `INSERT OR IGNORE INTO noteCategories (noteId, categoryId)
       SELECT notes.id, categories.id FROM notes, categories WHERE notes.id = ? AND categories.id = ?`
    : 'DELETE FROM noteCategories WHERE noteId = ? AND categoryId = ?';
  return refile(db, id, statement, [id, categoryId]);
}

export function trashNote(db: Database, id: string, now: Instant): Promise<void> {
  return refile(db, id, 'UPDATE notes SET deletedAt = ? WHERE id = ?', [now, id]);
}

export function untrashNote(db: Database, id: string): Promise<void> {
  return refile(db, id, 'UPDATE notes SET deletedAt = NULL WHERE id = ?', [id]);
}

/**
 * Deletes notes for good, with every row that belongs to them. Their media files are the caller's to remove.
 * If the index is damaged, the caller's transaction is rolled back and run a second time.
 */
export async function eraseNotes(tx: Sql, ids: string[]): Promise<void> {
  await unindexNotes(tx, ids);
  await tx.run('DELETE FROM notes WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
}

import type { Instant } from '../model/entities';
import type { Database } from './driver/contract';

// Filing a note never changes its `updatedAt`.

export async function pinNote(db: Database, id: string, pinned: boolean): Promise<void> {
  await db.run('UPDATE notes SET pinned = ? WHERE id = ?', [Number(pinned), id]);
}

export async function moveNote(db: Database, id: string, folderId: string | null): Promise<void> {
  await db.run('UPDATE notes SET folderId = ? WHERE id = ?', [folderId, id]);
}

export async function tagNote(db: Database, id: string, categoryId: string, isTagged: boolean): Promise<void> {
  await db.run(
    isTagged
      ? 'INSERT OR IGNORE INTO noteCategories (noteId, categoryId) VALUES (?, ?)'
      : 'DELETE FROM noteCategories WHERE noteId = ? AND categoryId = ?',
    [id, categoryId],
  );
}

export async function trashNote(db: Database, id: string, now: Instant): Promise<void> {
  await db.run('UPDATE notes SET deletedAt = ? WHERE id = ?', [now, id]);
}

export async function untrashNote(db: Database, id: string): Promise<void> {
  await db.run('UPDATE notes SET deletedAt = NULL WHERE id = ?', [id]);
}

import type { Sql } from '../driver/contract';
import { Setback } from '../driver/queue';
import { removeEntries, writeEntries } from './entries';
import { readScans } from './scans';
import { IS_INDEX_USABLE } from './tables';

/** Whether rebuilding the index may cure an error. */
export function isIndexDamage(error: unknown): boolean {
  return /malformed|corrupt|no such (table|column)|vtable|fts5/i.test(String(error));
}

export async function isIndexUsable(sql: Sql): Promise<boolean> {
  return (await sql.all(`SELECT 1 WHERE ${IS_INDEX_USABLE}`)).length > 0;
}

/** Until the index is rebuilt, writes leave it alone and searches refuse it. */
export async function giveUpIndex(sql: Sql): Promise<void> {
  await sql.run('UPDATE indexFormat SET version = 0');
}

/**
 * Changes the index as part of a transaction. If that fails, the whole transaction runs again without the index,
 * so damage never costs a write. Undoing only `change` would not do: SQLite refuses to commit a transaction that
 * has met a damaged page.
 */
async function changeIndex(tx: Sql, change: () => Promise<unknown>): Promise<void> {
  if (!(await isIndexUsable(tx))) return;
  try {
    await change();
    // FTS5 holds its writes back until a savepoint or the commit, and they too can meet damage.
    await tx.exec('SAVEPOINT flush; RELEASE flush');
  } catch (error) {
    throw new Setback(error, giveUpIndex);
  }
}

/**
 * Call it in the transaction that changes a note's text, media, folder, categories, day or place in the trash.
 * Given the text that the note had before, it scans only the passages that differ.
 */
export function indexNote(tx: Sql, id: string, textBefore?: string): Promise<void> {
  return changeIndex(tx, async () =>
    writeEntries(tx, [id], textBefore ? await readScans(tx, id, textBefore) : undefined),
  );
}

export function unindexNotes(tx: Sql, ids: string[]): Promise<void> {
  return changeIndex(tx, () => removeEntries(tx, ids));
}

const NOTES_IN = {
  folders: 'SELECT id FROM notes WHERE folderId = ?',
  categories: 'SELECT noteId FROM noteCategories WHERE categoryId = ?',
};

/** Leaves the notes of a folder or category waiting for `mendIndex`, since they may be too many for one transaction. */
export function indexLater(tx: Sql, list: keyof typeof NOTES_IN, id: string): Promise<void> {
  return changeIndex(tx, () =>
    tx.run(`UPDATE searchEntries SET size = NULL WHERE noteId IN (${NOTES_IN[list]})`, [id]),
  );
}

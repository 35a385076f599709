import type { Instant } from '../../model/entities';
import type { Database, Sql } from '../driver/contract';
import { removeEntries } from './entries';
import { mergeSegments } from './merging';
import { CREATE_INDEX, INDEX_TABLES, INDEX_VERSION } from './tables';
import { giveUpIndex, isIndexDamage, isIndexUsable } from './upkeep';
import { enlistNotes, indexAllWaiting, indexBatch } from './waiting';

export interface IndexProgress {
  done: number;
  total: number;
}

const DROP_INDEX = INDEX_TABLES.map((table) => `DROP TABLE IF EXISTS ${table}`).join(';');
/** Picks the index's rows in `sqlite_schema`, with FTS5's own tables. */
const IS_OF_INDEX = INDEX_TABLES.map((table) => `tbl_name GLOB '${table}*'`).join(' OR ');

/** Makes an empty index in which every note is waiting. */
async function startAfresh(tx: Sql): Promise<void> {
  await tx.exec(`${DROP_INDEX}; ${CREATE_INDEX} UPDATE indexFormat SET version = ${INDEX_VERSION}`);
  await enlistNotes(tx);
}

/** Indexes every note at once, as the last step of an import. */
export async function buildIndex(tx: Sql): Promise<void> {
  await startAfresh(tx);
  await indexAllWaiting(tx);
}

/** Rejects as a search would that met damage, wherever in the index SQLite can find some. */
async function checkIndex(sql: Sql): Promise<void> {
  const faults = await sql.all(
    `SELECT 1 FROM sqlite_schema CROSS JOIN pragma_integrity_check(tbl_name)
     WHERE type = 'table' AND (${IS_OF_INDEX}) AND integrity_check != 'ok' LIMIT 1`,
  );
  if (faults.length > 0) throw new Error('The search index is corrupt');
}

/** The time of the oldest edit that has no slot yet, or has one out of order because the clock went back. */
const OLDEST_MISPLACED = `SELECT min(updatedAt) FROM (
  SELECT notes.updatedAt FROM notes LEFT JOIN searchEntries AS entry ON noteId = id
  WHERE entry.updatedAt IS NOT notes.updatedAt
  UNION ALL
  SELECT updatedAt FROM searchEntries AS entry WHERE (updatedAt, noteId) <
    (SELECT updatedAt, noteId FROM searchEntries WHERE slot < entry.slot ORDER BY slot DESC LIMIT 1))`;

/**
 * Indexes the notes that a merge brought in. Slots follow the order of edits, so each note that was edited after one
 * of them is indexed again. Where that is most of the notebook, starting afresh is quicker.
 */
export async function extendIndex(tx: Sql): Promise<void> {
  if (!(await isIndexUsable(tx))) return buildIndex(tx);
  const [displaced] = await tx.all<{ ids: string; since: Instant | null }>(
    `SELECT json_group_array(id) AS ids, min(updatedAt) AS since FROM notes WHERE updatedAt >= (${OLDEST_MISPLACED})
     HAVING count(*) <= (SELECT count(*) FROM notes) / 2`,
  );
  if (!displaced) return buildIndex(tx);
  await checkIndex(tx);
  await removeEntries(tx, JSON.parse(displaced.ids));
  if (displaced.since !== null) await enlistNotes(tx, displaced.since);
  await indexAllWaiting(tx);
}

/** SQLite cannot drop a table that it cannot read. This takes the index out of the schema without reading it. */
async function abandonTables(db: Database): Promise<void> {
  await giveUpIndex(db);
  await db.exec(`
    PRAGMA writable_schema = ON;
    DELETE FROM sqlite_schema WHERE ${IS_OF_INDEX};
    PRAGMA writable_schema = RESET;
    VACUUM`);
}

/** Runs `work` once, in a transaction that starts by removing the index, however damaged. */
export async function withoutIndex(db: Database, work: (tx: Sql) => Promise<void>): Promise<void> {
  let isRemoved = false;
  try {
    await db.transaction(async (tx) => {
      await tx.exec(DROP_INDEX);
      await giveUpIndex(tx);
      isRemoved = true;
      await work(tx);
    });
  } catch (error) {
    if (isRemoved || !isIndexDamage(error)) throw error;
    await abandonTables(db);
    await db.transaction(work);
  }
}

/** Replaces the index with an empty one for `mendIndex` to fill. */
export function discardIndex(db: Database): Promise<void> {
  return withoutIndex(db, startAfresh);
}

async function catchUp(db: Database, onProgress?: (progress: IndexProgress) => void): Promise<void> {
  const [waiting] = await db.all<{ total: number }>(
    'SELECT count(*) AS total FROM searchEntries WHERE size IS NULL',
  );
  const total = waiting?.total ?? 0;
  for (let done = 0, indexed = total; indexed > 0; done += indexed) {
    onProgress?.({ done, total: Math.max(done, total) });
    indexed = await db.transaction((tx) => indexBatch(tx, 'DESC'));
  }
  await mergeSegments(db);
}

/**
 * Brings the index up to date, newest notes first, in small transactions between which saves go on.
 * It resumes where an earlier run was stopped, and costs a few look-ups when nothing is to do.
 */
export async function mendIndex(db: Database, onProgress?: (progress: IndexProgress) => void): Promise<void> {
  try {
    if (await isIndexUsable(db)) return await catchUp(db, onProgress);
  } catch (error) {
    // A full disk is no reason to throw away what has been indexed.
    if (!isIndexDamage(error)) throw error;
  }
  await discardIndex(db);
  await catchUp(db, onProgress);
}

import type { Database, Sql } from '../driver/contract';
import { writeEntries } from './entries';
import { mergeSegments, mergingOnce } from './merging';
import { CREATE_INDEX, INDEX_TABLES, INDEX_VERSION } from './tables';
import { giveUpIndex, isIndexDamage, isIndexUsable } from './upkeep';

export interface IndexProgress {
  done: number;
  total: number;
}

interface BatchSize {
  notes: number;
  bytes: number;
}

/** Short enough that a save never waits long behind one. */
const SMALL_BATCH: BatchSize = { notes: 100, bytes: 100_000 };
const LARGE_BATCH: BatchSize = { notes: 500, bytes: 500_000 };

/** Makes an empty index in which every note is waiting, with slots in the order of their last edits. */
async function startAfresh(tx: Sql): Promise<void> {
  await tx.exec(`
    ${CREATE_INDEX}
    INSERT INTO searchEntries (noteId, updatedAt) SELECT id, updatedAt FROM notes ORDER BY updatedAt, id;
    UPDATE indexFormat SET version = ${INDEX_VERSION}`);
}

/** Indexes some waiting notes, from the newest (`DESC`) or the oldest, and returns how many. */
async function indexBatch(tx: Sql, { notes, bytes }: BatchSize, order: 'ASC' | 'DESC'): Promise<number> {
  const batch = await tx.all<{ noteId: string }>(
    `WITH waiting AS (
       SELECT slot, noteId, coalesce(octet_length(plainText), 0) AS bytes
       FROM searchEntries LEFT JOIN noteBodies USING (noteId)
       WHERE size IS NULL ORDER BY slot ${order} LIMIT ${notes}
     )
     SELECT noteId FROM (SELECT *, sum(bytes) OVER (ORDER BY slot ${order}) - bytes AS bytesBefore FROM waiting)
     WHERE bytesBefore < ${bytes} ORDER BY slot`,
  );
  const ids = batch.map(({ noteId }) => noteId);
  if (ids.length > 0) await writeEntries(tx, ids);
  return ids.length;
}

/** Indexes every note at once. It is the last step of an import, which runs `withoutIndex`. */
export async function buildIndex(tx: Sql): Promise<void> {
  await startAfresh(tx);
  await mergingOnce(tx, async () => {
    while ((await indexBatch(tx, LARGE_BATCH, 'ASC')) > 0);
  });
}

/** SQLite cannot drop a table that it cannot read. This takes the index out of the schema without reading it. */
async function abandonTables(db: Database): Promise<void> {
  const isOurs = INDEX_TABLES.map((table) => `tbl_name GLOB '${table}*'`).join(' OR ');
  await giveUpIndex(db);
  await db.exec(`
    PRAGMA writable_schema = ON;
    DELETE FROM sqlite_schema WHERE ${isOurs};
    PRAGMA writable_schema = RESET;
    VACUUM`);
}

/** Runs `work` once, in a transaction that starts by removing the index, however damaged. */
export async function withoutIndex(db: Database, work: (tx: Sql) => Promise<void>): Promise<void> {
  let isRemoved = false;
  try {
    await db.transaction(async (tx) => {
      await tx.exec(INDEX_TABLES.map((table) => `DROP TABLE IF EXISTS ${table}`).join(';'));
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
    indexed = await db.transaction((tx) => indexBatch(tx, SMALL_BATCH, 'DESC'));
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

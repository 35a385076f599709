import type { Sql } from '../driver/contract';
import { databaseFiles } from '../driver/open';

const SCRATCH = 'scratch.db';
const BATCH_BYTES = 250_000;
const BATCH_ROWS = 250;

export const removeScratch = (): Promise<void> => databaseFiles.remove(SCRATCH);

/** Adds a second database, `scratch`, for more rows than memory should hold. */
export async function attachScratch(sql: Sql): Promise<void> {
  await sql.run('ATTACH ? AS scratch', [databaseFiles.pathOf(SCRATCH)]);
  await sql.exec(`
    PRAGMA scratch.journal_mode = MEMORY; PRAGMA scratch.synchronous = OFF; PRAGMA scratch.cache_size = -2000`);
}

export async function detachScratch(sql: Sql): Promise<void> {
  const attached = await sql.all("SELECT 1 FROM pragma_database_list WHERE name = 'scratch'");
  if (attached.length > 0) await sql.exec('DETACH scratch');
}

interface Batch {
  /** Its last rowid, or null at the end of the table. */
  last: number | null;
  bytes: number;
}

async function batchAfter(sql: Sql, table: string, rowid: number): Promise<Batch> {
  const [batch] = await sql.all(
    `WITH next AS (SELECT rowid AS place, bytes FROM scratch.${table} WHERE rowid > ? ORDER BY 1 LIMIT ${BATCH_ROWS})
     SELECT max(place) AS last, total(bytes) AS bytes
     FROM (SELECT *, sum(bytes) OVER (ORDER BY place) - bytes AS bytesBefore FROM next)
     WHERE bytesBefore < ${BATCH_BYTES}`,
    [rowid],
  );
  return batch as Batch;
}

/**
 * Visits a scratch table in batches that stay small however long its rows are, by its column `bytes`.
 * `condition` knows a row as `item`.
 */
export async function eachBatch<Row>(
  sql: Sql,
  table: string,
  condition: string,
  visit: (rows: Row[], bytes: number) => Promise<void>,
): Promise<void> {
  for (let done = 0; ;) {
    const { last, bytes } = await batchAfter(sql, table, done);
    if (last === null) return;
    const rows = await sql.all<Row>(
      `SELECT * FROM scratch.${table} AS item WHERE rowid > ? AND rowid <= ? AND ${condition} ORDER BY rowid`,
      [done, last],
    );
    await visit(rows, bytes);
    done = last;
  }
}

export interface TableSize {
  count: number;
  bytes: number;
}

export async function sizeOf(sql: Sql, table: string): Promise<TableSize> {
  const [size] = await sql.all(`SELECT count(*) AS count, total(bytes) AS bytes FROM scratch.${table}`);
  return size as TableSize;
}

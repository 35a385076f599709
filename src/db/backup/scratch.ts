import type { Sql } from '../driver/contract';
import { databaseFiles } from '../driver/open';

const SCRATCH = 'scratch.db';
const BATCH_BYTES = 250_000;
/** What a row takes in memory, however short it is. */
const LEAST_ROW_BYTES = 500;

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
  const batches = await sql.all<{ first: number; last: number; bytes: number }>(
    `SELECT min(place) AS first, max(place) AS last, sum(bytes) AS bytes FROM (
       SELECT rowid AS place, bytes, sum(max(bytes, ${LEAST_ROW_BYTES})) OVER (ORDER BY rowid) AS bytesSoFar
       FROM scratch.${table})
     GROUP BY CAST(bytesSoFar / ${BATCH_BYTES} AS INTEGER) ORDER BY first`,
  );
  for (const { first, last, bytes } of batches) {
    const rows = await sql.all<Row>(
      `SELECT * FROM scratch.${table} AS item WHERE rowid BETWEEN ? AND ? AND ${condition} ORDER BY rowid`,
      [first, last],
    );
    await visit(rows, bytes);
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

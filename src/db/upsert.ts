import { chunk } from 'es-toolkit/array';
import type { Sql, SqlValue } from './driver/contract';

/** An object whose keys are a table's columns. */
type RowOf<Row> = Record<keyof Row, SqlValue | boolean>;

/** Keeps a statement under SQLite's 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

/** Inserts rows that have the same keys, many to a statement. */
export async function insertRows<Row extends RowOf<Row>>(
  sql: Sql,
  table: string,
  rows: Row[],
  onConflict = '',
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Row)[];
  const tuple = `(${columns.map(() => '?').join()})`;
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const values = batch.flatMap((row) => columns.map((column): SqlValue | boolean => row[column]));
    await sql.run(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => tuple).join()} ${onConflict}`,
      values.map((value) => (typeof value === 'boolean' ? Number(value) : value)),
    );
  }
}

/**
 * Inserts each row, or updates the one with its `key`.
 * `INSERT OR REPLACE` would delete the old row first, and with it everything that refers to it.
 */
export function upsertRows<Row extends RowOf<Row>>(
  sql: Sql,
  table: string,
  rows: Row[],
  key = 'id',
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).filter((column) => column !== key);
  const updates = columns.map((column) => `${column} = excluded.${column}`);
  return insertRows(sql, table, rows, `ON CONFLICT (${key}) DO UPDATE SET ${updates.join()}`);
}

export function upsertRow<Row extends RowOf<Row> & { id: string }>(
  sql: Sql,
  table: string,
  row: Row,
): Promise<void> {
  return upsertRows(sql, table, [row]);
}

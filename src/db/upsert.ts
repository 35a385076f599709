import type { Sql, SqlValue } from './driver/contract';

/**
 * Inserts a row, or updates the one with its `id`. The row's keys are its columns.
 * `INSERT OR REPLACE` would delete the old row first, and with it everything that refers to it.
 */
export async function upsertRow<Row extends Record<keyof Row, SqlValue | boolean> & { id: string }>(
  sql: Sql,
  table: string,
  row: Row,
): Promise<void> {
  const columns = Object.keys(row);
  const updates = columns.filter((column) => column !== 'id').map((column) => `${column} = excluded.${column}`);
  await sql.run(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO UPDATE SET ${updates.join()}`,
    Object.values<SqlValue | boolean>(row).map((value) => (typeof value === 'boolean' ? Number(value) : value)),
  );
}

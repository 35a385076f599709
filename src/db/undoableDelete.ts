import type { Database, SqlValue } from './driver/contract';
import { insertRows } from './upsert';

type Row = Record<string, SqlValue>;

/** The rows that go with one: their table, and the column that refers to it. */
const DEPENDANTS = {
  todoItems: ['reminders', 'todoItemId'],
  goals: ['goalEntries', 'goalId'],
} as const;

/** Deletes something that has no place in Trash. Resolves to a function that puts it back, with all that it had. */
export function deleteUndoably(
  db: Database,
  table: keyof typeof DEPENDANTS,
  id: string,
): Promise<() => Promise<void>> {
  const [dependantTable, column] = DEPENDANTS[table];
  return db.transaction(async (tx) => {
    const dependants = await tx.all<Row>(`SELECT * FROM ${dependantTable} WHERE ${column} = ?`, [id]);
    const rows = await tx.all<Row>(`SELECT * FROM ${table} WHERE id = ?`, [id]);
    await tx.run(`DELETE FROM ${table} WHERE id = ?`, [id]);
    return () =>
      db.transaction(async (undoing) => {
        await insertRows(undoing, table, rows);
        await insertRows(undoing, dependantTable, dependants);
      });
  });
}

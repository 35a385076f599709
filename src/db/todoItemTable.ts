import type { Instant, Reminder, TodoItem } from '../model/entities';
import { LIMITS } from '../model/limits';
import { requiredText } from '../model/names';
import type { Database, Sql } from './driver/contract';
import { cancelReminders } from './reminderTable';

export interface ListedItem extends Pick<TodoItem, 'id' | 'text' | 'done' | 'dueAt'> {
  /** The next time that its reminder rings. */
  remindAt: Reminder['fireAt'] | null;
}

const IN_ORDER = 'FROM todoItems WHERE listId = ? ORDER BY sortIndex, rowid';

export async function listTodoItems(sql: Sql, listId: string): Promise<ListedItem[]> {
  const rows = await sql.all<Omit<ListedItem, 'done'> & { done: number }>(
    `SELECT id, text, done, dueAt,
       (SELECT min(fireAt) FROM reminders WHERE todoItemId = todoItems.id AND state = 'scheduled') AS remindAt
     ${IN_ORDER}`,
    [listId],
  );
  return rows.map((row) => ({ ...row, done: row.done === 1 }));
}

export async function appendTodoItem(
  sql: Sql,
  { id, listId, text }: Pick<TodoItem, 'id' | 'listId' | 'text'>,
  now: Instant,
): Promise<void> {
  await sql.run(
    `INSERT INTO todoItems (id, listId, text, updatedAt, sortIndex)
     VALUES (?, ?, ?, ?, (SELECT coalesce(max(sortIndex) + 1, 0) FROM todoItems WHERE listId = ?))`,
    [id, listId, requiredText(text, LIMITS.todoCharacters), now, listId],
  );
}

export async function reviseTodoItem(
  sql: Sql,
  { id, text, dueAt }: Pick<TodoItem, 'id' | 'text' | 'dueAt'>,
  now: Instant,
): Promise<void> {
  const values = [requiredText(text, LIMITS.todoCharacters), dueAt, now, id];
  await sql.run('UPDATE todoItems SET text = ?, dueAt = ?, updatedAt = ? WHERE id = ?', values);
}

/** Ticking an item cancels its reminder. */
export function tickTodoItem(
  db: Database,
  { id, done }: Pick<TodoItem, 'id' | 'done'>,
  now: Instant,
): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.run('UPDATE todoItems SET done = ?, updatedAt = ? WHERE id = ?', [Number(done), now, id]);
    if (done) await cancelReminders(tx, { kind: 'todoItem', id }, now);
  });
}

/** Only the moved item counts as edited, so that a merge keeps edits made elsewhere to those that made room. */
export function moveTodoItem(
  db: Database,
  { id, listId, to }: Pick<TodoItem, 'id' | 'listId'> & { to: number },
  now: Instant,
): Promise<void> {
  return db.transaction(async (tx) => {
    const rows = await tx.all<{ id: string }>(`SELECT id ${IN_ORDER}`, [listId]);
    const ids = rows.map((row) => row.id).filter((other) => other !== id);
    ids.splice(to, 0, id);
    await tx.run(
      `UPDATE todoItems SET sortIndex = place.key FROM json_each(?) AS place
       WHERE todoItems.id = place.value AND sortIndex <> place.key`,
      [JSON.stringify(ids)],
    );
    await tx.run('UPDATE todoItems SET updatedAt = ? WHERE id = ?', [now, id]);
  });
}

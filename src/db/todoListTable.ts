import type { Instant, TodoList } from '../model/entities';
import { LIMITS } from '../model/limits';
import { requiredText } from '../model/names';
import type { Sql } from './driver/contract';

export type ListHeading = Pick<TodoList, 'id' | 'title'>;

export interface ListTally extends ListHeading {
  done: number;
  total: number;
}

/** The lists outside Trash, newest first. */
export function listTodoLists(sql: Sql): Promise<ListTally[]> {
  return sql.all(
    `SELECT todoLists.id, title, count(todoItems.id) AS total, coalesce(sum(done), 0) AS done
     FROM todoLists LEFT JOIN todoItems ON listId = todoLists.id
     WHERE deletedAt IS NULL GROUP BY todoLists.id ORDER BY createdAt DESC, todoLists.id`,
  );
}

/** Undefined for a list that is in Trash or gone. */
export async function readTodoList(sql: Sql, id: string): Promise<ListHeading | undefined> {
  const [list] = await sql.all<ListHeading>(
    'SELECT id, title FROM todoLists WHERE id = ? AND deletedAt IS NULL',
    [id],
  );
  return list;
}

/** Creates a list, or renames the one with that id. */
export async function writeTodoList(sql: Sql, { id, title }: ListHeading, now: Instant): Promise<void> {
  await sql.run(
    `INSERT INTO todoLists (id, title, createdAt, updatedAt) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET title = excluded.title, updatedAt = excluded.updatedAt`,
    [id, requiredText(title, LIMITS.titleCharacters), now, now],
  );
}

export async function trashTodoList(sql: Sql, id: string, now: Instant): Promise<void> {
  await sql.run('UPDATE todoLists SET deletedAt = ?, updatedAt = ? WHERE id = ?', [now, now, id]);
}

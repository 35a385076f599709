import type { Instant } from '../model/entities';
import type { Sql, SqlValue } from './driver/contract';

export const TRASH_PER_PAGE = 40;

export interface TrashedItem {
  kind: 'note' | 'todoList';
  id: string;
  title: string;
  snippet: string;
  deletedAt: Instant;
}

export type TrashKey = Pick<TrashedItem, 'kind' | 'id'>;

const TRASH = `(
  SELECT 'note' AS kind, id, shownTitle AS title, snippet, deletedAt FROM notes WHERE deletedAt IS NOT NULL
  UNION ALL SELECT 'todoList', id, title, '', deletedAt FROM todoLists WHERE deletedAt IS NOT NULL)`;

/** A page of Trash, latest first. `onlyIds` narrows it to those items. */
export function listTrash(sql: Sql, after?: TrashedItem, onlyIds?: string[]): Promise<TrashedItem[]> {
  const params: SqlValue[] = [after?.deletedAt ?? Number.MAX_SAFE_INTEGER, after?.id ?? ''];
  return sql.all(
    `SELECT * FROM ${TRASH} WHERE (deletedAt, id) < (?, ?)
     ${onlyIds ? 'AND id IN (SELECT value FROM json_each(?))' : ''}
     ORDER BY deletedAt DESC, id DESC LIMIT ${TRASH_PER_PAGE}`,
    onlyIds ? [...params, JSON.stringify(onlyIds)] : params,
  );
}

/** Everything that was deleted before `cutoff`; without one, all of Trash. */
export function trashKeys(sql: Sql, cutoff: Instant = Number.MAX_SAFE_INTEGER): Promise<TrashKey[]> {
  return sql.all(`SELECT kind, id FROM ${TRASH} WHERE deletedAt < ?`, [cutoff]);
}

export async function untrashTodoList(sql: Sql, id: string, now: Instant): Promise<void> {
  await sql.run('UPDATE todoLists SET deletedAt = NULL, updatedAt = ? WHERE id = ?', [now, id]);
}

export async function eraseTodoLists(sql: Sql, ids: string[]): Promise<void> {
  await sql.run('DELETE FROM todoLists WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
}

import { dayEnd, dayStart } from '../model/days';
import type { Day } from '../model/entities';
import type { NoteSummary } from '../model/noteSummary';
import type { Sql } from './driver/contract';
import { NOTES_PER_PAGE, selectSummaries } from './noteReads';

export interface DueItem {
  id: string;
  text: string;
  done: boolean;
  listId: string;
  listTitle: string;
}

interface DayProbe {
  day: Day;
  hasNotes: number;
  hasDue: number;
}

// Each takes SQL expressions, so that a dot and the list under it follow one rule.
const notesOn = (day: string, start: string, end: string): string =>
  `SELECT rowid FROM notes WHERE deletedAt IS NULL AND calendarDate = ${day}
   UNION ALL SELECT rowid FROM notes
   WHERE deletedAt IS NULL AND calendarDate IS NULL AND createdAt >= ${start} AND createdAt < ${end}`;

const dueBetween = (start: string, end: string): string =>
  `SELECT todoItems.id, text, done, listId, title AS listTitle
   FROM todoItems CROSS JOIN todoLists ON todoLists.id = listId
   WHERE dueAt >= ${start} AND dueAt < ${end} AND deletedAt IS NULL`;

/** Whether each day has a note, and an item due. It stops at the first of each, so a full day costs no more. */
export function probeDays(sql: Sql, days: Day[]): Promise<DayProbe[]> {
  return sql.all(
    `SELECT day, EXISTS (${notesOn('day', 'dayStart', 'dayEnd')}) AS hasNotes,
       EXISTS (${dueBetween('dayStart', 'dayEnd')}) AS hasDue
     FROM (SELECT value ->> 0 AS day, value ->> 1 AS dayStart, value ->> 2 AS dayEnd FROM json_each(?))`,
    [JSON.stringify(days.map((day) => [day, dayStart(day), dayEnd(day)]))],
  );
}

/** A page of a day's notes, oldest first. */
export function listDayNotes(sql: Sql, day: Day, after?: NoteSummary): Promise<NoteSummary[]> {
  return selectSummaries(
    sql,
    `WHERE rowid IN (${notesOn('?', '?', '?')}) AND (createdAt, id) > (?, ?)
     ORDER BY createdAt, id LIMIT ${NOTES_PER_PAGE}`,
    [day, dayStart(day), dayEnd(day), after?.createdAt ?? Number.MIN_SAFE_INTEGER, after?.id ?? ''],
  );
}

export async function listDueItems(sql: Sql, day: Day): Promise<DueItem[]> {
  const rows = await sql.all<Omit<DueItem, 'done'> & { done: number }>(
    `${dueBetween('?', '?')} ORDER BY done, title, sortIndex`,
    [dayStart(day), dayEnd(day)],
  );
  return rows.map((row) => ({ ...row, done: row.done === 1 }));
}

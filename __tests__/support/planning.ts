import type { Database, Sql } from '../../src/db/driver/contract';
import { writeReminder } from '../../src/db/reminderTable';
import { appendTodoItem } from '../../src/db/todoItemTable';
import { writeTodoList } from '../../src/db/todoListTable';
import type { Repeat } from '../../src/model/entities';
import type { ReminderOwner } from '../../src/model/reminders';
import { writeTextNote } from './textNote';

/** Stores a list and its items, whose ids are their words. */
export async function writeList(db: Sql, title: string, items: string[]) {
  await writeTodoList(db, { id: title, title }, 1);
  for (const text of items) await appendTodoItem(db, { id: text, listId: title, text }, 1);
}

/** `moment` is local, as in `2027-03-31T09:30`, and may have passed. */
export function remind(db: Database, owner: ReminderOwner, moment: string, repeat: Repeat = 'none') {
  const [day, time] = moment.split('T');
  return writeReminder(db, { id: `for ${owner.id}`, owner, choice: { day, time, repeat } }, 1);
}

export async function writeRemindedNote(db: Database, title: string, moment: string, repeat?: Repeat) {
  await writeTextNote(db, title);
  await remind(db, { kind: 'note', id: title }, moment, repeat);
}

import type { Instant, Reminder } from '../model/entities';
import type { Alarm, ReminderOwner, ReminderTarget } from '../model/reminders';
import { nextOccurrence, timingOf, type TimingChoice } from '../model/repeats';
import type { Database, Sql } from './driver/contract';
import { upsertRow, upsertRows } from './upsert';

type AlarmRow = Omit<Alarm, 'target'> & { kind: ReminderTarget['kind']; targetId: string };

const OWNER_COLUMNS = { note: 'noteId', todoItem: 'todoItemId' } as const;

const REPEATING = "state = 'scheduled' AND repeat IN ('daily', 'weekly', 'monthly')";

/** The owner's reminder that is still to ring. A merge can leave several, and then it is the soonest. */
export async function readReminder(sql: Sql, { kind, id }: ReminderOwner): Promise<Reminder | undefined> {
  const [reminder] = await sql.all<Reminder>(
    `SELECT * FROM reminders WHERE ${OWNER_COLUMNS[kind]} = ? AND state = 'scheduled' ORDER BY fireAt LIMIT 1`,
    [id],
  );
  return reminder;
}

/** The rows stay, so that merging an older backup does not bring them back. */
export async function cancelReminders(sql: Sql, { kind, id }: ReminderOwner, now: Instant): Promise<void> {
  await sql.run(
    `UPDATE reminders SET state = 'cancelled', updatedAt = ? WHERE ${OWNER_COLUMNS[kind]} = ? AND state = 'scheduled'`,
    [now, id],
  );
}

/** Gives the owner this one reminder, and resolves to when it rings. `id` is used if it had none. */
export function writeReminder(
  db: Database,
  { id, owner, choice }: { id: string; owner: ReminderOwner; choice: TimingChoice },
  now: Instant,
): Promise<Instant> {
  return db.transaction(async (tx) => {
    const before = await readReminder(tx, owner);
    const timing = timingOf(choice, now, before);
    await cancelReminders(tx, owner, now);
    await upsertRow<Reminder>(tx, 'reminders', {
      id: before?.id ?? id,
      noteId: owner.kind === 'note' ? owner.id : null,
      todoItemId: owner.kind === 'todoItem' ? owner.id : null,
      ...timing,
      notificationId: null,
      state: 'scheduled',
      updatedAt: now,
    });
    return timing.fireAt;
  });
}

/** The single reminders from `from` until before `to`, and all repeats. Trashed and ticked owners have none. */
export async function listAlarms(
  sql: Sql,
  from: Instant,
  to: Instant = Number.MAX_SAFE_INTEGER,
): Promise<Alarm[]> {
  const rows = await sql.all<AlarmRow>(
    `SELECT due.id, fireAt, anchor, repeat, iif(notes.id IS NULL, 'todoList', 'note') AS kind,
       coalesce(notes.id, listId) AS targetId, coalesce(shownTitle, text) AS title,
       coalesce(snippet, todoLists.title) AS body
     FROM (SELECT * FROM reminders WHERE fireAt >= ? AND fireAt < ? AND repeat = 'none' AND state <> 'cancelled'
           UNION ALL SELECT * FROM reminders WHERE ${REPEATING}) AS due
     LEFT JOIN notes ON notes.id = noteId AND notes.deletedAt IS NULL
     LEFT JOIN todoItems ON todoItems.id = todoItemId AND NOT done
     LEFT JOIN todoLists ON todoLists.id = listId AND todoLists.deletedAt IS NULL
     WHERE coalesce(notes.id, todoLists.id) IS NOT NULL`,
    [from, to],
  );
  return rows.map(({ kind, targetId, ...alarm }) => ({ ...alarm, target: { kind, id: targetId } }));
}

async function outdatedReminders(sql: Sql, now: Instant): Promise<Reminder[]> {
  const reminders = await sql.all<Reminder>(
    `SELECT * FROM reminders WHERE state = 'scheduled' AND repeat = 'none' AND fireAt <= ?
     UNION ALL SELECT * FROM reminders WHERE state = 'fired' AND fireAt > ?
     UNION ALL SELECT * FROM reminders WHERE ${REPEATING}`,
    [now, now],
  );
  return reminders.flatMap((reminder): Reminder[] => {
    const next = nextOccurrence(reminder, now);
    if (next === undefined) return [{ ...reminder, state: 'fired' }];
    const isCurrent = next === reminder.fireAt && reminder.state === 'scheduled';
    return isCurrent ? [] : [{ ...reminder, state: 'scheduled', fireAt: next }];
  });
}

/**
 * Sets each reminder's state and next time by the clock, since a closed app never hears one ring.
 * Resolves to whether any changed. This is no edit, so `updatedAt` stays.
 */
export async function advanceReminders(db: Database, now: Instant): Promise<boolean> {
  if ((await outdatedReminders(db, now)).length === 0) return false;
  await db.transaction(async (tx) => upsertRows(tx, 'reminders', await outdatedReminders(tx, now)));
  return true;
}

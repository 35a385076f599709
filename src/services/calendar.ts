import { listDueItems, probeDays, type DueItem } from '../db/calendarReads';
import type { Sql } from '../db/driver/contract';
import { listAlarms } from '../db/reminderTable';
import { dayEnd, dayStart } from '../model/days';
import type { Day } from '../model/entities';
import { daysOfMonth, firstOfMonth, monthsLater } from '../model/months';
import type { Alarm } from '../model/reminders';
import { occurrences } from '../model/repeats';
import { ringingBetween } from './reminders/plan';

const DOTS = ['notes', 'reminders', 'due'] as const;
export type Dot = (typeof DOTS)[number];

export interface DayPlans {
  /** Each at the time that it rings on this day. */
  reminders: Alarm[];
  dueItems: DueItem[];
}

/** The dots of each day of the month that `day` is in. */
export async function monthDots(sql: Sql, day: Day): Promise<Record<Day, Dot[]>> {
  const days = daysOfMonth(day);
  const start = dayStart(firstOfMonth(day));
  const end = dayStart(monthsLater(firstOfMonth(day), 1));

  const ringingDates = new Set<number>();
  for (const reminder of await listAlarms(sql, start, end)) {
    if (ringingDates.size === days.length) break;
    for (const instant of occurrences(reminder, start - 1)) {
      if (instant >= end) break;
      ringingDates.add(new Date(instant).getDate());
    }
  }

  return Object.fromEntries(
    (await probeDays(sql, days)).map((probe) => {
      const reminders = ringingDates.has(Number(probe.day.slice(8)));
      const has = { notes: probe.hasNotes, reminders, due: probe.hasDue };
      return [probe.day, DOTS.filter((dot) => has[dot])];
    }),
  );
}

export async function dayPlans(sql: Sql, day: Day): Promise<DayPlans> {
  const [start, end] = [dayStart(day), dayEnd(day)];
  return {
    reminders: ringingBetween(await listAlarms(sql, start, end), start, end),
    dueItems: await listDueItems(sql, day),
  };
}

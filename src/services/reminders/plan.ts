import type { Instant } from '../../model/entities';
import type { Alarm } from '../../model/reminders';
import { anchorParts, nextOccurrence, occurrences, startsLater } from '../../model/repeats';

/** iOS keeps 64 pending notifications for an app, and drops the rest without a word. */
const MOST_PENDING = 60;

/** The systems skip or overflow a month that lacks the day. */
const LAST_DAY_IN_EVERY_MONTH = 28;

/** How long after its time Android may deliver an inexact alarm. */
export const LATEST_DELIVERY_MS = 3_600_000;

const soonestFirst = (first: Alarm, second: Alarm): number =>
  first.fireAt - second.fireAt || (first.id < second.id ? -1 : 1);

/** Each reminder at its first ring from `from` until before `to`, soonest first. */
export function ringingBetween(reminders: Alarm[], from: Instant, to = Infinity): Alarm[] {
  return reminders
    .map((reminder) => ({ ...reminder, fireAt: nextOccurrence(reminder, from - 1) ?? Infinity }))
    .filter(({ fireAt }) => fireAt < to)
    .sort(soonestFirst);
}

function singleAlarm(reminder: Alarm, fireAt = reminder.fireAt): Alarm {
  return { ...reminder, id: `${reminder.id}@${fireAt}`, fireAt, repeat: 'none' };
}

/** The offset is in the id so that it is set anew in another time zone, which Android does not do by itself. */
function repeatingAlarm(reminder: Alarm, now: Instant): Alarm {
  const { id, repeat, anchor } = reminder;
  return { ...reminder, id: [id, repeat, anchor, new Date(now).getTimezoneOffset()].join('@') };
}

/** One alarm that the system repeats for ever where that rings at the right times, and otherwise a run of dates. */
function alarmsFor(reminder: Alarm, now: Instant): Alarm[] {
  const { repeat, anchor } = reminder;
  const missesMonths = repeat === 'monthly' && anchorParts(anchor).day > LAST_DAY_IN_EVERY_MONTH;
  if (repeat !== 'none' && !missesMonths && !startsLater(reminder, now))
    return [repeatingAlarm(reminder, now)];
  const run: Alarm[] = [];
  for (const fireAt of occurrences(reminder, now)) {
    if (run.push(singleAlarm(reminder, fireAt)) > MOST_PENDING) break;
  }
  return run;
}

/** What the system should hold. If later rings do not fit, the last alarm says `runningOut`. */
export function planAlarms(reminders: Alarm[], now: Instant, runningOut: string): Alarm[] {
  const alarms = ringingBetween(reminders, now + 1)
    .slice(0, MOST_PENDING + 1)
    .flatMap((reminder) => alarmsFor(reminder, now))
    .sort(soonestFirst);
  if (alarms.length <= MOST_PENDING) return alarms;
  return alarms
    .slice(0, MOST_PENDING)
    .map((alarm, index) => (index === MOST_PENDING - 1 ? { ...alarm, body: runningOut } : alarm));
}

/** The alarms that have just come due. The system may be yet to deliver them, and touching them would silence them. */
export function justDueIds(reminders: Alarm[], now: Instant): string[] {
  return ringingBetween(reminders, now - LATEST_DELIVERY_MS, now + 1).flatMap((reminder) => [
    singleAlarm(reminder).id,
    repeatingAlarm(reminder, now).id,
  ]);
}

import { getCalendars } from 'expo-localization';
import { dayStart } from '../model/days';
import type { Day, Instant } from '../model/entities';
import { displayLocale } from './locale';

const formats = new Map<string, Intl.DateTimeFormat>();

/** A format is slow to make and keeps the zone it was made in, so each is made once, in UTC, and given local time. */
function formatLocal(instant: Instant, options: Intl.DateTimeFormatOptions): string {
  const local = new Date(instant);
  const year = options.month && local.getFullYear() !== new Date().getFullYear() ? 'numeric' : undefined;
  const key = JSON.stringify([options, year]);
  const format =
    formats.get(key) ?? new Intl.DateTimeFormat(displayLocale(), { year, ...options, timeZone: 'UTC' });
  formats.set(key, format);
  return format.format(instant - local.getTimezoneOffset() * 60_000);
}

/** The phone's own switch for 24-hour time overrules the habit of its language. */
function clockOptions(): Intl.DateTimeFormatOptions {
  const { uses24hourClock } = getCalendars()[0];
  const chosen = uses24hourClock ? 'h23' : 'h12';
  return { hour: 'numeric', minute: '2-digit', ...(uses24hourClock !== null && { hourCycle: chosen }) };
}

/** "Mar 4", with the year unless it is this one. */
export function dayLabel(day: Day): string {
  return formatLocal(dayStart(day), { month: 'short', day: 'numeric' });
}

/** "Thursday, March 4", with the year unless it is this one. */
export function fullDayLabel(day: Day): string {
  return formatLocal(dayStart(day), { weekday: 'long', month: 'long', day: 'numeric' });
}

/** "Thu". */
export function weekdayLabel(day: Day): string {
  return formatLocal(dayStart(day), { weekday: 'short' });
}

/** "March 2027". */
export function monthLabel(day: Day): string {
  return formatLocal(dayStart(day), { month: 'long', year: 'numeric' });
}

/** "Mar 4, 9:30 AM". */
export function momentLabel(instant: Instant): string {
  return formatLocal(instant, { month: 'short', day: 'numeric', ...clockOptions() });
}

/** "9:30 AM". */
export function clockLabel(instant: Instant): string {
  return formatLocal(instant, clockOptions());
}

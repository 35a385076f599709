import { getLocales } from 'expo-localization';
import { dayStart } from '../model/days';
import type { Day, Instant } from '../model/entities';

const formats = new Map<string, Intl.DateTimeFormat>();

/** A format is slow to make and keeps the zone it was made in, so each is made once, in UTC, and given local time. */
function formatLocal(instant: Instant, options: Intl.DateTimeFormatOptions): string {
  const local = new Date(instant);
  const year = local.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  const key = JSON.stringify([options, year]);
  const format =
    formats.get(key) ?? new Intl.DateTimeFormat(getLocales()[0].languageTag, { ...options, year, timeZone: 'UTC' });
  formats.set(key, format);
  return format.format(instant - local.getTimezoneOffset() * 60_000);
}

/** "Mar 4", with the year unless it is this one. */
export function dayLabel(day: Day): string {
  return formatLocal(dayStart(day), { month: 'short', day: 'numeric' });
}

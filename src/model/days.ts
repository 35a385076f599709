import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import type { Day, Instant, Note } from './entities';

/** The local day that an instant falls on. */
export function dayOf(instant: Instant): Day {
  return formatISO(instant, { representation: 'date' });
}

/** The first instant of a local day. */
export function dayStart(day: Day): Instant {
  return parseISO(day).getTime();
}

/** The first instant after a local day, which is not always 24 hours long. */
export function dayEnd(day: Day): Instant {
  return startOfDay(addDays(parseISO(day), 1)).getTime();
}

/** Where the calendar and the date filter put a note. Editing never moves it. */
export function noteDay(note: Pick<Note, 'calendarDate' | 'createdAt'>): Day {
  return note.calendarDate ?? dayOf(note.createdAt);
}

import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { dayOf, dayStart } from './days';
import type { Day } from './entities';

export function firstOfMonth(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

/** Every day of the month that `day` is in. */
export function daysOfMonth(day: Day): Day[] {
  return Array.from(
    { length: getDaysInMonth(dayStart(day)) },
    (_, index) => day.slice(0, 8) + String(index + 1).padStart(2, '0'),
  );
}

/** The same day of another month, or that month's last. */
export function monthsLater(day: Day, count: number): Day {
  return dayOf(addMonths(dayStart(day), count).getTime());
}

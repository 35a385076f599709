import { dayOf, dayStart } from './days';
import type { Day, Instant, TodoItem } from './entities';

/** A due day as an instant. Noon stays on its day when the phone moves less than 12 hours east or west. */
export function dueInstant(day: Day | undefined, before: Instant | null): Instant | null {
  if (day === undefined) return null;
  return before !== null && dayOf(before) === day ? before : new Date(dayStart(day)).setHours(12);
}

export function dueDay({ dueAt }: Pick<TodoItem, 'dueAt'>): Day | undefined {
  return dueAt === null ? undefined : dayOf(dueAt);
}

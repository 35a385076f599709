import type { Instant } from './entities';

const DAY_MS = 86_400_000;

/** Whatever was deleted before this instant is due to be purged. */
export function purgeCutoff(trashDays: number, now: Instant): Instant {
  return now - trashDays * DAY_MS;
}

/** Whole days, rounded up, until an item is purged. */
export function daysLeftInTrash(deletedAt: Instant, trashDays: number, now: Instant): number {
  return Math.min(trashDays, Math.max(0, Math.ceil((deletedAt - purgeCutoff(trashDays, now)) / DAY_MS)));
}

import { lightFormat } from 'date-fns/lightFormat';
import { dayOf } from './days';
import type { Day, Instant, Reminder, Repeat } from './entities';
import { Refusal } from './refusal';

/** When something rings. A single ring keeps its instant; repeats keep the anchor's clock time wherever the phone is. */
export type Timing = Pick<Reminder, 'fireAt' | 'anchor' | 'repeat'>;

/** A timing as the user sees it. `time` is `HH:mm`. */
export interface TimingChoice {
  day: Day;
  time: string;
  repeat: Repeat;
}

type AnchorParts = Record<'year' | 'month' | 'day' | 'hour' | 'minute', number>;

const DAY_MS = 86_400_000;
const MEAN_DAYS: Record<Repeat, number> = { none: 0, daily: 1, weekly: 7, monthly: 365.25 / 12 };

export function anchorParts(anchor: string): AnchorParts {
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = anchor.split(/\D/).map(Number);
  return { year, month, day, hour, minute };
}

/** Each is counted from the anchor, so that a short month or a skipped hour moves no later one. */
function nthOccurrence({ anchor, repeat }: Omit<Timing, 'fireAt'>, count: number): Instant {
  const { year, month, day, hour, minute } = anchorParts(anchor);
  if (repeat !== 'monthly')
    return new Date(year, month - 1, day + count * MEAN_DAYS[repeat], hour, minute).getTime();
  const lastDay = new Date(Date.UTC(year, month + count, 0)).getUTCDate();
  return new Date(year, month - 1 + count, Math.min(day, lastDay), hour, minute).getTime();
}

/** Every time it rings later than `after`, in order. A repeat never runs out. */
export function* occurrences(timing: Timing, after: Instant): Generator<Instant, undefined> {
  if (timing.repeat === 'none') {
    if (timing.fireAt > after) yield timing.fireAt;
    return;
  }
  const elapsed = (after - nthOccurrence(timing, 0)) / (MEAN_DAYS[timing.repeat] * DAY_MS);
  for (let count = Math.max(0, Math.floor(elapsed) - 1); ; count++) {
    const instant = nthOccurrence(timing, count);
    if (instant > after) yield instant;
  }
}

export function nextOccurrence(timing: Timing, after: Instant): Instant | undefined {
  return occurrences(timing, after).next().value;
}

/** Whether its first ring is more than one period away, so that a rule with no start date would ring too soon. */
export function startsLater(timing: Timing, now: Instant): boolean {
  return nthOccurrence(timing, -1) > now;
}

export function choiceOf({ fireAt, anchor, repeat }: Timing): TimingChoice {
  const time = repeat === 'none' ? lightFormat(fireAt, 'HH:mm') : anchor.slice(11, 16);
  return { day: dayOf(fireAt), time, repeat };
}

/** What a new reminder starts out as: the next full hour. */
export function suggestedChoice(now: Instant): TimingChoice {
  return choiceOf({ fireAt: new Date(now).setMinutes(60, 0, 0), anchor: '', repeat: 'none' });
}

/** Refuses a time that has passed. `before` is the timing that is being edited. */
export function timingOf({ day, time, repeat }: TimingChoice, now: Instant, before?: Timing): Timing {
  const anchor = `${day}T${time}`;
  const fireAt = nthOccurrence({ anchor, repeat }, 0);
  if (!(fireAt > now)) throw new Refusal('reminderInPast');
  // A backup writes years with four digits.
  if (new Date(fireAt).getUTCFullYear() > 9999) throw new Refusal('reminderTooFar');
  if (repeat === 'monthly' && before?.repeat === 'monthly') {
    // The 31st shows as the 28th in February, and saving it then must not make it the 28th for good.
    const onSameDay = { fireAt, anchor: `${before.anchor.slice(0, 10)}T${time}`, repeat };
    if (nextOccurrence(onSameDay, now) === fireAt) return onSameDay;
  }
  return { fireAt, anchor, repeat };
}

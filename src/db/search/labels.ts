import { dayEnd, dayStart } from '../../model/days';
import type { Instant, Note } from '../../model/entities';
import type { SearchFilters } from '../../search/request';

// A label is a made-up word that is indexed with a note, so that FTS5 filters while it matches.
// It starts with a private-use character, which the scanner never puts in a word.

/** Stands between words that must not be read as a phrase. */
export const GAP = '\ue000';

export const TRASHED = `${GAP}x`;
const HAS_MEDIA = `${GAP}m`;

/** An id is any string, while the tokenizer ignores case and splits on spaces. */
const spelledOut = (id: string): string => id.replace(/[^a-z0-9-]/g, (unit) => `_${unit.charCodeAt(0)}_`);

const folderLabel = (id: string | null): string => (id === null ? `${GAP}u` : `${GAP}f${spelledOut(id)}`);
const categoryLabel = (id: string): string => `${GAP}c${spelledOut(id)}`;

export const wholeTitleLabel = (words: string[]): string => `${GAP}t${words.join('')}`;

// Time is cut into periods of 16 days, numbered in octal. A note has a label for each prefix of its period's number,
// so a few labels cover any range.
const PERIOD_MS = 16 * 86_400_000;
const PERIOD_DIGITS = 4;
const LAST_PERIOD = 8 ** PERIOD_DIGITS - 1;

function periodOf(instant: Instant): string {
  const period = Math.max(0, Math.min(LAST_PERIOD, Math.floor(instant / PERIOD_MS)));
  return period.toString(8).padStart(PERIOD_DIGITS, '0');
}

const periodLabel = (prefix: string): string => `${GAP}d${prefix}`;

function labelsCovering(first: string, last: string, parent = ''): string[] {
  return [...'01234567'].flatMap((digit) => {
    const prefix = parent + digit;
    const lowest = prefix.padEnd(PERIOD_DIGITS, '0');
    const highest = prefix.padEnd(PERIOD_DIGITS, '7');
    if (highest < first || lowest > last) return [];
    return first <= lowest && highest <= last ? periodLabel(prefix) : labelsCovering(first, last, prefix);
  });
}

type Labelled = Pick<Note, 'folderId' | 'categoryIds' | 'calendarDate' | 'createdAt' | 'deletedAt'>;

/** No label depends on the time zone, so travelling never makes the index stale. */
export function labelsOf(note: Labelled, hasMedia: boolean): string[] {
  const period = periodOf(note.calendarDate === null ? note.createdAt : Date.parse(note.calendarDate));
  return [
    folderLabel(note.folderId),
    ...note.categoryIds.map(categoryLabel),
    ...Array.from(period, (_, index) => periodLabel(period.slice(0, index + 1))),
    ...(hasMedia ? [HAS_MEDIA] : []),
    ...(note.deletedAt === null ? [] : [TRASHED]),
  ];
}

/** A note that passes the filters has a label from each list. A date range is only narrowed to whole periods. */
export function labelsWanted({ folderId, categoryId, hasMedia, from, to }: SearchFilters): string[][] {
  const wanted: string[][] = [];
  if (folderId !== undefined) wanted.push([folderLabel(folderId)]);
  if (categoryId !== undefined) wanted.push([categoryLabel(categoryId)]);
  if (hasMedia) wanted.push([HAS_MEDIA]);
  if (from || to) {
    const first = from ? Math.min(dayStart(from), Date.parse(from)) : -Infinity;
    const last = to ? Math.max(first, dayEnd(to)) : Infinity;
    wanted.push(labelsCovering(periodOf(first), periodOf(last)));
  }
  return wanted;
}

import { graphemeEnd, graphemeStart } from './graphemes';
import { spansOf, type Occurrence } from './highlight';
import { breakAfter, breakBefore } from './passages';
import type { Term } from './query';
import type { Span } from './request';

/** The room on a result's card, in columns. A Latin letter takes one, a Chinese character two. */
export interface Frame {
  /** How much is in view even on a narrow phone. */
  visible: number;
  /** The most context to keep before the best mark, when the start has to go. */
  leadIn: number;
  /** Where the text is cut off: more than the widest phone shows. */
  limit: number;
}

export const TITLE_FRAME: Frame = { visible: 30, leadIn: 12, limit: Infinity };
export const SNIPPET_FRAME: Frame = { visible: 90, leadIn: 32, limit: 160 };

/** Some of a note's text, with the query's occurrences in it. */
export interface Extract {
  text: string;
  occurrences: Occurrence[];
  hasTextBefore?: boolean;
  hasTextAfter?: boolean;
}

const ELLIPSIS = '…';
const FIRST_WIDE_CHARACTER = 0x2e80;
const WIDE = /[\u2e80-\uffff]/;
const LONGEST_WORD = 20;
/** Only text without any break between its words has more in one passage. */
const MOST_STRETCHES_TRIED = 1000;

/** The offset that lies `columns` after `from`, or before it when negative. */
function offsetBy(text: string, from: number, columns: number): number {
  const farthest = Math.max(0, Math.min(text.length, from + columns));
  if (!WIDE.test(text.substring(from, farthest))) return farthest;
  let offset = from;
  for (let left = Math.abs(columns); left > 0 && offset !== farthest; offset += Math.sign(columns)) {
    left -= text.charCodeAt(offset) < FIRST_WIDE_CHARACTER ? 1 : 2;
  }
  return offset;
}

/** The stretch of at most `reach` with the most terms, then the most whole words, then the closest together. */
function bestStretch(occurrences: Occurrence[], reach: number, shownElsewhere: Term[]): Span {
  let best: Span = [0, 0];
  let bestScore = 0;
  occurrences.slice(0, MOST_STRETCHES_TRIED).forEach(({ start }, first) => {
    const seen: Term[] = [];
    let score = 0;
    let end = start;
    for (let index = first, next = occurrences[index]; next; next = occurrences[++index]) {
      if (index > first && next.end > start + reach) break;
      if (seen.includes(next.term)) continue;
      seen.push(next.term);
      const gap = Math.max(0, next.start - end);
      score += (shownElsewhere.includes(next.term) ? 2 : 4) + Number(next.isWhole) - gap / reach;
      end = Math.max(end, next.end);
    }
    if (score > bestScore) {
      best = [start, end];
      bestScore = score;
    }
  });
  return best;
}

function startToShow(text: string, [first, last]: Span, { visible, leadIn }: Frame): number {
  if (last <= offsetBy(text, 0, visible)) return 0;
  const earliest = Math.min(
    first,
    Math.max(offsetBy(text, first, -leadIn), offsetBy(text, last, 1 - visible)),
  );
  if (earliest === 0) return 0;
  const wordStart = breakAfter(text, earliest - 1);
  return wordStart <= first ? wordStart : graphemeEnd(text, earliest);
}

function endToShow(text: string, start: number, { limit }: Frame): number {
  const latest = offsetBy(text, start, limit);
  if (latest === text.length) return latest;
  const wordEnd = breakBefore(text, latest);
  if (wordEnd > latest - LONGEST_WORD) return graphemeStart(text, wordEnd);
  return graphemeEnd(text, latest);
}

/**
 * One line of text, cut so that its best marks are in view, with "…" at each cut.
 * Terms that are `shownElsewhere` on the card count for less.
 */
export function excerptOf(
  { text, occurrences, hasTextBefore, hasTextAfter }: Extract,
  frame: Frame,
  shownElsewhere: Term[] = [],
): { text: string; marks: Span[] } {
  const start = startToShow(text, bestStretch(occurrences, frame.visible, shownElsewhere), frame);
  const end = endToShow(text, start, frame);
  const kept = text.slice(start, end).trimEnd();
  const opening = start > 0 || hasTextBefore ? ELLIPSIS : '';
  const closing = end < text.length || hasTextAfter ? ELLIPSIS : '';

  const place = (offset: number): number =>
    opening.length + Math.max(0, Math.min(kept.length, offset - start));
  const inView = occurrences.filter((found) => found.end > start && found.start < start + kept.length);
  const line = opening + kept.replace(/[\t-\r\u2028\u2029]/g, ' ') + closing;
  return {
    text: line,
    // A combining mark that started a line now rests on a space.
    marks: spansOf(inView).map(([from, to]) => [graphemeStart(line, place(from)), place(to)]),
  };
}

import { clipped } from '../model/text';
import type { Span } from '../search/request';

/** Far below the 4,000 characters past which Android's speech engine stays silent. */
export const LONGEST_SENTENCE = 600;

/** Closing punctuation with any quotes after it. Chinese and Japanese leave no space before the next sentence. */
const ENDING = /[.!?…؟।]["'”’»)\]]{0,3}(?=\s)|[。！？]+[”’」』）]*/g;

/** A full stop after a title, an initial, or a number that opens a line. */
const ABBREVIATION = /(?:(?:^|[\s(.])(?:\p{Lu}|Mrs?|Ms|Dr|Prof|St|Sra?|Fig|vs|e\.g|i\.e)|^\d+)\.$/u;
const LONGEST_ABBREVIATION = 7;

function firstSentenceLength(line: string): number {
  ENDING.lastIndex = 0;
  while (ENDING.test(line)) {
    const end = ENDING.lastIndex;
    if (!ABBREVIATION.test(line.slice(Math.max(0, end - LONGEST_ABBREVIATION), end))) return end;
  }
  return line.length;
}

/** The sentences of a text, found as they are asked for. A line's end also ends one, and an overlong one is cut. */
export function* sentencesIn(text: string): Generator<Span> {
  const visible = /\S/g;
  for (let first = visible.exec(text); first; first = visible.exec(text)) {
    const ahead = text.slice(first.index, first.index + LONGEST_SENTENCE + 1);
    const lineEnd = ahead.indexOf('\n');
    const line = lineEnd < 0 ? ahead : ahead.slice(0, lineEnd);
    const lastSpace = line.length > LONGEST_SENTENCE ? line.lastIndexOf(' ') : -1;
    const words = clipped(line, lastSpace > 0 ? lastSpace : LONGEST_SENTENCE).trimEnd();
    visible.lastIndex = first.index + firstSentenceLength(words);
    yield [first.index, visible.lastIndex];
  }
}

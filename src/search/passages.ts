/** Characters that end a word wherever they stand, so the text on each side of one can be read alone. */
const BREAKS = ' \n\t\u00a0\u3000。，、！？；';
const BREAK = new RegExp(`[${BREAKS}]`, 'g');
const SENTENCE_END = /[\n。]|\. /;

const SHORTEST_PASSAGE = 280;

/** The offset just past the first break at or after `offset`, else the end of the text. */
export function breakAfter(text: string, offset: number): number {
  BREAK.lastIndex = offset;
  return BREAK.test(text) ? BREAK.lastIndex : text.length;
}

/** The offset just past the last break before `offset`, else 0. */
export function breakBefore(text: string, offset: number): number {
  let end = offset;
  while (end > 0 && !BREAKS.includes(text.charAt(end - 1))) end--;
  return end;
}

/**
 * Cuts a text between words into pieces a few lines long. A result loads one of them, never a whole note.
 * Cuts fall at the end of a sentence where there is one, so an edit moves only those near it.
 */
export function passagesOf(text: string): string[] {
  const passages: string[] = [];
  for (let start = 0; start < text.length;) {
    const earliest = start + SHORTEST_PASSAGE;
    const toSentenceEnd = text.slice(earliest, earliest + SHORTEST_PASSAGE).search(SENTENCE_END);
    const end = breakAfter(text, earliest + Math.max(0, toSentenceEnd));
    passages.push(text.slice(start, end));
    start = end;
  }
  return passages;
}

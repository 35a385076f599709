// Unicode's rules for what a reader sees as one character. Hermes has no Intl.Segmenter.

const EXTEND = String.raw`\p{M}\p{Emoji_Modifier}\u200c\uff9e\uff9f\u{e0020}-\u{e007f}`;
const PICTURE = String.raw`\p{Extended_Pictographic}`;
const HALF_FLAG = String.raw`[\u{1f1e6}-\u{1f1ff}]`;
const VIRAMA = String.raw`[\u094d\u09cd\u0acd\u0b4d\u0c4d\u0d4d\u1039\u17d2]`;
const CONSONANT =
  String.raw`[\u0915-\u0939\u0958-\u095f\u0978-\u097f\u0995-\u09b9\u09dc-\u09df\u09f0\u09f1\u0a95-\u0ab9\u0af9` +
  String.raw`\u0b15-\u0b39\u0b5c-\u0b5f\u0b71\u0c15-\u0c39\u0c58-\u0c5a\u0d15-\u0d3a\u1000-\u102a\u1780-\u17b3]`;

const INSIDE_GRAPHEME = new RegExp(
  [
    String.raw`(?=[${EXTEND}\u0e33\u0eb3\u200d])(?<=[^\n])`,
    String.raw`(?<=${PICTURE}[${EXTEND}]*\u200d)${PICTURE}`,
    `(?=${HALF_FLAG})(?<=(?<!${HALF_FLAG})(?:${HALF_FLAG}{2})*${HALF_FLAG})`,
    String.raw`(?=${CONSONANT})(?<=${VIRAMA}[\p{M}\u200d]*)`,
    // Korean syllables that are stored as separate letters.
    String.raw`(?<=[\u1100-\u115f])[\u1100-\u115f\uac00-\ud7a3]|(?<=[\u1100-\u11ff\uac00-\ud7a3])[\u1160-\u11ff]`,
    // Signs that are written around the character after them.
    String.raw`(?<=[\u0600-\u0605\u06dd\u070f\u0890\u0891\u08e2\u0d4e]).`,
  ].join('|'),
  'uy',
);

function isInsideGrapheme(text: string, offset: number): boolean {
  const before = text.codePointAt(offset - 1) ?? 0;
  if (before > 0xffff) return true;
  if (offset <= 0 || (before < 0x300 && text.charCodeAt(offset) < 0x300)) return false;
  INSIDE_GRAPHEME.lastIndex = offset;
  return INSIDE_GRAPHEME.test(text);
}

/** The nearest boundary at or before `offset`. */
export function graphemeStart(text: string, offset: number): number {
  let start = offset;
  while (isInsideGrapheme(text, start)) start--;
  return start;
}

/** The nearest boundary at or after `offset`. */
export function graphemeEnd(text: string, offset: number): number {
  let end = offset;
  while (isInsideGrapheme(text, end)) end++;
  return end;
}

// Unicode's rules for what a reader sees as one character. Hermes has no Intl.Segmenter.

const EXTEND = String.raw`\p{M}\p{Emoji_Modifier}\u200c\uff9e\uff9f\u{e0020}-\u{e007f}`;
const PICTURE = String.raw`\p{Extended_Pictographic}`;
const HALF_FLAG = String.raw`[\u{1f1e6}-\u{1f1ff}]`;
/** In the scripts of South and Southeast Asia, these join two consonants into one shape. */
const VIRAMA =
  String.raw`[\u094d\u09cd\u0acd\u0b4d\u0c4d\u0d4d\u1039\u17d2\u1a60\u1b44\u1bab\ua9c0\uaaf6` +
  String.raw`\u{10a3f}\u{11133}\u{113d0}\u{1193e}\u{11a47}\u{11a99}\u{11f42}]`;
/** Signs that are written around the character after them. */
const PREPENDED =
  String.raw`[\u0600-\u0605\u06dd\u070f\u0890\u0891\u08e2\u0d4e\u{110bd}\u{110cd}\u{111c2}\u{111c3}\u{113d1}` +
  String.raw`\u{1193f}\u{11941}\u{11a3a}\u{11a84}-\u{11a89}\u{11d46}\u{11f02}]`;

const INSIDE_GRAPHEME = new RegExp(
  [
    String.raw`(?=[${EXTEND}\u0e33\u0eb3\u200d])(?<=[^\n])`,
    String.raw`(?<=${PICTURE}[${EXTEND}]*\u200d)${PICTURE}`,
    `(?=${HALF_FLAG})(?<=(?<!${HALF_FLAG})(?:${HALF_FLAG}{2})*${HALF_FLAG})`,
    String.raw`(?=\p{Lo})(?<=${VIRAMA}[\p{M}\u200d]*)`,
    // Korean syllables that are stored as separate letters.
    String.raw`(?<=[\u1100-\u115f])[\u1100-\u115f\uac00-\ud7a3]|(?<=[\u1100-\u11ff\uac00-\ud7a3])[\u1160-\u11ff]`,
    `(?<=${PREPENDED}).`,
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

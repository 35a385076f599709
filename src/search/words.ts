// The one scanner behind the index, the query and the highlights. Every function takes folded text.

/** Letters of the scripts that put no spaces between words: Thai, Lao, Burmese, Khmer, Japanese and Chinese. */
const UNSPACED_RANGES =
  String.raw`\u0e01-\u0e3a\u0e40-\u0e4e\u0e81-\u0ece\u1000-\u103f\u1050-\u108f\u1780-\u17d3` +
  String.raw`\u3005-\u3007\u3041-\u309f\u30a1-\u30fa\u30fc-\u30ff\u3105-\u312f\u31f0-\u31ff` +
  String.raw`\u3400-\u4dbf\u4e00-\u9fff\uf900-\ufaff\u{20000}-\u{3fffd}`;

const UNSPACED = `[${UNSPACED_RANGES}]`;
/** A letter, digit or combining mark of any other script. */
const LETTER = String.raw`[^\p{C}\p{Z}\p{P}\p{S}${UNSPACED_RANGES}]`;
const JOINER = "['`-]";

const PICTURE = String.raw`\p{Extended_Pictographic}`;
const EMOJI = String.raw`[\u{1f1e6}-\u{1f1ff}]{2}|${PICTURE}(?:\u200d${PICTURE}|[\u{e0020}-\u{e007f}])*`;
const SPACED_WORD = String.raw`[a-z](?:\+\+|#)|${LETTER}+`;

const WORD = new RegExp(`${SPACED_WORD}|${UNSPACED}+|${EMOJI}`, 'gu');
/** Takes one character of an unspaced run, since a run has any length and a match may start all along it. */
const NEXT_WORD = new RegExp(`${SPACED_WORD}|(${UNSPACED})|${EMOJI}`, 'gu');
const WORD_START = new RegExp(
  String.raw`(?<!${LETTER})${LETTER}|${UNSPACED}|(?<!${PICTURE}\u200d)(?:${EMOJI})`,
  'uy',
);
/** Starts from the joiner, which is rare, and looks back from there. */
const COMPOUND = new RegExp(`${JOINER}(?<=(${LETTER}+).)${LETTER}+(?:${JOINER}${LETTER}+)*`, 'gu');
const ONLY_LETTERS = new RegExp(`^${LETTER}+$`, 'u');
const JOINERS = new RegExp(JOINER, 'g');
const UNSPACED_RUN = new RegExp(`${UNSPACED}+`, 'gu');
/** A far quicker test than the exact one. No unspaced script comes before Thai in Unicode. */
const THAI_OR_LATER = /[\u0e00-\uffff]/;
const STARTS_UNSPACED = new RegExp(`^${UNSPACED}`, 'u');

/** Words that follow each other. The last may be only the start of a word. */
export type Phrase = string[];

/** Each word and emoji. A run of an unspaced script counts as one word, in which a match may start anywhere. */
export function wordsOf(folded: string): string[] {
  return folded.match(WORD) ?? [];
}

export function startsUnspaced(words: string): boolean {
  return STARTS_UNSPACED.test(words);
}

/** Breaks each unspaced run into overlapping pairs and its last character, so that an index can find any part. */
export function inPairs(words: string): string {
  if (!THAI_OR_LATER.test(words)) return words;
  return words.replace(UNSPACED_RUN, (run) =>
    [...run].map((letter, index, letters) => letter + (letters[index + 1] ?? '')).join(' '),
  );
}

export interface Compound {
  start: number;
  /** Without its hyphens and apostrophes: "wifi" for "wi-fi". */
  joined: string;
}

export function compoundsOf(folded: string): Compound[] {
  const compounds: Compound[] = [];
  for (let match = COMPOUND.exec(folded); match; match = COMPOUND.exec(folded)) {
    const head = match[1] ?? '';
    compounds.push({ start: match.index - head.length, joined: head + match[0].replace(JOINERS, '') });
  }
  return compounds;
}

/** The text with each compound written as one word. */
export function withCompoundsJoined(folded: string): string {
  return folded.replace(COMPOUND, (tail) => tail.replace(JOINERS, ''));
}

/** Each pair of words that, as a compound, would be joined into `word`. */
export function halvesOf(word: string): Phrase[] {
  const letters = ONLY_LETTERS.test(word) ? [...word] : [];
  return letters
    .slice(1)
    .map((_, index) => [letters.slice(0, index + 1).join(''), letters.slice(index + 1).join('')]);
}

/** Where `phrase` ends, if it stands at `start`, and whether it ends with a whole word. */
export function phraseAt(
  folded: string,
  start: number,
  phrase: Phrase,
): { end: number; isWhole: boolean } | undefined {
  WORD_START.lastIndex = start;
  if (!WORD_START.test(folded)) return undefined;
  let end = start;
  let isWhole = true;
  for (const wanted of phrase) {
    NEXT_WORD.lastIndex = end;
    const found = NEXT_WORD.exec(folded);
    if (!isWhole || !found || !folded.startsWith(wanted, found.index)) return undefined;
    end = found.index + wanted.length;
    const [word, unspaced] = found;
    isWhole = unspaced ? !startsUnspaced(folded.slice(end, end + 2)) : word === wanted;
  }
  return { end, isWhole };
}

import { clipped } from '../model/text';
import { fold } from './fold';
import { halvesOf, withCompoundsJoined, wordsOf, type Phrase } from './words';

/** The rest of a longer query is not read, which can only widen its results. */
const LONGEST_QUERY = 1000;

const QUOTE = /["“”„‟«»]/;
/** Other punctuation holds an address, a time or a number together, and so does the comma in 1,000. */
const TERM_BREAK = /[\s;!?*^|()[\]{}<>—、。]|,(?!\d)|\.{2,}/;
/** An emoji is a term of its own even when no space was typed beside it. */
const EMOJI_WORD = /^\p{S}|^\p{Extended_Pictographic}/u;

/** Each letter adds a phrase to look up, so the words of a longer quotation are not tried as compounds. */
const LONGEST_SPLIT_PHRASE = 60;

/** One thing that a note must contain. */
export interface Term {
  /** Any will do: "e-mail" is `e mail` or `email`. */
  spellings: Phrase[];
  /** More spellings, for a note that has a word as a compound: with "Wi-Fi", `wifi code` is also `wi fi code`. */
  byCompound?: Map<string, Phrase[]>;
}

export interface Query {
  terms: Term[];
  /** Every word, in the order typed. */
  words: Phrase;
}

function termOf(folded: string): Term {
  const joined = withCompoundsJoined(folded);
  return { spellings: joined === folded ? [wordsOf(folded)] : [wordsOf(folded), wordsOf(joined)] };
}

/** The phrase with `word` cut in two, at each place where it might have a hyphen or an apostrophe. */
function splitsOf(phrase: Phrase, word: string): Phrase[] {
  return halvesOf(word).map((halves) => phrase.flatMap((each) => (each === word ? halves : each)));
}

function quotedTerm(folded: string): Term {
  const phrase = wordsOf(folded);
  const tried = phrase.length > 1 && folded.length <= LONGEST_SPLIT_PHRASE ? phrase : [];
  const splits = tried.map((word) => [word, splitsOf(phrase, word)] as const);
  return { ...termOf(folded), byCompound: new Map(splits.filter(([, phrases]) => phrases.length > 0)) };
}

function unquotedTerms(folded: string): Term[] {
  return folded.split(TERM_BREAK).flatMap((piece) => {
    const words = wordsOf(piece);
    return words.some((word) => EMOJI_WORD.test(word)) ? words.map(termOf) : [termOf(piece)];
  });
}

/** Reads what was typed. Quotes are the only syntax, an open one runs to the end, and no text is an error. */
export function parseQuery(text: string): Query {
  const folded = fold(clipped(text.trim(), LONGEST_QUERY));
  const terms = folded
    .split(QUOTE)
    .flatMap((part, index) => (index % 2 === 1 ? [quotedTerm(part)] : unquotedTerms(part)))
    .filter(({ spellings: [phrase] }) => phrase?.length);
  return {
    terms: [...new Map(terms.map((term) => [term.spellings.join(' '), term])).values()],
    words: wordsOf(folded),
  };
}

/** False for text that gives nothing to look for, such as spaces and punctuation. */
export function hasSearchWords(text: string): boolean {
  return parseQuery(text).terms.length > 0;
}

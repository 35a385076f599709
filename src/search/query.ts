import { clipped } from '../model/text';
import { fold } from './fold';
import { withCompoundsJoined, wordsOf, type Phrase } from './words';

/** The rest of a longer query is not read, which can only widen its results. */
const LONGEST_QUERY = 1000;

const QUOTE = /["“”„‟«»]/;
/** Other punctuation holds an address, a time or a number together, and so does the comma in 1,000. */
const TERM_BREAK = /[\s;!?*^|()[\]{}<>—、。]|,(?!\d)|\.{2,}/;
/** An emoji is a term of its own even when no space was typed beside it. */
const EMOJI_WORD = /^\p{S}|^\p{Extended_Pictographic}/u;

/** One thing that a note must contain, in any of its spellings: "e-mail" is `e mail` or `email`. */
export type Term = Phrase[];

export interface Query {
  terms: Term[];
  /** Every word, in the order typed. */
  words: Phrase;
}

function termOf(folded: string): Term {
  const joined = withCompoundsJoined(folded);
  return joined === folded ? [wordsOf(folded)] : [wordsOf(folded), wordsOf(joined)];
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
    .flatMap((part, index) => (index % 2 === 1 ? [termOf(part)] : unquotedTerms(part)))
    .filter(([phrase]) => phrase?.length);
  return {
    terms: [...new Map(terms.map((term) => [term.join(' '), term])).values()],
    words: wordsOf(folded),
  };
}

/** False for text that gives nothing to look for, such as spaces and punctuation. */
export function hasSearchWords(text: string): boolean {
  return parseQuery(text).terms.length > 0;
}

import { dayEnd, dayStart } from '../../model/days';
import { parseQuery, type Query, type Term } from '../../search/query';
import type { SearchFilters, SearchRequest } from '../../search/request';
import { inPairs, startsUnspaced, type Phrase } from '../../search/words';
import { Fragment, fragment, joinFragments } from './fragment';
import { GAP, labelsWanted, TRASHED } from './labels';
import type { WordTable } from './tables';

/** A request, read once for all the statements that answer it. */
export interface Search extends Query {
  /** FTS5 expressions that the filters add. */
  labels: string[];
  /** The exact test of a date range, on `searchEntries`. */
  dayTest: Fragment | undefined;
}

/** How a phrase ends: with the start of a word, or with a whole one. */
export type Ending = 'prefix' | 'whole';

/** Words and labels never hold a double quote, so quoting is all that keeps them from being read as syntax. */
export const quoted = (words: string): string => `"${words}"`;

const anyOf = (expressions: string[]): string => `(${expressions.join(' OR ')})`;

export function dayTestOf({ from, to }: SearchFilters): Fragment | undefined {
  if (!from && !to) return undefined;
  return fragment`iif(calendarDate IS NULL,
    createdAt >= ${from ? dayStart(from) : Number.MIN_SAFE_INTEGER}
      AND createdAt < ${to ? dayEnd(to) : Number.MAX_SAFE_INTEGER},
    calendarDate BETWEEN ${from || '0000-01-01'} AND ${to || '9999-12-31'})`;
}

/** Nothing for a request without words or filters, which finds no note. */
export function searchOf(request: SearchRequest): Search | undefined {
  const query = parseQuery(request.text);
  const labels = labelsWanted(request).map((choices) => anyOf(choices.map(quoted)));
  if (query.terms.length === 0 && labels.length === 0) return undefined;
  return { ...query, labels, dayTest: dayTestOf(request) };
}

export function phraseExpression(phrase: Phrase, ending: Ending): string {
  const last = phrase.at(-1) ?? '';
  const tokens = inPairs(phrase.join(' '));
  // The last pair of a run holds its last character already.
  if (inPairs(last) !== last) return quoted(tokens.slice(0, tokens.lastIndexOf(' ')));
  return ending === 'prefix' || startsUnspaced(last) ? `${quoted(tokens)}*` : quoted(tokens);
}

export function termExpressions(terms: Term[], ending: Ending = 'prefix'): string[] {
  const each = (phrases: Phrase[]): string[] => phrases.map((phrase) => phraseExpression(phrase, ending));
  // Only a compound is indexed after a gap.
  const ifCompound = ([word, splits]: [string, Phrase[]]): string =>
    `(${quoted(`${GAP} ${word}`)} AND ${anyOf(each(splits))})`;
  return terms.map(({ spellings, byCompound = [] }) =>
    anyOf([...each(spellings), ...[...byCompound].map(ifCompound)]),
  );
}

/** Selects the `slot` of each note that passes the filters and matches all of `expressions`. */
export function selectMatches(
  table: WordTable,
  { terms, labels, dayTest }: Search,
  { expressions = termExpressions(terms), inTrash = false } = {},
): Fragment {
  const match = `(${[...expressions, ...labels].join(' AND ')}) ${inTrash ? 'AND' : 'NOT'} ${quoted(TRASHED)}`;
  const matches = fragment`SELECT found.rowid AS slot FROM ${new Fragment(table)}(${match}) AS found`;
  return dayTest
    ? fragment`${matches} CROSS JOIN searchEntries ON searchEntries.slot = found.rowid WHERE ${dayTest}`
    : matches;
}

/** Whether a column of spaced words holds the phrase, as 1 or 0. */
export function holdsPhrase(column: string, phrase: Phrase, ending: Ending = 'prefix'): Fragment {
  const words = phrase.join(' ');
  const needle = `${startsUnspaced(words) ? '' : ' '}${words}${ending === 'whole' ? ' ' : ''}`;
  // GLOB is quicker than `instr`, and no word has one of its wildcards.
  return new Fragment(`(${column} GLOB ?)`, [`*${needle}*`]);
}

/** Whether a column of spaced words holds the term in any spelling, as 1 or 0. */
export function holdsTerm(column: string, term: Term): Fragment {
  const spellings = term.spellings.map((phrase) => holdsPhrase(column, phrase));
  return fragment`(${joinFragments(spellings, ' OR ')})`;
}

/** More terms than this add cost, and nothing to the choice of a best note or passage. */
const MOST_TERMS_WEIGHED = 8;

/** The longest terms first, since they tend to be the rarest. */
export function tellingTerms(terms: Term[]): Term[] {
  const lengthOf = ({ spellings: [phrase = []] }: Term): number => phrase.join('').length;
  return [...terms].sort((first, second) => lengthOf(second) - lengthOf(first)).slice(0, MOST_TERMS_WEIGHED);
}

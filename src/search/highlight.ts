import { once } from 'es-toolkit/function';
import { foldTraceably } from './fold';
import { graphemeEnd, graphemeStart } from './graphemes';
import { parseQuery, type Term } from './query';
import type { Span } from './request';
import { compoundsOf, phraseAt, type Compound, type Phrase } from './words';

/** One place where a text has one of a query's terms. */
export interface Occurrence {
  start: number;
  end: number;
  term: Term;
  isWhole: boolean;
}

/** Where `prefix` ends in the compound at `start`, stepping over its hyphens and apostrophes. */
function endInCompound(folded: string, start: number, prefix: string): number {
  let end = start;
  for (let matched = 0; matched < prefix.length; end++) if (folded[end] === prefix[matched]) matched++;
  return end;
}

function spellingsWith(compounds: Compound[], { spellings, byCompound }: Term): Phrase[] {
  const words = new Set(compounds.map(({ joined }) => joined));
  return [...spellings, ...[...words].flatMap((word) => byCompound?.get(word) ?? [])];
}

/** Every occurrence of each term, in whole graphemes of `text` and in its order. They may overlap. */
export function occurrencesIn(text: string, terms: Term[]): Occurrence[] {
  if (terms.length === 0) return [];
  const { folded, unfold } = foldTraceably(text);
  const occurrences: Occurrence[] = [];
  const compounds = once(() => compoundsOf(folded));

  const add = (term: Term, start: number, end: number, isWhole: boolean): void => {
    const span = unfold(start, end);
    occurrences.push({ start: graphemeStart(text, span[0]), end: graphemeEnd(text, span[1]), term, isWhole });
  };

  for (const term of terms) {
    for (const phrase of term.byCompound ? spellingsWith(compounds(), term) : term.spellings) {
      const first = phrase[0] ?? '';
      for (let start = folded.indexOf(first); start >= 0; start = folded.indexOf(first, start + 1)) {
        const found = phraseAt(folded, start, phrase);
        if (found) add(term, start, found.end, found.isWhole);
      }
      if (phrase.length > 1 || first.length === 1) continue;
      for (const { start, joined } of compounds()) {
        if (joined.startsWith(first)) add(term, start, endInCompound(folded, start, first), joined === first);
      }
    }
  }
  return occurrences.sort((first, second) => first.start - second.start);
}

/** The spans that sorted occurrences cover, with overlapping ones made one. */
export function spansOf(occurrences: Occurrence[]): Span[] {
  const spans: Span[] = [];
  let last: Span | undefined;
  for (const { start, end } of occurrences) {
    if (last && start < last[1]) last[1] = Math.max(last[1], end);
    else spans.push((last = [start, end]));
  }
  return spans;
}

/** What to highlight in `text`: each of the query's terms that occurs, whether or not the others do. */
export function marksIn(text: string, query: string): Span[] {
  return spansOf(occurrencesIn(text, parseQuery(query).terms));
}

import { noteDay } from '../../model/days';
import type { Note } from '../../model/entities';
import { excerptOf, SNIPPET_FRAME, TITLE_FRAME, type Extract } from '../../search/excerpt';
import { occurrencesIn, spansOf } from '../../search/highlight';
import { breakAfter, breakBefore } from '../../search/passages';
import type { Query, Term } from '../../search/query';
import type { SearchHit } from '../../search/request';
import type { Sql } from '../driver/contract';
import { mediaKindsFrom } from '../noteReads';
import { fragment, joinFragments, type Fragment } from './fragment';
import { holdsPhrase, holdsTerm, tellingTerms } from './matching';

/** Characters that are loaded around a passage, as context for a match near one of its ends. */
const MARGIN_BEFORE = 40;
const MARGIN_AFTER = 120;

interface HitRow extends Pick<Note, 'id' | 'folderId' | 'calendarDate' | 'createdAt'> {
  slot: number;
  shownTitle: string;
  mediaKinds: string;
  /** 1 when the first line stands in for the title and is left out of the snippet, as on Home. */
  skipsFirstLine: number;
  text: string;
  hasTextBefore: number | null;
  hasTextAfter: number | null;
}

/**
 * Where the best passage starts. It has the most telling term that the title lacks, which rules most passages out
 * at one test each. Of those that do, it has the most other terms, then the whole query as a phrase.
 */
function bestPassage({ terms, words }: Query): Fragment {
  const telling = tellingTerms(terms);
  const inPassage = telling.map((term) => holdsTerm('words', term));
  if (!inPassage[0]) return fragment`0`;
  const cases = telling.map(
    (term) => fragment`WHEN NOT ${holdsTerm('titleWords', term)} THEN ${holdsTerm('words', term)}`,
  );
  const merits = [...(terms.length > 1 ? inPassage : []), holdsPhrase('words', words, 'whole')];
  return fragment`coalesce((
    SELECT start FROM searchPassages
    WHERE slot = entry.slot AND CASE ${joinFragments(cases, ' ')} ELSE ${inPassage[0]} END
    ORDER BY ${joinFragments(merits, ' + ')} DESC, start LIMIT 1), 0)`;
}

/** A note without a passage at `start`, such as a short one, comes with all its text. */
function readRows(sql: Sql, slots: number[], start: Fragment): Promise<HitRow[]> {
  const { text, params } = fragment`
    SELECT entry.slot, notes.id, shownTitle, folderId, mediaKinds, notes.calendarDate, notes.createdAt,
      trim(title) = '' AND instr(snippet, shownTitle) <> 1 AS skipsFirstLine,
      iif(start IS NULL, plainText, substr(plainText, 1 + max(0, start - ${MARGIN_BEFORE}),
        min(start, ${MARGIN_BEFORE}) + length + ${MARGIN_AFTER})) AS text,
      start > ${MARGIN_BEFORE} AS hasTextBefore,
      start + length + ${MARGIN_AFTER} < size AS hasTextAfter
    FROM json_each(${JSON.stringify(slots)}) AS page
      CROSS JOIN searchEntries AS entry ON entry.slot = page.value
      CROSS JOIN notes ON notes.id = entry.noteId AND deletedAt IS NULL
      CROSS JOIN noteBodies ON noteBodies.noteId = entry.noteId
      LEFT JOIN searchPassages AS passage ON passage.slot = entry.slot AND passage.start = ${start}`;
  return sql.all(text, params);
}

/** The row's text without the words that its margins cut through. */
function bodyOf(row: HitRow, terms: Term[]): Extract {
  const hasTextBefore = row.hasTextBefore === 1;
  const hasTextAfter = row.hasTextAfter === 1;
  let text = hasTextAfter ? row.text.slice(0, breakBefore(row.text, row.text.length)) : row.text;
  if (hasTextBefore) text = text.slice(breakAfter(text, 0));
  text = text.trim();
  if (!hasTextBefore && row.skipsFirstLine) text = text.slice(row.shownTitle.length).trimStart();
  return { text, occurrences: occurrencesIn(text, terms), hasTextBefore, hasTextAfter };
}

function hitOf(row: HitRow, terms: Term[]): SearchHit {
  const inTitle = occurrencesIn(row.shownTitle, terms);
  const title = excerptOf({ text: row.shownTitle, occurrences: inTitle }, TITLE_FRAME);
  const termsInTitle = inTitle.map(({ term }) => term);
  const snippet = excerptOf(bodyOf(row, terms), SNIPPET_FRAME, termsInTitle);
  return {
    id: row.id,
    title: title.text,
    titleMarks: title.marks,
    fullTitle: row.shownTitle,
    fullTitleMarks: spansOf(inTitle),
    snippet: snippet.text,
    snippetMarks: snippet.marks,
    folderId: row.folderId,
    day: noteDay(row),
    mediaKinds: mediaKindsFrom(row.mediaKinds),
  };
}

/** What the screen shows for these slots, in their order. */
export async function readHits(sql: Sql, slots: number[], query: Query): Promise<SearchHit[]> {
  if (slots.length === 0) return [];
  const hits: SearchHit[] = [];
  for (const row of await readRows(sql, slots, bestPassage(query))) {
    const hit = hitOf(row, query.terms);
    // A quoted phrase that runs from one passage into the next is in neither, so the whole note is read for it.
    const isUnmarked = query.terms.length > 0 && hit.titleMarks.length + hit.snippetMarks.length === 0;
    const [wholeNote] = isUnmarked ? await readRows(sql, [row.slot], fragment`NULL`) : [];
    hits.push(wholeNote ? hitOf(wholeNote, query.terms) : hit);
  }
  return hits;
}

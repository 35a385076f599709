import { noteDay } from '../../model/days';
import type { Note } from '../../model/entities';
import { excerptOf, SNIPPET_FRAME, TITLE_FRAME, type Extract } from '../../search/excerpt';
import { occurrencesIn, spansOf } from '../../search/highlight';
import { breakAfter, breakBefore } from '../../search/passages';
import type { Query, Term } from '../../search/query';
import type { SearchHit } from '../../search/request';
import type { Sql } from '../driver/contract';
import { mediaKindsFrom } from '../noteReads';
import { fragment, type Fragment } from './fragment';
import { holdsPhrase, sumOverTerms } from './matching';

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

/** The passage with the most terms. Those that the title lacks count double, and so does the query as a phrase. */
function bestPassage({ terms, words }: Query): Fragment {
  const passages = fragment`SELECT rowid FROM searchPassages WHERE slot = entry.slot`;
  if (terms.length === 0) return fragment`(${passages} AND start = 0)`;
  const termScore = sumOverTerms(
    terms,
    (isIn) => fragment`iif(${isIn('words')}, 2 - ${isIn('titleWords')}, 0)`,
  );
  return fragment`(SELECT rowid FROM (
    SELECT rowid, start, ${termScore} + 0.5 * ${holdsPhrase('words', words, 'whole')} AS score
    FROM searchPassages WHERE slot = entry.slot) ORDER BY score DESC, start LIMIT 1)`;
}

/** A note for which `passage` is null, as it is for a short one, comes with all its text. */
function readRows(sql: Sql, slots: number[], passage: Fragment): Promise<HitRow[]> {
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
      LEFT JOIN searchPassages AS passage ON passage.rowid = ${passage}`;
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

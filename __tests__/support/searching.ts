import { importTransaction } from '../../src/db/bulkTransactions';
import type { Database, Sql } from '../../src/db/driver/contract';
import { importNotes, type ImportedNote } from '../../src/db/noteWrites';
import { findNotes, type SearchCursor } from '../../src/db/search/findNotes';
import { docOf, paragraphsOf } from '../../src/document/nodes';
import type { SearchHit, SearchRequest, Span } from '../../src/search/request';

/** Every page of a search. */
export async function allHits(sql: Sql, asked: string | Partial<SearchRequest>) {
  const request = typeof asked === 'string' ? { text: asked } : { text: '', ...asked };
  const hits: SearchHit[] = [];
  for (let cursor: SearchCursor | null | undefined; cursor !== null;) {
    const page = await findNotes(sql, request, cursor);
    hits.push(...page.hits);
    cursor = page.next;
  }
  return hits;
}

export async function foundIds(sql: Sql, asked: string | Partial<SearchRequest>) {
  return (await allHits(sql, asked)).map(({ id }) => id);
}

export const markedIn = (text: string, marks: Span[]) => marks.map((span) => text.slice(...span));

/** What a result's card highlights: in the title, then in the snippet. */
export const markedOn = (hit: SearchHit) => [
  ...markedIn(hit.title, hit.titleMarks),
  ...markedIn(hit.snippet, hit.snippetMarks),
];

/** Numbered lines with no letters in them, to put a match far into a note. */
export const filler = (lines: number) =>
  Array.from({ length: lines }, (_, line) => `00${line} 000 000 000 000 000 000 000`).join('\n');

/** Stores many notes at once. Unless they say otherwise, each is newer than the one before and has its title as id. */
export function importTextNotes(
  db: Database,
  notes: Partial<ImportedNote>[],
  transaction = importTransaction,
) {
  const whole = notes.map(({ title = '', plainText = '', ...rest }, index) => ({
    id: title,
    title,
    plainText,
    bodyJson: JSON.stringify(docOf(paragraphsOf(plainText))),
    folderId: null,
    categoryIds: [],
    attachmentIds: [],
    pinned: false,
    calendarDate: null,
    createdAt: index,
    updatedAt: index,
    deletedAt: null,
    ...rest,
  }));
  return transaction(db, (tx) => importNotes(tx, whole, 0));
}

/** The part of an edit that makes a note's body some text and one picture. */
export function withPicture(noteId: string, text = '') {
  const id = `picture of ${noteId}`;
  const file = { localUri: 'media/picture.png', mimeType: 'image/png', sizeBytes: 1, width: 1, height: 1 };
  const unused = { durationMs: null, thumbnailUri: null, strokesJson: null, removedAt: null };
  return {
    body: docOf([...paragraphsOf(text), { type: 'attachment', attrs: { id } }]),
    attachments: [{ id, noteId, kind: 'image' as const, createdAt: 0, updatedAt: 0, ...file, ...unused }],
  };
}

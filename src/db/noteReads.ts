import type { AttachmentKind, Note } from '../model/entities';
import type { NoteSummary } from '../model/noteSummary';
import type { Sql, SqlValue } from './driver/contract';

export const NOTES_PER_PAGE = 40;

type SummaryRow = Omit<NoteSummary, 'pinned' | 'mediaKinds'> & { pinned: number; mediaKinds: string };

export type StoredContent = Pick<Note, 'title' | 'bodyJson' | 'plainText' | 'deletedAt'>;
export type NoteFiling = Pick<Note, 'folderId' | 'categoryIds'>;

export function mediaKindsFrom(column: string): AttachmentKind[] {
  return column === '' ? [] : (column.split(',') as AttachmentKind[]);
}

/** Summaries of the notes that `clauses` (WHERE, ORDER BY, LIMIT) select. */
export async function selectSummaries(sql: Sql, clauses: string, params: SqlValue[]): Promise<NoteSummary[]> {
  const rows = await sql.all<SummaryRow>(
    `SELECT id, folderId, pinned, calendarDate, createdAt, updatedAt, deletedAt, mediaKinds, shownTitle, snippet,
       (SELECT min(fireAt) FROM reminders WHERE noteId = notes.id AND state = 'scheduled') AS remindAt
     FROM notes ${clauses}`,
    params,
  );
  return rows.map((row) => ({
    ...row,
    pinned: row.pinned === 1,
    mediaKinds: mediaKindsFrom(row.mediaKinds),
  }));
}

/** A page of Home: pinned first, then most recently updated. `folderId` is `null` for Unfiled, absent for all. */
export function listNotes(sql: Sql, folderId?: string | null, after?: NoteSummary): Promise<NoteSummary[]> {
  return selectSummaries(
    sql,
    `WHERE deletedAt IS NULL
       ${folderId === undefined ? '' : 'AND folderId IS ?'}
       ${after ? 'AND (pinned, updatedAt, id) < (?, ?, ?)' : ''}
     ORDER BY pinned DESC, updatedAt DESC, id DESC LIMIT ${NOTES_PER_PAGE}`,
    [
      ...(folderId === undefined ? [] : [folderId]),
      ...(after ? [Number(after.pinned), after.updatedAt, after.id] : []),
    ],
  );
}

export async function readContent(sql: Sql, id: string): Promise<StoredContent | undefined> {
  const [content] = await sql.all<StoredContent>(
    'SELECT title, deletedAt, plainText, bodyJson FROM notes JOIN noteBodies ON noteId = id WHERE id = ?',
    [id],
  );
  return content;
}

export async function readFiling(sql: Sql, id: string): Promise<NoteFiling | undefined> {
  const [row] = await sql.all<{ folderId: string | null; categoryIds: string }>(
    `SELECT folderId, (SELECT json_group_array(categoryId) FROM noteCategories WHERE noteId = notes.id) AS categoryIds
     FROM notes WHERE id = ?`,
    [id],
  );
  return row && { folderId: row.folderId, categoryIds: JSON.parse(row.categoryIds) };
}

import { attachmentIdsOf, type DocNode } from '../document/nodes';
import { plainTextOf } from '../document/plainText';
import type { Attachment, AttachmentKind, Day, Instant } from '../model/entities';
import { headlineOf } from '../model/noteSummary';
import { storable } from '../model/text';
import type { Database, Sql } from './driver/contract';
import { upsertRow } from './upsert';

export interface NoteEdit {
  id: string;
  title: string;
  body: DocNode;
  /** New or changed rows, whose files are already in place. */
  attachments?: Attachment[];
  /** Where a new note starts out. A stored note keeps its own. */
  folderId?: string | null;
  calendarDate?: Day | null;
}

async function mediaKindsOf(tx: Sql, ids: string[], unsaved: Attachment[]): Promise<AttachmentKind[]> {
  if (ids.length === 0) return [];
  const stored = await tx.all<Pick<Attachment, 'id' | 'kind'>>(
    'SELECT id, kind FROM attachments WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  const kinds = new Map([...stored, ...unsaved].map(({ id, kind }) => [id, kind]));
  return [...new Set(ids.flatMap((id) => kinds.get(id) ?? []))];
}

/** Writes a note's title, body and media, and all that is derived from them, in one transaction. */
export async function writeNote(db: Database, edit: NoteEdit, now: Instant): Promise<void> {
  const { id, body, attachments = [], folderId = null, calendarDate = null } = edit;
  const title = storable(edit.title);
  const plainText = storable(plainTextOf(body));
  const shownIds = attachmentIdsOf(body);

  await db.transaction(async (tx) => {
    const mediaKinds = await mediaKindsOf(tx, shownIds, attachments);
    const { shownTitle, snippet } = headlineOf(title, plainText, mediaKinds);
    await tx.run(
      `INSERT INTO notes (id, folderId, calendarDate, createdAt, updatedAt, mediaKinds, title, shownTitle, snippet)
       VALUES (?, (SELECT id FROM folders WHERE id = ?), ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET updatedAt = excluded.updatedAt, mediaKinds = excluded.mediaKinds,
         title = excluded.title, shownTitle = excluded.shownTitle, snippet = excluded.snippet`,
      [id, folderId, calendarDate, now, now, mediaKinds.join(), title, shownTitle, snippet],
    );
    await tx.run(
      `INSERT INTO noteBodies (noteId, plainText, bodyJson) VALUES (?, ?, ?)
       ON CONFLICT (noteId) DO UPDATE SET plainText = excluded.plainText, bodyJson = excluded.bodyJson`,
      [id, plainText, JSON.stringify(body)],
    );
    for (const attachment of attachments) await upsertRow(tx, 'attachments', attachment);
    await tx.run(
      `UPDATE attachments
       SET removedAt = iif(id IN (SELECT value FROM json_each(?)), NULL, coalesce(removedAt, ?))
       WHERE noteId = ?`,
      [JSON.stringify(shownIds), now, id],
    );
  });
}

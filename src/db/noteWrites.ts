import { attachmentIdsOf, type DocNode } from '../document/nodes';
import { plainTextOf } from '../document/plainText';
import type { Attachment, AttachmentKind, Day, Instant, Note } from '../model/entities';
import { headlineOf, type NoteHeadline } from '../model/noteSummary';
import { storable } from '../model/text';
import type { Database, Sql } from './driver/contract';
import { indexNote } from './search/upkeep';
import { upsertRow, upsertRows } from './upsert';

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

/** A whole note from outside, with storable text. */
export interface ImportedNote extends Note {
  /** The ids of its body's media blocks. */
  attachmentIds: string[];
}

const LONG_TEXT_BYTES = 4000;

type KindsById = Map<string, AttachmentKind>;

async function readKinds(tx: Sql, ids: string[], unsaved: Attachment[] = []): Promise<KindsById> {
  if (ids.length === 0) return new Map();
  const stored = await tx.all<Pick<Attachment, 'id' | 'kind'>>(
    'SELECT id, kind FROM attachments WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return new Map([...stored, ...unsaved].map(({ id, kind }) => [id, kind]));
}

/** The columns that let a list show a note without loading its body. */
function summaryColumns(
  { title, plainText, attachmentIds }: Pick<ImportedNote, 'title' | 'plainText' | 'attachmentIds'>,
  kinds: KindsById,
): NoteHeadline & { mediaKinds: string } {
  const mediaKinds = [...new Set(attachmentIds.flatMap((id) => kinds.get(id) ?? []))];
  return { mediaKinds: mediaKinds.join(), ...headlineOf(title, plainText, mediaKinds) };
}

/** Records which of these notes' attachments have left their bodies, and which have come back. */
async function markRemovedMedia(tx: Sql, noteIds: string[], shownIds: string[], now: Instant): Promise<void> {
  await tx.run(
    `UPDATE attachments
     SET removedAt = iif(id IN (SELECT value FROM json_each(?)), NULL, coalesce(removedAt, ?))
     WHERE noteId IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(shownIds), now, JSON.stringify(noteIds)],
  );
}

/** A note's stored text, if it is so long that comparing with it costs less than scanning it all again. */
async function readLongText(tx: Sql, id: string): Promise<string | undefined> {
  const [row] = await tx.all<Pick<Note, 'plainText'>>(
    `SELECT plainText FROM noteBodies WHERE noteId = ? AND octet_length(plainText) > ${LONG_TEXT_BYTES}`,
    [id],
  );
  return row?.plainText;
}

/** Writes a note's title, body and media, all that is derived from them and its index entry, in one transaction. */
export async function writeNote(db: Database, edit: NoteEdit, now: Instant): Promise<void> {
  const { id, body, attachments = [], folderId = null, calendarDate = null } = edit;
  const title = storable(edit.title);
  const plainText = storable(plainTextOf(body));
  const attachmentIds = attachmentIdsOf(body);

  await db.transaction(async (tx) => {
    const textBefore = await readLongText(tx, id);
    const kinds = await readKinds(tx, attachmentIds, attachments);
    const { shownTitle, snippet, mediaKinds } = summaryColumns({ title, plainText, attachmentIds }, kinds);
    await tx.run(
      `INSERT INTO notes (id, folderId, calendarDate, createdAt, updatedAt, mediaKinds, title, shownTitle, snippet)
       VALUES (?, (SELECT id FROM folders WHERE id = ?), ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET updatedAt = excluded.updatedAt, mediaKinds = excluded.mediaKinds,
         title = excluded.title, shownTitle = excluded.shownTitle, snippet = excluded.snippet`,
      [id, folderId, calendarDate, now, now, mediaKinds, title, shownTitle, snippet],
    );
    await upsertRows(tx, 'noteBodies', [{ noteId: id, plainText, bodyJson: JSON.stringify(body) }], 'noteId');
    for (const attachment of attachments) await upsertRow(tx, 'attachments', attachment);
    await markRemovedMedia(tx, [id], attachmentIds, now);
    await indexNote(tx, id, textBefore);
  });
}

/**
 * Stores a batch of notes as they are, over any with their ids. Call it in an `importTransaction`, after storing
 * their folders, categories and attachments. A folder or category that does not exist is left off.
 */
export async function importNotes(tx: Sql, notes: ImportedNote[], now: Instant): Promise<void> {
  const noteIds = notes.map(({ id }) => id);
  const shownIds = notes.flatMap(({ attachmentIds }) => attachmentIds);
  const kinds = await readKinds(tx, shownIds);
  const folders = await tx.all<{ id: string | null }>('SELECT id FROM folders');
  const folderIds = new Set(folders.map(({ id }) => id));

  const rows = notes.map((note) => {
    const { id, title, pinned, calendarDate, createdAt, updatedAt, deletedAt } = note;
    const folderId = folderIds.has(note.folderId) ? note.folderId : null;
    return {
      id,
      title,
      folderId,
      pinned,
      calendarDate,
      createdAt,
      updatedAt,
      deletedAt,
      ...summaryColumns(note, kinds),
    };
  });
  const bodies = notes.map(({ id, plainText, bodyJson }) => ({ noteId: id, plainText, bodyJson }));
  const tags = notes.flatMap(({ id, categoryIds }) => categoryIds.map((categoryId) => [id, categoryId]));

  await upsertRows(tx, 'notes', rows);
  await upsertRows(tx, 'noteBodies', bodies, 'noteId');
  await markRemovedMedia(tx, noteIds, shownIds, now);
  await tx.run('DELETE FROM noteCategories WHERE noteId IN (SELECT value FROM json_each(?))', [
    JSON.stringify(noteIds),
  ]);
  await tx.run(
    `INSERT OR IGNORE INTO noteCategories (noteId, categoryId)
     SELECT value ->> 0, categories.id FROM json_each(?) CROSS JOIN categories ON categories.id = value ->> 1`,
    [JSON.stringify(tags)],
  );
}

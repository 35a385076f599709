import { writeCategory } from '../../src/db/categoryTable';
import type { Database } from '../../src/db/driver/contract';
import { writeFolder } from '../../src/db/folderTable';
import { pinNote, tagNote, trashNote } from '../../src/db/noteFiling';
import { writeNote, type NoteEdit } from '../../src/db/noteWrites';
import { writeSettings } from '../../src/db/settingsTable';
import { upsertRow } from '../../src/db/upsert';
import { attachmentBlock, docOf, paragraphsOf } from '../../src/document/nodes';
import type { Attachment } from '../../src/model/entities';
import { phoneDisk } from './phoneDisk';

export const NOW = Date.UTC(2027, 0, 7, 12);
export const DAY = 86_400_000;
export const WRITTEN = NOW - DAY;

/** An attachment's row, with its file put on the faked phone. */
export function storedMedia(id: string, content: Uint8Array | string, more: Partial<Attachment> = {}) {
  const localUri = more.localUri ?? `media/${id}.png`;
  phoneDisk.put('document/media', localUri.slice('media/'.length), content);
  if (more.thumbnailUri) phoneDisk.put('document', more.thumbnailUri, `thumbnail of ${id}`);
  const unset = {
    durationMs: null,
    width: null,
    height: null,
    thumbnailUri: null,
    strokesJson: null,
    removedAt: null,
  };
  const file = { kind: 'image', localUri, mimeType: 'image/png', sizeBytes: content.length };
  return { id, ...unset, ...file, createdAt: WRITTEN, updatedAt: WRITTEN, ...more };
}

export function putNote(
  db: Database,
  {
    id,
    text = '',
    media = [],
    at = WRITTEN,
    ...more
  }: Partial<NoteEdit> & { id: string; text?: string; media?: Attachment[]; at?: number },
) {
  const body = docOf([...paragraphsOf(text), ...media.map((row) => attachmentBlock(row.id))]);
  const attachments = media.map((row) => ({ ...row, noteId: id }));
  return writeNote(db, { id, title: id, body, attachments, ...more }, at);
}

export const putFolder = (db: Database, id: string, name: string, at = WRITTEN) =>
  writeFolder(db, { id, name, color: '#2563eb' }, at);

const updatedAt = WRITTEN;

export const PLANS = {
  todoLists: { id: 'errands', title: 'Errands', createdAt: WRITTEN, updatedAt, deletedAt: null },
  todoItems: {
    id: 'stamps',
    listId: 'errands',
    text: 'Buy stamps',
    done: 1,
    dueAt: NOW + DAY,
    sortIndex: 0,
    updatedAt,
  },
  reminders: {
    id: 'weekly',
    noteId: 'Lab',
    todoItemId: null,
    fireAt: NOW + DAY,
    anchor: '2027-01-08T12:00',
    repeat: 'weekly',
    notificationId: null,
    state: 'scheduled',
    updatedAt,
  },
  goals: {
    id: 'run',
    title: 'Run',
    target: 42.195,
    current: 0.1 + 0.2,
    unit: 'km',
    deadline: '2027-06-30',
    state: 'active',
    updatedAt,
  },
  goalEntries: { id: 'jog', goalId: 'run', delta: 0.1 + 0.2, at: WRITTEN },
};

/** Fills a notebook with every kind of entity. */
export async function fillNotebook(db: Database) {
  await putFolder(db, 'work', 'Work');
  await writeCategory(db, { id: 'ideas', name: 'Ideas' }, WRITTEN);
  const sketch = storedMedia('sketch', 'pixels of the sketch', {
    kind: 'drawing',
    strokesJson: '{"strokes":[]}',
    width: 4,
    height: 3,
  });
  const clip = storedMedia('clip', 'frames of the clip', {
    kind: 'video',
    localUri: 'media/clip.mp4',
    mimeType: 'video/mp4',
    thumbnailUri: 'media/clip.jpg',
    durationMs: 5000,
  });
  await putNote(db, {
    id: 'Lab',
    text: 'Osmosis in Łódź\n预算 "quoted" 🧪',
    media: [sketch, clip],
    folderId: 'work',
  });
  await tagNote(db, 'Lab', 'ideas', true);
  await pinNote(db, 'Lab', true);
  await putNote(db, { id: 'Café', text: 'Crème brûlée', calendarDate: '2027-03-04' });
  await putNote(db, { id: 'Old', media: [storedMedia('photo', 'pixels of the photo')] });
  await trashNote(db, 'Old', WRITTEN);
  for (const [table, row] of Object.entries(PLANS)) await upsertRow(db, table, row);
  await writeSettings(db, { theme: 'dark', ttsRate: 1.25, trashDays: 60, defaultFolderId: 'work' });
  return db;
}

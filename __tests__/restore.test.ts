import { rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { swapMediaFile } from '../src/db/attachmentTable';
import { writeCategory } from '../src/db/categoryTable';
import type { Database } from '../src/db/driver/contract';
import { pinNote } from '../src/db/noteFiling';
import { readLastBackup, readSettings, writeSettings } from '../src/db/settingsTable';
import { listTrash } from '../src/db/trashTable';
import { upsertRow } from '../src/db/upsert';
import { purgeExpired } from '../src/services/purge';
import {
  closePhone,
  contentsOf,
  edited,
  filesUnder,
  idsFound,
  mediaAt,
  newPhone,
  restoreZip,
  saveBackup,
  startPhone,
} from './support/backups';
import {
  DAY,
  fillNotebook,
  NOW,
  PLANS,
  putFolder,
  putNote,
  storedMedia,
  WRITTEN,
} from './support/fullNotebook';
import { expectIndexToAgree } from './support/indexContents';
import { phoneDisk } from './support/phoneDisk';

let db: Database;
let zip: Buffer;
let original: Awaited<ReturnType<typeof contentsOf>>;

beforeEach(async () => {
  db = await fillNotebook(await newPhone());
  original = await contentsOf(db);
  ({ zip } = await saveBackup(db));
});
afterEach(closePhone);

const rows = async (select: string) =>
  (await db.all<object>(`SELECT ${select} ORDER BY 1`)).map(Object.values);

describe('Replace', () => {
  it('says what it would cost, and then leaves only the backup', async () => {
    const files = filesUnder('document');
    await putNote(db, { id: 'Since', media: [storedMedia('later', 'a later picture')] });
    await putNote(db, { id: 'Café', text: 'rewritten', at: NOW });
    await upsertRow(db, 'goals', { ...PLANS.goals, id: 'swim' });
    await writeSettings(db, { theme: 'light' });

    expect(await restoreZip(db, zip)).toMatchObject({
      createdAt: NOW,
      counts: { notes: 3, folders: 1 },
      losses: { notes: { removed: 1, reverted: 1 }, goals: { removed: 1, reverted: 0 } },
    });
    expect(await contentsOf(db)).toEqual(original);
    expect(filesUnder('document')).toEqual(files);
    expect([await idsFound(db, 'rewritten'), await idsFound(db, 'brulee')]).toEqual([[], ['Café']]);
    expect(await readLastBackup(db)).toBe(NOW);
  });

  it('mends a media file that was damaged on the phone', async () => {
    phoneDisk.put('document/media', 'photo.png', 'pixels of the ph#to');
    await restoreZip(db, zip);
    expect(await contentsOf(db)).toEqual(original);
    expect(filesUnder('document/media')).toHaveLength(4);
  });

  it('keeps a file that the backup lacks and the phone has under another name', async () => {
    ({ zip } = await saveBackup(db, { withoutVideos: true, now: NOW + 1000 }));
    await swapMediaFile(db, 'media/clip.mp4', storedMedia('small', 'fewer frames'), NOW);
    rmSync(join(phoneDisk.folder('document/media'), 'clip.mp4'));
    await restoreZip(db, zip);
    const [[path]] = await rows("localUri FROM attachments WHERE id = 'clip'");
    expect(String(mediaAt(path))).toBe('fewer frames');
  });

  it('gives back the space that its log took', async () => {
    await restoreZip(db, zip);
    expect(statSync(join(phoneDisk.folder('document/SQLite'), 'notebook.db-wal')).size).toBe(0);
  });

  it('starts the countdown again for trash that is past its retention', async () => {
    const later = NOW + 365 * DAY;
    await restoreZip(db, zip, 'replace', later);
    await purgeExpired(db, later + DAY);
    expect(await listTrash(db)).toMatchObject([{ id: 'Old', deletedAt: later }]);
  });

  it('takes a backup with nothing but the fields of a note', async () => {
    const plain = await edited(zip, (parts) => {
      parts.manifest.counts = { notes: 1 };
      parts.data = { notes: [{ ...parts.data.notes[1], plainText: undefined, folderId: 'gone' }] };
    });
    await restoreZip(db, plain);
    expect(await rows('id, folderId FROM notes')).toEqual([['Café', null]]);
    expect(await idsFound(db, 'creme')).toEqual(['Café']);
    expect(await readSettings(db)).toMatchObject({ theme: 'dark', defaultFolderId: null });
  });
});

it.each(['replace', 'merge'] as const)('%s mends a damaged search index', async (mode) => {
  await db.exec("UPDATE searchTexts_data SET block = x'ff'; DROP TABLE searchTexts_config");
  db = await startPhone();
  await restoreZip(db, zip, mode);
  expect(await idsFound(db, 'osmosis')).toEqual(['Lab']);
});

describe('Merge', () => {
  /** Also checks that a second merge changes nothing, and that the index is whole. */
  async function merge() {
    await restoreZip(db, zip, 'merge');
    const once = [await contentsOf(db), filesUnder('document')];
    await restoreZip(db, zip, 'merge', NOW + DAY);
    expect([await contentsOf(db), filesUnder('document')]).toEqual(once);
    await expectIndexToAgree(db);
  }

  it('keeps the newer of each note, the phone’s on a tie, and the phone’s settings', async () => {
    await putNote(db, { id: 'Lab', text: 'older', at: WRITTEN - 1 });
    await putNote(db, { id: 'Café', text: 'tie', at: WRITTEN });
    await putNote(db, { id: 'Old', text: 'newer', at: WRITTEN + 1 });
    await putNote(db, { id: 'Mine', text: 'only here' });
    await pinNote(db, 'Café', true);
    await writeSettings(db, { theme: 'light' });
    await merge();
    expect(await rows('id, snippet, pinned FROM notes')).toEqual([
      ['Café', 'tie', 1],
      ['Lab', expect.stringContaining('Osmosis'), 1],
      ['Mine', 'only here', 0],
      ['Old', 'newer', 0],
    ]);
    expect([await idsFound(db, 'osmosis'), await idsFound(db, 'only')]).toEqual([['Lab'], ['Mine']]);
    expect((await readSettings(db)).theme).toBe('light');
  });

  it('lets attachments follow the winning note', async () => {
    db = await newPhone();
    const media = [storedMedia('sketch', 'an early sketch'), storedMedia('extra', 'only in the older note')];
    await putNote(db, { id: 'Lab', media, at: WRITTEN - 1 });
    await putNote(db, { id: 'Old', at: NOW });
    await merge();
    const attachments = await rows('id, localUri, removedAt FROM attachments');
    expect(attachments.map(([id, path, removedAt]) => [id, String(mediaAt(path)), removedAt])).toEqual([
      ['clip', 'frames of the clip', null],
      ['extra', 'only in the older note', NOW],
      ['sketch', 'pixels of the sketch', null],
    ]);
    expect(filesUnder('document/media')).toHaveLength(4);
  });

  it('brings back a file that the phone has lost', async () => {
    rmSync(join(phoneDisk.folder('document/media'), 'sketch.png'));
    await merge();
    expect(await contentsOf(db)).toEqual(original);
  });

  it('makes one of folders, and of categories, with the same name', async () => {
    db = await newPhone();
    await putFolder(db, 'mine', 'WORK');
    await writeCategory(db, { id: 'tag', name: 'ideas' }, NOW);
    await merge();
    expect(await rows('id FROM folders UNION ALL SELECT id FROM categories')).toEqual([['mine'], ['tag']]);
    expect(await rows('id, folderId, categoryId FROM notes JOIN noteCategories ON noteId = id')).toEqual([
      ['Lab', 'mine', 'tag'],
    ]);
  });

  it('keeps the default folder when a newer name unites it with another', async () => {
    await putFolder(db, 'work', 'Job', WRITTEN - 1);
    await putFolder(db, 'mine', 'Work');
    await merge();
    expect(await rows("id, folderId FROM notes WHERE id = 'Lab'")).toEqual([['Lab', 'mine']]);
    expect((await readSettings(db)).defaultFolderId).toBe('mine');
  });

  it('unites goal entries, takes newer to-dos, and leaves a note one reminder', async () => {
    await db.exec('DELETE FROM goalEntries; DELETE FROM reminders');
    await upsertRow(db, 'goalEntries', { ...PLANS.goalEntries, id: 'sprint' });
    await upsertRow(db, 'todoItems', { ...PLANS.todoItems, done: 0, updatedAt: WRITTEN - 1 });
    await upsertRow(db, 'reminders', { ...PLANS.reminders, id: 'mine', updatedAt: NOW });
    await merge();
    expect(await rows('id FROM goalEntries')).toEqual([['jog'], ['sprint']]);
    expect(await rows('done FROM todoItems')).toEqual([[1]]);
    expect(await rows("id FROM reminders WHERE state = 'scheduled'")).toEqual([['mine']]);
  });
});

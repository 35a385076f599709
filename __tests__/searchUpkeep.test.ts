import { closeSync, mkdtempSync, openSync, rmSync, writeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { range } from 'es-toolkit/math';
import { mergeTransaction } from '../src/db/bulkTransactions';
import { removeCategory, writeCategory } from '../src/db/categoryTable';
import type { Database } from '../src/db/driver/contract';
import { removeFolder, writeFolder } from '../src/db/folderTable';
import { eraseNotes, moveNote, tagNote, trashNote, untrashNote } from '../src/db/noteFiling';
import { readContent } from '../src/db/noteReads';
import { trashedMatchIds } from '../src/db/search/countMatches';
import { discardIndex, mendIndex } from '../src/db/search/rebuild';
import { NoteFinder } from '../src/services/noteFinder';
import { expectIndexToAgree } from './support/indexContents';
import { freshNotebook } from './support/notebook';
import { filler, foundIds, importTextNotes, withPicture } from './support/searching';
import { writeTextNote } from './support/textNote';

let folder: string;
let db: Database;
const path = () => join(folder, 'notes.db');

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'search-upkeep-'));
  db = await freshNotebook(path());
});
afterEach(async () => {
  await db.close();
  rmSync(folder, { recursive: true });
});

describe('the index follows', () => {
  beforeEach(async () => {
    await writeFolder(db, { id: 'gym', name: 'Gym', color: '#2563eb' }, 0);
    await writeCategory(db, { id: 'codes', name: 'Codes' }, 0);
    await writeTextNote(db, 'Locker code', 'left row', { id: 'locker' });
  });
  afterEach(() => expectIndexToAgree(db));

  test('a save', async () => {
    await writeTextNote(db, 'Padlock', 'right row', { id: 'locker' });
    expect(await foundIds(db, 'padlock right')).toEqual(['locker']);
    expect([...(await foundIds(db, 'locker')), ...(await foundIds(db, 'left'))]).toEqual([]);
  });

  test('a picture that is added and removed', async () => {
    await writeTextNote(db, 'Photo', '', withPicture('Photo'));
    expect(await foundIds(db, { hasMedia: true })).toEqual(['Photo']);
    await writeTextNote(db, 'Photo', 'gone');
    expect(await foundIds(db, { hasMedia: true })).toEqual([]);
  });

  test('a move, and the deleting of the folder', async () => {
    await moveNote(db, 'locker', 'gym');
    expect(await foundIds(db, { folderId: 'gym' })).toEqual(['locker']);
    expect(await foundIds(db, { folderId: null })).toEqual([]);
    await removeFolder(db, 'gym');
    await mendIndex(db);
    expect(await foundIds(db, { folderId: 'gym' })).toEqual([]);
    expect(await foundIds(db, { folderId: null })).toEqual(['locker']);
  });

  test.each([
    ['its removal', () => tagNote(db, 'locker', 'codes', false)],
    ['the deleting of the category', () => removeCategory(db, 'codes').then(() => mendIndex(db))],
  ])('a tag, and %s', async (_name, untag) => {
    await tagNote(db, 'locker', 'codes', true);
    expect(await foundIds(db, { text: 'row', categoryId: 'codes' })).toEqual(['locker']);
    await untag();
    expect(await foundIds(db, { text: 'row', categoryId: 'codes' })).toEqual([]);
  });

  test('trashing, restoring and purging', async () => {
    const places = async () => [await foundIds(db, 'locker'), await trashedMatchIds(db, { text: 'locker' })];
    await trashNote(db, 'locker', 1);
    expect(await places()).toEqual([[], ['locker']]);
    await untrashNote(db, 'locker');
    expect(await places()).toEqual([['locker'], []]);
    await db.transaction((tx) => eraseNotes(tx, ['locker']));
    await writeTextNote(db, 'In its slot');
    expect(await places()).toEqual([[], []]);
  });

  test('a save that a full disk refuses', async () => {
    await db.exec('PRAGMA max_page_count = 1');
    const saving = writeTextNote(db, 'Padlock', filler(9000), { id: 'locker' });
    await expect(saving).rejects.toMatchObject({ message: expect.stringContaining('full') });
    await db.exec('PRAGMA max_page_count = 100000');
    expect([await foundIds(db, 'left'), await foundIds(db, 'padlock')]).toEqual([['locker'], []]);
  });
});

describe('rebuilding', () => {
  const NOTES = 350;
  const search = (text: string) =>
    new NoteFinder(db).ask((sql) => foundIds(sql, text), new AbortController().signal);

  beforeEach(() =>
    importTextNotes(
      db,
      range(NOTES).map((n) => ({ title: `Note ${n}`, plainText: `${filler(12)}\nkept` })),
    ),
  );

  async function overwriteFirstPage(table: string) {
    const [{ pgoffset, pgsize }] = await db.all<{ pgoffset: number; pgsize: number }>(
      'SELECT pgoffset, pgsize FROM dbstat WHERE name = ?',
      [table],
    );
    await db.close();
    const file = openSync(path(), 'r+');
    writeSync(file, Buffer.alloc(pgsize, 0xa5), 0, pgsize, pgoffset);
    closeSync(file);
    db = await freshNotebook(path());
  }

  describe.each([
    ['is from an older version', () => db.exec('UPDATE indexFormat SET version = version - 1')],
    ['has lost a table', () => db.exec('DROP TABLE searchTitles')],
    ['has lost its words', () => db.exec('DELETE FROM searchTexts_data WHERE id > 10')],
    ['has garbled words', () => db.exec("UPDATE searchTexts_data SET block = x'ffffffffffffffffff'")],
    ...['searchEntries', 'searchPassages', 'searchTexts_data', 'searchTitles_config'].map(
      (table): [string, () => Promise<void>] => [
        `has a bad page in ${table}`,
        () => overwriteFirstPage(table),
      ],
    ),
  ])('an index that %s', (_name, damage) => {
    beforeEach(damage);

    test('is rebuilt by the next search', async () => {
      expect(await search('kept')).toHaveLength(NOTES);
      expect(await db.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    });

    test('costs no write', async () => {
      await writeTextNote(db, 'Note 0', 'changed');
      await trashNote(db, 'Note 1', 1);
      expect(await readContent(db, 'Note 0')).toMatchObject({ plainText: 'changed' });
      expect(await search('kept')).toHaveLength(NOTES - 2);
      expect(await search('changed')).toEqual(['Note 0']);
    });

    test('does not stop a restore', async () => {
      await importTextNotes(db, [{ title: 'Restored', plainText: 'kept' }]);
      expect(await foundIds(db, 'kept')).toHaveLength(NOTES + 1);
    });

    test('is mended by a merge that would otherwise keep it', async () => {
      await importTextNotes(db, [{ title: 'Merged', plainText: 'kept', updatedAt: NOTES }], mergeTransaction);
      expect(await db.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
      expect(await foundIds(db, 'kept')).toHaveLength(NOTES + 1);
    });
  });

  test('saves go on meanwhile, and progress is reported', async () => {
    await db.exec('UPDATE indexFormat SET version = 0');
    const events: string[] = [];
    await mendIndex(db, ({ done, total }) => {
      events.push(`${done} of ${total}`);
      if (done === 100) void writeTextNote(db, 'Note 0', 'changed').then(() => events.push('saved'));
    });
    expect(events.slice(0, 4)).toEqual(['0 of 350', '100 of 350', 'saved', '200 of 350']);
    expect(await foundIds(db, 'changed')).toEqual(['Note 0']);
    expect(await foundIds(db, 'kept')).toHaveLength(NOTES - 1);
    await expectIndexToAgree(db);
  });

  test('it starts with the newest notes, and goes on where it was stopped', async () => {
    await discardIndex(db);
    const stopping = mendIndex(db, ({ done }) => {
      if (done === 200) throw new Error('Stopped');
    });
    await expect(stopping).rejects.toThrow('Stopped');
    expect(await foundIds(db, 'note 349')).toEqual(['Note 349']);

    const onProgress = jest.fn();
    await mendIndex(db, onProgress);
    expect(onProgress).toHaveBeenNthCalledWith(1, { done: 0, total: NOTES - 200 });
    expect(await foundIds(db, 'kept')).toHaveLength(NOTES);
  });

  test('the segments that saves leave are merged, while more saves go on', async () => {
    const segments = async () => (await db.all('SELECT DISTINCT segid FROM searchTexts_idx')).length;
    const wordsOf = (n: number) =>
      range(3000)
        .map((word) => `w${word}n${n}`)
        .join(' ');
    for (const n of range(15)) await writeTextNote(db, `Note ${n}`, wordsOf(n));
    expect(await segments()).toBeGreaterThan(3);

    const mending = mendIndex(db);
    for (const n of range(20)) await writeTextNote(db, `Note ${n + 10}`, 'changed');
    await mending;
    expect(await foundIds(db, 'changed')).toHaveLength(20);
    expect(await foundIds(db, 'w2999')).toHaveLength(10);
    expect(await db.all('SELECT segid FROM searchTexts_idx GROUP BY segid HAVING count(*) > 5')).toHaveLength(
      1,
    );
    await expectIndexToAgree(db);
  });

  test('a restore that fails leaves the index as it was', async () => {
    await expect(importTextNotes(db, [{ id: null as never }])).rejects.toBeDefined();
    expect(await foundIds(db, 'kept')).toHaveLength(NOTES);
  });
});

import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import JSZip from 'jszip';
import { mergeTransaction } from '../src/db/bulkTransactions';
import type { Database } from '../src/db/driver/contract';
import { removeFolder } from '../src/db/folderTable';
import { trashNote } from '../src/db/noteFiling';
import { writeNote } from '../src/db/noteWrites';
import * as entries from '../src/db/search/entries';
import { discardIndex } from '../src/db/search/rebuild';
import { indexBatch } from '../src/db/search/waiting';
import { docOf, paragraphsOf } from '../src/document/nodes';
import { loadBackupData } from '../src/services/backup/load';
import { manifestText } from '../src/services/backup/manifest';
import { closePhone, newPhone, restoreZip } from './support/backups';
import { expectIndexToAgree } from './support/indexContents';
import { filler, foundIds, importTextNotes } from './support/searching';

/** More than one batch of a rebuild. */
const OWN_NOTES = 110;
const SHELVES = range(4).map(String);

const iso = (at: number) => new Date(at).toISOString();

/** It serves as a folder and as a category. */
const shelf = (id: string, name: string, at: number) => ({
  id,
  name,
  color: '#fff',
  createdAt: iso(0),
  updatedAt: iso(at),
});

const note = (n: number, at: number, shelfId: string, isTrashed = false) => ({
  id: `Note ${n}`,
  title: `Note ${n}`,
  bodyJson: JSON.stringify(docOf(paragraphsOf(`${filler(n % 10 ? 0 : 20)}\n${n === at ? 'own' : 'merged'}`))),
  folderId: shelfId,
  categoryIds: [shelfId],
  createdAt: iso(n),
  updatedAt: iso(at),
  deletedAt: isTrashed ? iso(at) : null,
});

async function phoneWithOwnNotes() {
  const db = await newPhone();
  const shelves = SHELVES.slice(0, 3).map((id) => shelf(id, id, 0));
  const notes = range(OWN_NOTES).map((n) => note(n, n, SHELVES[n % 3]));
  await loadBackupData(db, { folders: shelves, categories: shelves, notes }, 0);
  return db;
}

const PASTS = {
  'an edit after the clock went back': (db: Database) =>
    writeNote(db, { id: 'Note 3', title: 'Note', body: docOf(paragraphsOf('own')) }, OWN_NOTES - 30),
  'a trashed note': (db: Database) => trashNote(db, 'Note 100', 1),
  'a deleted folder': (db: Database) => removeFolder(db, SHELVES[0]),
  'half a rebuild': (db: Database) =>
    discardIndex(db).then(() => db.transaction((tx) => indexBatch(tx, 'DESC'))),
};

const QUESTIONS = [
  'merged',
  'own',
  { folderId: null },
  ...SHELVES.flatMap((id) => [{ folderId: id }, { categoryId: id }]),
];

afterEach(closePhone);

test('after any merges, search answers as it would with an index built anew', () => {
  const anyShelf = fc.constantFrom(...SHELVES);
  const late = fc.integer({ min: OWN_NOTES / 2, max: OWN_NOTES + 20 });
  const few = <Entity extends { id: string }>(entity: fc.Arbitrary<Entity>) =>
    fc.uniqueArray(entity, { selector: ({ id }) => id, maxLength: 3 });
  const shelves = few(fc.tuple(anyShelf, anyShelf, fc.nat(2)).map((parts) => shelf(...parts)));
  const notes = few(fc.tuple(late, late, anyShelf, fc.boolean()).map((parts) => note(...parts)));
  const backups = fc.array(fc.record({ folders: shelves, categories: shelves, notes }), {
    minLength: 1,
    maxLength: 2,
  });

  const property = fc.asyncProperty(
    fc.shuffledSubarray(Object.keys(PASTS)),
    backups,
    async (past, merged) => {
      const db = await phoneWithOwnNotes();
      for (const event of past) await PASTS[event](db);
      for (const data of merged) {
        const zip = new JSZip()
          .file('manifest.json', manifestText({ createdAt: 0, counts: {} }))
          .file('data.json', JSON.stringify(data));
        await restoreZip(db, await zip.generateAsync({ type: 'nodebuffer' }), 'merge');
      }
      const answers = () => Promise.all(QUESTIONS.map((asked) => foundIds(db, asked)));
      const given = await answers();
      expect(await db.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
      await expectIndexToAgree(db);
      expect(given).toEqual(await answers());
    },
  );
  return fc.assert(property, { seed: 5, numRuns: 30, endOnFailure: true });
});

test('a merge indexes only its own notes and those edited after them', async () => {
  const db = await phoneWithOwnNotes();
  const indexing = jest.spyOn(entries, 'writeEntries');
  await importTextNotes(db, [], mergeTransaction);
  await importTextNotes(db, [{ title: 'Arrival', updatedAt: 108 }], mergeTransaction);
  expect(indexing.mock.calls.flatMap(([, ids]) => ids)).toEqual(['Arrival', 'Note 108', 'Note 109']);
});

import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import { importTransaction, mergeTransaction } from '../src/db/bulkTransactions';
import * as entries from '../src/db/search/entries';
import { expectIndexToAgree } from './support/indexContents';
import { freshNotebook } from './support/notebook';
import { filler, foundIds, importTextNotes } from './support/searching';

const OWN = range(40).map((n) => ({ title: `Note ${n}`, plainText: `${filler(n % 20)}\nown`, updatedAt: n }));

async function notebookWithOwnNotes() {
  const db = await freshNotebook();
  await importTextNotes(db, OWN);
  return db;
}

test('after a merge, search answers as it would with an index built anew', () => {
  const arrival = fc.record({ n: fc.integer({ min: 10, max: 50 }), at: fc.integer({ min: 15, max: 60 }) });
  const arrivals = fc.uniqueArray(arrival, { selector: ({ n }) => n, maxLength: 5 });
  const property = fc.asyncProperty(arrivals, async (arrived) => {
    const db = await notebookWithOwnNotes();
    const newer = arrived
      .filter(({ n, at }) => n >= OWN.length || at > n)
      .map(({ n, at }) => ({ title: `Note ${n}`, plainText: 'merged', updatedAt: at }));
    const answers = () =>
      Promise.all(['merged', 'own', 'note', { folderId: null }].map((asked) => foundIds(db, asked)));

    await importTextNotes(db, newer, mergeTransaction);
    const merged = await answers();
    expect(merged[0]).toHaveLength(newer.length);
    await expectIndexToAgree(db);
    await importTransaction(db, async () => undefined);
    expect(merged).toEqual(await answers());
    await db.close();
  });
  return fc.assert(property, { seed: 5, numRuns: 40, endOnFailure: true });
});

test('a merge indexes only its own notes and those edited after them', async () => {
  const db = await notebookWithOwnNotes();
  const indexing = jest.spyOn(entries, 'writeEntries');
  await importTextNotes(db, [], mergeTransaction);
  await importTextNotes(db, [{ title: 'Arrival', updatedAt: 38 }], mergeTransaction);
  expect(indexing.mock.calls.flatMap(([, ids]) => ids)).toEqual(['Arrival', 'Note 38', 'Note 39']);
});

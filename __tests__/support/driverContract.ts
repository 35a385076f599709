import assert from 'node:assert/strict';
import type { Connection } from '../../src/db/driver/contract';
import { prepareNotebook } from '../../src/db/notebook';

/** Opens the same file each time. */
type Open = () => Promise<Connection>;

// Rows from a native module are not Jest's own objects, so they are compared as JSON.
const same = (actual: unknown, expected: unknown) =>
  assert.equal(JSON.stringify(actual), JSON.stringify(expected));

async function withTable(open: Open) {
  const db = await prepareNotebook(await open());
  await db.exec('CREATE TABLE IF NOT EXISTS trial (value)');
  return db;
}

/** What the phone's, the browser's and Node's driver must all do. */
export const DRIVER_CONTRACT: Record<string, (open: Open) => Promise<void>> = {
  'returns text, numbers and null as they were bound': async (open) => {
    const db = await withTable(open);
    const values = ["Łódź 预算 👩🏽‍🚀 '; --", '\ufeffmarked', '', '30', 1_799_280_000_000, -2.5, null];
    for (const value of values) same(await db.run('INSERT INTO trial VALUES (?)', [value]), 1);
    same(
      await db.all('SELECT value FROM trial'),
      values.map((value) => ({ value })),
    );
    same(await db.run('DELETE FROM trial'), values.length);
    await db.close();
  },

  'writes ahead, syncs fully and enforces foreign keys': async (open) => {
    const db = await withTable(open);
    same(await db.all('SELECT * FROM pragma_journal_mode, pragma_synchronous'), [
      { journal_mode: 'wal', synchronous: 2 },
    ]);
    await assert.rejects(db.run("INSERT INTO noteCategories VALUES ('no', 'such')"), /FOREIGN KEY/);
    await db.close();
  },

  'has FTS5': async (open) => {
    const db = await withTable(open);
    await db.exec("CREATE VIRTUAL TABLE words USING fts5(text); INSERT INTO words VALUES ('Budget Q3')");
    same(await db.all('SELECT text FROM words(?)', ['budg*']), [{ text: 'Budget Q3' }]);
    await db.close();
  },

  'rolls a failed transaction back, and not a write that was queued meanwhile': async (open) => {
    const db = await withTable(open);
    const failing = db.transaction(async (tx) => {
      await tx.run("INSERT INTO trial VALUES ('undone')");
      await tx.run('INSERT INTO missing VALUES (1)');
    });
    await Promise.all([
      assert.rejects(failing, /no such table/),
      db.run("INSERT INTO trial VALUES ('kept')"),
    ]);
    same(await db.all('SELECT value FROM trial'), [{ value: 'kept' }]);
    await db.close();
  },

  'finishes waiting writes before it closes, and has them when opened again': async (open) => {
    const db = await withTable(open);
    await Promise.all([db.run('INSERT INTO trial VALUES (?)', ['x'.repeat(2_000_000)]), db.close()]);
    const reopened = await withTable(open);
    same(await reopened.all('SELECT length(value) AS length FROM trial'), [{ length: 2_000_000 }]);
    await reopened.close();
  },
};

import type { Database } from '../../src/db/driver/contract';
import { discardIndex, mendIndex } from '../../src/db/search/rebuild';

/** All that the index holds, by note and without slots, which depend on the order of writes. */
async function indexContents(db: Database) {
  const tokensIn = async (table: string) => {
    await db.exec(
      `CREATE VIRTUAL TABLE IF NOT EXISTS temp.${table}Tokens USING fts5vocab(main, ${table}, instance)`,
    );
    return db.all(
      `SELECT noteId, group_concat(term, ' ' ORDER BY offset) AS tokens
       FROM ${table}Tokens LEFT JOIN searchEntries ON slot = doc GROUP BY doc ORDER BY noteId`,
    );
  };
  return {
    titles: await tokensIn('searchTitles'),
    texts: await tokensIn('searchTexts'),
    entries: await db.all(
      'SELECT noteId, updatedAt, createdAt, calendarDate, size, titleWords FROM searchEntries ORDER BY noteId',
    ),
    passages: await db.all(
      'SELECT noteId, start, length, words FROM searchPassages LEFT JOIN searchEntries USING (slot) ORDER BY 1, 2',
    ),
  };
}

/** Compares the index, word for word, with one built afresh from the notes, which then takes its place. */
export async function expectIndexToAgree(db: Database) {
  const kept = await indexContents(db);
  await discardIndex(db);
  await mendIndex(db);
  expect(kept).toEqual(await indexContents(db));
}

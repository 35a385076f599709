import type { Note } from '../../model/entities';
import { passagesOf } from '../../search/passages';
import type { Sql, SqlValue } from '../driver/contract';
import { insertRows } from '../upsert';
import { labelsOf, wholeTitleLabel } from './labels';
import { forLookUp, forMatching, scan, type KnownScans, type Scan } from './scans';
import { INDEX_TABLES, WORD_TABLES, type IndexTable } from './tables';

type NoteColumn = 'id' | 'plainText' | 'folderId' | 'calendarDate' | 'createdAt' | 'updatedAt' | 'deletedAt';

interface SourceRow extends Pick<Note, NoteColumn> {
  slot: number;
  shownTitle: string;
  mediaKinds: string;
  categoryIds: string;
}

type Row = Record<string, SqlValue>;

/** SQLite counts characters, not UTF-16 units. */
const lengthInSql = (text: string): number => text.replace(/[\udc00-\udfff]/g, '').length;

/** Takes notes out of the index, whether or not they are in it. */
export async function removeEntries(tx: Sql, ids: string[]): Promise<void> {
  const slots = 'SELECT slot FROM searchEntries WHERE noteId IN (SELECT value FROM json_each(?))';
  const params = [JSON.stringify(ids)];
  for (const table of WORD_TABLES) await tx.run(`DELETE FROM ${table} WHERE rowid IN (${slots})`, params);
  await tx.run(`DELETE FROM searchPassages WHERE slot IN (${slots})`, params);
  await tx.run(`DELETE FROM searchEntries WHERE slot IN (${slots})`, params);
}

/** A note keeps its slot if it was only filed, or is the newest already. Otherwise it gets the next one. */
function readSources(tx: Sql, ids: string[]): Promise<SourceRow[]> {
  return tx.all(
    `SELECT iif(entry.updatedAt = notes.updatedAt OR entry.slot = newest, entry.slot, newest + 1 + wanted.key) AS slot,
       notes.id, shownTitle, plainText, folderId, mediaKinds, deletedAt,
       notes.calendarDate, notes.createdAt, notes.updatedAt,
       (SELECT json_group_array(categoryId) FROM noteCategories WHERE noteId = notes.id) AS categoryIds
     FROM (SELECT coalesce(max(slot), 0) AS newest FROM searchEntries)
       CROSS JOIN json_each(?) AS wanted
       CROSS JOIN notes ON notes.id = wanted.value
       CROSS JOIN noteBodies ON noteBodies.noteId = notes.id
       LEFT JOIN searchEntries AS entry ON entry.noteId = notes.id`,
    [JSON.stringify(ids)],
  );
}

function rowsOf(note: SourceRow, known?: KnownScans): Record<IndexTable, Row[]> {
  const { slot, id, updatedAt, createdAt, calendarDate } = note;
  const labels = labelsOf({ ...note, categoryIds: JSON.parse(note.categoryIds) }, note.mediaKinds !== '');
  const title = scan(note.shownTitle);
  const heading = `${forMatching([title])} ${labels.join(' ')}`;

  const body: Scan[] = [];
  const passages: Row[] = [];
  let size = 0;
  for (const passage of passagesOf(note.plainText)) {
    const scanned = known?.get(passage) ?? scan(passage);
    const length = lengthInSql(passage);
    body.push(scanned);
    passages.push({ slot, start: size, length, words: forLookUp(scanned) });
    size += length;
  }

  return {
    searchEntries: [
      { slot, noteId: id, updatedAt, createdAt, calendarDate, size, titleWords: forLookUp(title) },
    ],
    searchPassages: passages.length > 1 ? passages : [],
    searchTitles: [{ rowid: slot, words: `${heading} ${wholeTitleLabel(title.words.split(' '))}` }],
    searchTexts: [{ rowid: slot, words: `${heading} ${forMatching(body)}` }],
  };
}

/** Makes the index agree with these stored notes. */
export async function writeEntries(tx: Sql, ids: string[], known?: KnownScans): Promise<void> {
  const entries = (await readSources(tx, ids)).map((note) => rowsOf(note, known));
  await removeEntries(tx, ids);
  for (const table of INDEX_TABLES) {
    const rows = entries.flatMap((entry) => entry[table]);
    await insertRows(tx, table, rows);
  }
}

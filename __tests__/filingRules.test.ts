import { listCategories, removeCategory, writeCategory } from '../src/db/categoryTable';
import type { Database } from '../src/db/driver/contract';
import { listFolders, removeFolder, writeFolder } from '../src/db/folderTable';
import { moveNote, pinNote, tagNote, trashNote, untrashNote } from '../src/db/noteFiling';
import { listNotes, readFiling } from '../src/db/noteReads';
import { readSettings, writeSettings } from '../src/db/settingsTable';
import { Refusal } from '../src/model/refusal';
import { freshNotebook } from './support/notebook';
import { foundIds } from './support/searching';
import { writeTextNote } from './support/textNote';

let db: Database;
beforeEach(async () => void (db = await freshNotebook()));
afterEach(() => db.close());

const folder = (id: string, name = id, color = '#2563eb') => writeFolder(db, { id, name, color }, 1);
const category = (id: string, name = id) => writeCategory(db, { id, name }, 1);

describe.each([
  ['folder', folder, listFolders, 40],
  ['category', category, listCategories, 30],
])('the name of a %s', (_kind, write, list, limit) => {
  const names = async () => (await list(db)).map(({ name }) => name);

  test('is trimmed, and has from one character to its limit', async () => {
    await expect(write('a', '  ')).rejects.toEqual(new Refusal('required'));
    await expect(write('a', 'x'.repeat(limit + 1))).rejects.toEqual(new Refusal('tooLong', { limit }));
    await write('a', ` ${'🌿'.repeat(limit)} `);
    expect(await names()).toEqual(['🌿'.repeat(limit)]);
  });

  test('differs from the others by more than case', async () => {
    await write('a', 'Études');
    await expect(write('b', 'E\u0301TUDES ')).rejects.toEqual(new Refusal('nameTaken'));
    await write('a', 'ÉTUDES');
    expect(await names()).toEqual(['ÉTUDES']);
  });
});

test('a folder keeps its place and its notes when it is renamed and recoloured', async () => {
  await folder('work');
  await folder('home');
  await writeTextNote(db, 'Plan', '', { folderId: 'work' });
  await folder('work', 'Zone', '#16a34a');
  expect(await listFolders(db)).toMatchObject([{ name: 'Zone', color: '#16a34a' }, { name: 'home' }]);
  expect(await foundIds(db, { folderId: 'work' })).toEqual(['Plan']);
});

test('deleting a folder leaves its notes Unfiled, also those that come back from the trash', async () => {
  await folder('work');
  for (const title of ['Kept', 'Trashed']) await writeTextNote(db, title, '', { folderId: 'work' });
  await trashNote(db, 'Trashed', 1);
  await removeFolder(db, 'work');
  await untrashNote(db, 'Trashed');
  await writeTextNote(db, 'Still open', '', { folderId: 'work' });
  expect((await listNotes(db, null)).map(({ id }) => id)).toEqual(['Still open', 'Trashed', 'Kept']);
});

test('deleting the default folder, and no other, resets that setting', async () => {
  await folder('work');
  await folder('home');
  await writeSettings(db, { defaultFolderId: 'work' });
  await removeFolder(db, 'home');
  expect((await readSettings(db)).defaultFolderId).toBe('work');
  await removeFolder(db, 'work');
  expect((await readSettings(db)).defaultFolderId).toBeNull();
});

test('deleting a category takes only that tag off its notes', async () => {
  await writeTextNote(db, 'Plan');
  for (const id of ['idea', 'urgent']) {
    await category(id);
    await tagNote(db, 'Plan', id, true);
  }
  await removeCategory(db, 'idea');
  expect((await readFiling(db, 'Plan'))?.categoryIds).toEqual(['urgent']);
});

test('a folder or category that has just been deleted is left off', async () => {
  await writeTextNote(db, 'Plan');
  await moveNote(db, 'Plan', 'gone');
  await tagNote(db, 'Plan', 'gone', true);
  expect(await readFiling(db, 'Plan')).toEqual({ folderId: null, categoryIds: [] });
});

test('filing a note changes neither when it was updated nor its place in the results', async () => {
  await folder('work');
  await category('idea');
  for (const title of ['Older', 'Newer']) await writeTextNote(db, title, 'plan');
  const [, { updatedAt }] = await listNotes(db);

  await pinNote(db, 'Older', true);
  await moveNote(db, 'Older', 'work');
  await tagNote(db, 'Older', 'idea', true);
  await trashNote(db, 'Older', 1);
  await untrashNote(db, 'Older');

  expect((await listNotes(db))[0]).toMatchObject({ id: 'Older', folderId: 'work', updatedAt });
  expect(await foundIds(db, 'plan')).toEqual(['Newer', 'Older']);
});

import { writeTextNote } from '../../__tests__/support/textNote';
import { writeCategory } from '../../src/db/categoryTable';
import { writeFolder } from '../../src/db/folderTable';
import { tagNote } from '../../src/db/noteFiling';
import { discardIndex } from '../../src/db/search/rebuild';
import { attachmentBlock, docOf } from '../../src/document/nodes';
import { expect, test } from '../fixtures';
import { putNotebook } from '../support/storage';

test('acceptance check 10: Search', async ({ home, search }) => {
  await home.launch();
  await home.writeNote('Budget Q3');
  await home.writeNote('Groceries');
  await search.open('budg');
  await expect(search.marks).toHaveText(['Budg']);
  await expect(search.titles).toHaveText(['Budget Q3']);
  await expect(search.marks).toHaveCSS('background-color', 'rgb(253, 230, 138)');
  await expect(search.count).toHaveText('1 result');
});

test('marks keep the spelling of the note, in the title and in the excerpt', async ({
  page,
  home,
  search,
}) => {
  await putNotebook(page, (db) =>
    writeTextNote(db, 'La canción', `${'filler words\n'.repeat(50)}Καλημέρα from Łódź 明天开预算会议`),
  );
  await home.launch();
  await search.open('lodz cancion');
  await expect(search.marks).toHaveText(['canción', 'Łódź']);
  await search.query.fill('预算 καλημ');
  await expect(search.marks).toHaveText(['Καλημ', '预算']);
  await expect(search.marks.last()).toBeInViewport({ ratio: 1 });
});

test('results follow the last key, and scrolling reaches each match once', async ({ page, home, search }) => {
  await putNotebook(page, async (db) => {
    for (let number = 100; number < 600; number++)
      await writeTextNote(db, `${number % 5 ? 'Meeting' : 'Merger'} ${number}`);
  });
  await home.launch();
  await search.open('me');
  await expect(search.count).toHaveText('500 results');
  await page.keyboard.type('rger');
  await expect(search.count).toHaveText('100 results');
  await expect(search.query).toHaveValue('merger');
  const expected = Array.from({ length: 100 }, (_, index) => `Merger ${595 - index * 5}`);
  expect(await search.scrollThrough('Merger 100')).toEqual(expected);
});

test.describe('filters', () => {
  test.beforeEach(async ({ page, home }) => {
    const memo = {
      id: 'memo',
      noteId: 'Plan memo',
      kind: 'audio',
      localUri: 'media/memo.m4a',
      mimeType: 'audio/mp4',
      sizeBytes: 1,
      createdAt: 1,
      updatedAt: 1,
    };
    await putNotebook(page, async (db) => {
      await writeFolder(db, { id: 'work', name: 'Work', color: '#3b82f6' }, 1);
      await writeCategory(db, { id: 'urgent', name: 'Urgent' }, 1);
      await writeTextNote(db, 'Plan filed', '', { folderId: 'work', calendarDate: '2024-03-01' });
      await writeTextNote(db, 'Plan tagged', '', { folderId: 'work', calendarDate: '2024-03-31' });
      await writeTextNote(db, 'Plan memo', '', {
        body: docOf([attachmentBlock('memo')]),
        attachments: [memo],
        calendarDate: '2024-04-01',
      });
      await writeTextNote(db, 'Plan today');
      await tagNote(db, 'Plan tagged', 'urgent', true);
    });
    await home.launch();
  });

  for (const text of ['plan', '']) {
    test(`each narrows the results and can be removed, with the text "${text}"`, async ({ page, search }) => {
      const expectThenRemove = async (filter: string, titles: string[]) => {
        await expect.poll(async () => (await search.titlesInOrder()).sort()).toEqual(titles);
        await search.press(`Remove filter: ${filter}`);
        await expect(search.rows).toHaveCount(text ? 4 : 0);
      };
      await search.open(text);
      for (const [filter, choice, titles] of [
        ['Folder', 'Work', ['Plan filed', 'Plan tagged']],
        ['Folder', 'Unfiled', ['Plan memo', 'Plan today']],
        ['Category', 'Urgent', ['Plan tagged']],
        ['Has media', '', ['Plan memo']],
        ['Date range', 'Last 7 days', ['Plan today']],
      ]) {
        await search.press(filter);
        if (choice) await search.choose(choice, 'radio');
        await expectThenRemove(filter, titles);
      }
      await search.press('Date range');
      await search.press('Custom range');
      await page.getByLabel('From', { exact: true }).fill('2024-03-01');
      await page.getByLabel('To', { exact: true }).fill('2024-02-01');
      await expect(page.getByText('The end is before the start')).toBeVisible();
      await page.getByLabel('To', { exact: true }).fill('2024-03-31');
      await search.press('Apply');
      await expectThenRemove('Date range', ['Plan filed', 'Plan tagged']);
    });
  }

  test('they combine, and the one that hides the matches is named', async ({ page, search }) => {
    await search.open('memo');
    await search.press('Has media');
    await expect(search.rows.getByRole('img', { name: 'Has audio' })).toBeVisible();
    await search.press('Folder');
    await search.choose('Work', 'radio');
    await expect(page.getByText('The Folder filter hides 1 match.')).toBeVisible();
    await search.press('Date range');
    await search.choose('Last 30 days', 'radio');
    for (const filter of ['Folder', 'Has media', 'Date range'])
      await expect(search.button(`Remove filter: ${filter}`)).toBeInViewport({ ratio: 1 });
    await search.press('Clear filters');
    await expect(search.titles).toHaveText(['Plan memo']);
  });
});

test('a result opens at its match, steps through the others, and never saves a mark', async ({
  page,
  home,
  search,
  editor,
}) => {
  const lines = Array.from({ length: 400 }, (_, index) =>
    [200, 300, 390].includes(index) ? `Osmosis on ${index}` : `line ${index}`,
  );
  const current = editor.body.locator('p:has(mark.current)');
  await putNotebook(page, (db) => writeTextNote(db, 'Biology', lines.join('\n')));
  await home.launch();
  await search.open('osmo');
  await expect(search.marks).toHaveText(['Osmo']);
  await search.rows.click();
  for (const [step, position, line] of [
    ['', '1 of 3', 200],
    ['Next match', '2 of 3', 300],
    ['Previous match', '1 of 3', 200],
    ['Previous match', '3 of 3', 390],
  ]) {
    if (step) await editor.press(step);
    await expect(page.getByText(position)).toBeVisible();
    await expect(current).toHaveText(`Osmosis on ${line}`);
    await expect(current).toBeInViewport();
  }
  await expect(editor.body).not.toBeFocused();

  await current.click();
  await editor.type(' osmotic');
  await expect(page.getByText('3 of 4')).toBeVisible();
  await editor.leave();
  await home.launch();
  await home.rows.click();
  await expect(editor.body).toContainText('Osmosis on 390 osmotic');
  await expect(editor.body.locator('mark')).toHaveCount(0);
  await expect(editor.body.getByText('line 0')).toBeInViewport();
});

test('thousands of matches are marked wherever the note is scrolled to', async ({
  page,
  home,
  search,
  editor,
}) => {
  await putNotebook(page, (db) => writeTextNote(db, 'Log', `${'tick\n'.repeat(3000)}last tick`));
  await home.launch();
  await search.open('tick');
  await search.rows.click();
  await expect(page.getByText('1 of 3,001')).toBeVisible();
  await editor.body.getByText('last').scrollIntoViewIfNeeded();
  await expect(editor.body.getByText('last').locator('mark')).toBeVisible();
});

test('Back keeps the query, the filter and the place in the list, and shows the edit', async ({
  page,
  home,
  search,
  editor,
}) => {
  await putNotebook(page, async (db) => {
    for (let number = 10; number < 90; number++) await writeTextNote(db, `Trip ${number}`);
  });
  await home.launch();
  await search.open('trip');
  await search.press('Folder');
  await search.choose('Unfiled', 'radio');
  await search.scrollThrough('Trip 10');
  await search.row('Trip 12').click();
  await editor.title.fill('Cancelled');
  await editor.leave();
  await expect(search.count).toHaveText('79 results');
  await expect(search.row('Trip 11')).toBeInViewport();
  await expect(search.row('Trip 12')).toHaveCount(0);
  await expect(search.query).toHaveValue('trip');
  await expect(search.button('Remove filter: Folder')).toBeVisible();
});

test('a missing index is rebuilt while a note is written', async ({ page, home, search }) => {
  await putNotebook(page, async (db) => {
    for (let number = 0; number < 1500; number++) await writeTextNote(db, `Recipe ${number}`);
    await discardIndex(db);
  });
  await home.launch();
  await home.writeNote('Recipe for today');
  await search.open('recipe');
  await expect(search.count).toHaveText('1,501 results');
});

import { writeTextNote } from '../../__tests__/support/textNote';
import { trashNote } from '../../src/db/noteFiling';
import { expect, test } from '../fixtures';
import { putNotebook } from '../support/storage';

test.beforeEach(async ({ page, home }) => {
  await putNotebook(page, async (db) => {
    await writeTextNote(db, 'Dress code');
    for (const title of ['Locker code', 'Old list']) {
      await writeTextNote(db, title);
      await trashNote(db, title, Date.now());
    }
  });
  await home.launch();
});

test('without results it leads to matches in Trash, or says how words match', async ({
  page,
  home,
  search,
}) => {
  await search.open('"');
  await expect(page.getByText('Find any note')).toBeVisible();
  await search.query.fill('ocker');
  await expect(page.getByText('Search matches the start of words')).toBeVisible();
  await expect(search.count).toHaveText('0 results');
  await expect(search.count).toHaveCSS('opacity', '0');
  await search.query.fill('locker');
  await search.press('1 match in Trash');
  await search.press('Restore');
  await page.goBack();
  await expect(search.titles).toHaveText(['Locker code']);
  await page.goBack();
  await expect(home.button('Add')).toBeVisible();
});

test('other results do not hide a match in Trash', async ({ page, search }) => {
  await search.open('code');
  await expect(search.titles).toHaveText(['Dress code']);
  await search.press('1 match in Trash');
  await search.press('Restore');
  await page.goBack();
  await expect(search.count).toHaveText('2 results');
  await expect(search.button('1 match in Trash')).toBeHidden();
});

test('Trash does not call itself empty when only its matches are gone', async ({ page, search }) => {
  await search.open('locker');
  await search.press('1 match in Trash');
  await search.press('Restore');
  await expect(page.getByText('No matches left in Trash')).toBeVisible();
  await search.press('Show all');
  await expect(page.getByTestId('trashed-item')).toContainText('Old list');
});

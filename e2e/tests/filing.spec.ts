import { filler, importTextNotes } from '../../__tests__/support/searching';
import { writeFolder } from '../../src/db/folderTable';
import { expect, test } from '../fixtures';
import { putNotebook } from '../support/storage';

test('folders are made, renamed, recoloured and deleted, and their notes stay', async ({ page, home }) => {
  await home.launch();
  await home.writeNote('Loose');
  await home.goTo('Folders');
  await home.press('New folder');
  await home.giveName('Work');
  await home.press('New folder');
  await home.giveName(' WORK ');
  await expect(page.getByText('That name is already in use')).toBeVisible();
  await home.giveName('x'.repeat(41));
  await expect(page.getByText('Use at most 40 characters')).toBeVisible();
  await home.press('Cancel');
  await home.press('Options for Work');
  await home.choose('Rename');
  await home.choose('Green', 'radio');
  await home.giveName('Office');
  await home.press('Back');

  await home.goTo('Settings');
  await home.press('Default folder: Unfiled');
  const icon = page.getByRole('radio', { name: 'Office' }).locator('[aria-hidden]');
  await expect(icon).toHaveCSS('color', 'rgb(22, 163, 74)');
  await home.choose('Unfiled', 'radio');
  await home.press('Back');

  await home.press('Office');
  await home.writeNote('Filed');
  await expect(home.titles).toHaveText(['Filed']);
  await expect(home.row('Office').locator('[aria-hidden]')).toHaveCSS('color', 'rgb(22, 163, 74)');
  await home.press('Unfiled');
  await home.holdAndChoose('Loose', 'Move');
  await home.choose('Office', 'radio');
  await expect(page.getByText('No notes in this folder')).toBeVisible();

  await home.goTo('Folders');
  await home.press('Options for Office');
  await home.choose('Delete');
  await home.answer('Delete');
  await home.press('Back');
  await expect(home.rows).toHaveCount(2);
});

test('the editor files and tags a note, even before it has text', async ({ page, home, editor, search }) => {
  await home.launch();
  await home.startNote();
  await editor.more('Folder');
  await editor.press('New folder');
  await editor.press('Cancel');
  await expect(page.getByRole('radio', { name: 'Unfiled' })).toBeChecked();
  await editor.press('New folder');
  await editor.giveName('Garden');
  await editor.more('Category tags');
  for (const name of ['Sprng', 'Unwanted']) {
    await editor.press('New category');
    await editor.giveName(name);
  }
  await editor.press('Rename Sprng');
  await editor.giveName('Spring');
  await editor.press('Delete Unwanted');
  await editor.answer('Delete');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(page.getByRole('checkbox', { name: 'Spring' })).toBeChecked();
  await editor.press('Done');
  await editor.title.fill('Seeds');
  await editor.leave();

  await search.open();
  await search.press('Category');
  await search.choose('Spring', 'radio');
  await expect(search.row('Seeds')).toContainText('Garden');
});

test('a search drops its filter on a category that is deleted', async ({ home, editor, search }) => {
  await home.launch();
  await home.startNote();
  await editor.type('Seeds');
  await editor.more('Category tags');
  await editor.press('New category');
  await editor.giveName('Spring');
  await editor.press('Done');
  await editor.leave();

  await search.open('seed');
  await search.press('Category');
  await search.choose('Spring', 'radio');
  await search.row('Seeds').click();
  await editor.more('Category tags');
  await editor.press('Delete Spring');
  await editor.answer('Delete');
  await editor.press('Done');
  await editor.leave();
  await expect(search.button('Category')).toHaveAttribute('aria-pressed', 'false');
  await expect(search.titles).toHaveText(['Seeds']);
});

test('search catches up with a large folder that has just been deleted', async ({ page, home, search }) => {
  await putNotebook(page, async (db) => {
    await writeFolder(db, { id: 'old', name: 'Old', color: '#3b82f6' }, 1);
    const filed = { folderId: 'old', plainText: filler(8) };
    await importTextNotes(
      db,
      Array.from({ length: 500 }, (_, n) => ({ title: `Note ${n}`, ...filed })),
    );
  });
  await home.launch();
  await home.goTo('Folders');
  await home.press('Options for Old');
  await home.choose('Delete');
  await home.answer('Delete');
  await expect(home.button('Options for Old')).toBeHidden();
  await home.press('Back');
  await search.open();
  await search.press('Folder');
  await search.choose('Unfiled', 'radio');
  await expect(search.count).toHaveText('500 results');
});

test('Home keeps its place after a note is read, and goes up to one that is new', async ({
  page,
  home,
  editor,
}) => {
  await putNotebook(page, (db) =>
    importTextNotes(
      db,
      Array.from({ length: 30 }, (_, n) => ({ title: `Note ${n}.` })),
    ),
  );
  await home.launch();
  await home.scrollThrough('Note 0.');
  await home.row('Note 0.').click();
  await editor.leave();
  await expect(home.row('Note 0.')).toBeInViewport();
  await home.writeNote('Fresh');
  await expect(home.row('Fresh')).toBeInViewport();
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('the menu of a long press stays open as the finger lifts', async ({ page, home, editor }) => {
    await home.launch();
    await home.writeNote('Held');
    await home.row('Held').hover();
    const { x, y } = (await home.row('Held').boundingBox())!;
    const devtools = await page.context().newCDPSession(page);
    const touchPoints = [{ x: x + 150, y: y + 20 }];
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
    await page.getByRole('menu').waitFor();
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints });
    await page.getByRole('menuitem', { name: 'Pin' }).tap();
    await expect(page.getByRole('heading', { name: 'Pinned' })).toBeVisible();
    await home.row('Held').tap();
    await expect(editor.title).toHaveValue('Held');
  });
});

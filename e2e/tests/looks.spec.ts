import { expect, test } from '../fixtures';
import { inspect, PHONES } from '../support/inspection';
import { writeSampleNotes } from '../support/sampleNotebook';
import { putNotebook } from '../support/storage';

for (const phone of PHONES) {
  test.describe(`${phone.viewport.width} px ${phone.colorScheme}`, () => {
    test.use({ ...phone, contextOptions: { reducedMotion: 'reduce' } });
    test.beforeEach(async ({ page, home }) => {
      await putNotebook(page, writeSampleNotes);
      await home.launch();
    });

    test('notes are accessible', async ({ page, home, editor }) => {
      await inspect(page, 'home');
      await home.press('Add');
      await inspect(page, 'add');
      await page.keyboard.press('Escape');
      await home.row('Café opening plan').click();
      await expect(editor.body).toContainText('Sign the lease');
      await inspect(page, 'editor');
      await editor.press('More');
      await inspect(page, 'more');
      await editor.choose('Category tags');
      await inspect(page, 'categories');
      await editor.press('Done');
      await editor.leave();
      await home.goTo('Folders');
      await inspect(page, 'folders');
      await home.press('New folder');
      await home.giveName('');
      await inspect(page, 'folder-form');
      await home.press('Cancel');
      await home.press('Back');
      await home.goTo('Trash');
      await inspect(page, 'trash');
      await home.press('Empty trash');
      await inspect(page, 'question');
    });

    test('search is accessible', async ({ page, search, editor }) => {
      await search.open();
      await inspect(page, 'start');
      await search.query.fill('locker');
      await search.button('1 match in Trash').waitFor();
      await inspect(page, 'no-results');
      await search.query.fill('cafe');
      await search.press('Date range');
      await search.press('Custom range');
      await inspect(page, 'range');
      await search.press('Cancel');
      await search.press('Folder');
      await search.choose('Work', 'radio');
      await inspect(page, 'results');
      await search.row('opening plan').click();
      await editor.body.locator('mark.current').waitFor();
      await inspect(page, 'match');
    });
  });
}

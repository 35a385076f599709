import type { Locator } from '@playwright/test';
import { writeTextNote } from '../../__tests__/support/textNote';
import { trashNote } from '../../src/db/noteFiling';
import { expect, test } from '../fixtures/planning';
import { MediaView } from '../pages/MediaView';
import { drawnPicture } from '../support/media';
import { putNotebook } from '../support/storage';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Taps a control, and the same spot again once that has had its effect. The page's clock stands still meanwhile. */
async function doubleTap(control: Locator, effect: () => Promise<unknown>) {
  const page = control.page();
  await control.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  for (const tap of [1, 2]) {
    await page.mouse.down();
    await page.mouse.up();
    if (tap === 1) await effect();
    await page.clock.runFor(150);
  }
  await page.clock.resume();
  await page.waitForTimeout(500);
}

test.describe('the second half of a double tap', () => {
  test.beforeEach(({ page }) => page.clock.install());

  test('spares the row, or the button under a question, that comes under the finger', async ({
    page,
    home,
  }) => {
    await putNotebook(page, async (db) => {
      for (const title of 'ABCDEF') {
        await writeTextNote(db, title);
        await trashNote(db, title, Date.now());
      }
    });
    await home.launch();
    await home.goTo('Trash');
    const [rows, question] = [page.getByTestId('trashed-item'), page.getByRole('alertdialog')];
    await doubleTap(home.button('Restore').first(), () => expect(rows).toHaveCount(5));
    await expect(rows).toHaveCount(5);
    await doubleTap(home.button('Empty trash'), () => question.waitFor());
    await expect(question).toBeVisible();
  });

  test('spares what lay under a sheet', async ({ page, home, editor }) => {
    await putNotebook(page, async (db) => {
      for (const title of 'ABCDEFGHIJKL') await writeTextNote(db, `Note ${title}`, 'Words');
    });
    await home.launch();
    await home.hold('Note L');
    await doubleTap(page.getByRole('menuitem', { name: 'Delete' }), () => home.notice.waitFor());
    await expect(editor.title).toHaveCount(0);
    await expect(home.row('Note K')).toBeVisible();
  });

  test('spares the next media block', async ({ page, home }) => {
    const media = new MediaView(page);
    await home.launch();
    await home.startNote();
    await media.insertPictures(Array(3).fill(await drawnPicture(page, { width: 640, height: 200 })));
    await expect(media.control('Remove')).toHaveCount(3);
    await doubleTap(media.control('Remove').first(), () => expect(media.blocks).toHaveCount(2));
    await expect(media.blocks).toHaveCount(2);
  });
});

test('Space presses a tab, a checkbox, a menu item and a radio button', async ({
  page,
  home,
  editor,
  planning,
}) => {
  const control = (role, name: string) => page.getByRole(role, { name, exact: true }).last();
  await home.launch();
  await home.startNote('Checklist');
  await editor.type('Tent');
  await editor.body.getByRole('checkbox').press('Space');
  await expect(editor.body.locator('li')).toHaveAttribute('data-checked', 'true');
  await editor.leave();

  await planning.startList('Packing', ['Stove']);
  for (const checked of [true, false]) {
    await control('checkbox', 'Stove').press('Space');
    await expect(control('checkbox', 'Stove')).toBeChecked({ checked });
  }
  await planning.press('Back');
  await control('tab', 'Goals').press('Space');
  await expect(planning.button('New goal')).toBeVisible();
  await control('tab', 'Notes').press('Space');
  await home.press('Menu');
  await control('menuitem', 'Folders').press('Space');
  await home.press('New folder');
  await control('radio', 'Teal').press('Space');
  await expect(control('radio', 'Teal')).toBeChecked();
});

test('a tap under a last code block leads out of it', async ({ home, editor }) => {
  await home.launch();
  await home.startNote();
  await editor.type('``` code');
  await editor.body.click();
  await editor.type('below');
  await expect(editor.body.locator('pre')).toHaveText('code');
  await expect(editor.body.locator('p')).toHaveText('below');
});

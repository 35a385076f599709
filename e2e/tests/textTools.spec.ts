import { writeTextNote } from '../../__tests__/support/textNote';
import { expect, test } from '../fixtures';
import { inspect, PHONES } from '../support/inspection';
import { putNotebook } from '../support/storage';
import { fakeSpeech } from '../support/voices';

const SAMPLE = 'This is a sample translation. No language service is connected.';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('acceptance check 6: translate offline', async ({ page, context, home, editor }) => {
  await home.launch();
  await home.writeNote('Lab', 'Rinse the beakers.');
  await context.setOffline(true);
  await home.row('Lab').click();
  await editor.more('Translate');
  await editor.press('Translate');
  await expect(page.getByRole('alert')).toHaveText('Needs an internet connection');
  await expect(editor.button('Replace')).toHaveCount(0);
  await expect(editor.body).toHaveText('Rinse the beakers.');

  await context.setOffline(false);
  await editor.press('Translate');
  await editor.press('Insert below');
  await expect(editor.body.locator('p')).toHaveText(['Rinse the beakers.', SAMPLE]);
});

test('Replace swaps only the selection, is one Undo step, and leaves the old words in Trash', async ({
  page,
  home,
  editor,
}) => {
  await home.launch();
  await home.startNote();
  await editor.type('Keep this. Hello');
  await page.keyboard.press('ControlOrMeta+Shift+ArrowLeft');
  await editor.more('Translate');
  await expect(page.getByRole('dialog')).toContainText('Selected textHello');
  await editor.press('Translate');
  await editor.press('Replace');
  await expect(editor.body).toHaveText(`Keep this. ${SAMPLE}`);
  await editor.press('Undo');
  await expect(editor.body).toHaveText('Keep this. Hello');
  await editor.leave();
  await home.goTo('Trash');
  await expect(page.getByText('Hello', { exact: true })).toBeVisible();
});

test('a summary is copied and inserted at the top, and Share copies the note', async ({
  page,
  home,
  editor,
}) => {
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await page.addInitScript(() => delete Navigator.prototype.share);
  await home.launch();
  await home.startNote();
  await editor.type('Minutes');
  await editor.more('Share');
  await expect.poll(clipboard).toBe('Minutes');
  await editor.more('Summarize');
  await editor.press('5 points');
  await editor.press('Summarize');
  await editor.press('Copy');
  await expect.poll(clipboard).toMatch(/^(• This is sample point \d.*\n?){5}$/);
  await editor.press('Insert at top');
  await expect(editor.body.locator('> ul:first-child > li')).toHaveCount(5);
  await expect(editor.body.locator('> p')).toHaveText(['Minutes']);
});

test('Read aloud marks each sentence, follows it down the page, and stops', async ({
  page,
  home,
  editor,
}) => {
  const speech = await fakeSpeech(page);
  await putNotebook(page, (db) =>
    writeTextNote(db, 'Lab', `One fish. Two fish!${'\n'.repeat(80)}Far below. Never read.`),
  );
  await home.launch();
  await home.row('Lab').click();
  await editor.more('Read aloud');
  const mark = editor.body.locator('mark');
  for (const sentence of ['One fish.', 'Two fish!']) {
    await expect(mark).toHaveText(sentence);
    await speech.finishSentence();
  }
  await expect(mark).toHaveText('Far below.');
  await expect(mark).toBeInViewport();
  await editor.press('Stop');
  await expect(mark).toHaveCount(0);
  await expect(editor.notice).toHaveCount(0);
  expect(await speech.spoken()).toHaveLength(3);
});

for (const phone of PHONES) {
  test.describe(`${phone.colorScheme} theme`, () => {
    test.use({ ...phone, contextOptions: { reducedMotion: 'reduce' } });
    test('the text tools are accessible', async ({ page, context, home, editor }) => {
      const speech = await fakeSpeech(page);
      await putNotebook(page, async (db) => {
        await writeTextNote(db, 'Long', 'Water crosses the membrane. '.repeat(800));
        await writeTextNote(
          db,
          'Osmosis',
          'Water crosses the membrane toward the saltier side. The cell swells.\nWeigh each sample twice.',
        );
      });
      await home.launch();
      await home.add('Scan text');
      await page.getByText('Scanning needs the phone app').waitFor();
      await inspect(page, 'scan');
      await home.press('Back');
      await home.row('Osmosis').click();
      await editor.press('More');
      await expect(page.getByRole('menuitem')).toContainText([
        'Read aloud',
        'Dictate',
        'Translate',
        'Summarize',
        'Reminder',
        'Folder',
        'Category tags',
        'Export PDF',
        'Share',
        'Delete',
      ]);
      await inspect(page, 'more');
      await editor.choose('Read aloud');
      await editor.body.locator('mark').waitFor();
      await inspect(page, 'reading');

      await editor.more('Dictate');
      await page.getByRole('alertdialog').waitFor();
      await inspect(page, 'dictation-question');
      await editor.answer('Continue');
      await page.getByText('Listening…').waitFor();
      await speech.hear('Then dry it.', true);
      await expect(editor.body).toContainText('twice. Then dry it.');
      await inspect(page, 'dictation');
      await editor.press('Stop');

      for (const tool of ['Translate', 'Summarize']) {
        await editor.more(tool);
        await editor.press(tool);
        await editor.button('Copy').waitFor();
        await inspect(page, tool);
        await page.keyboard.press('Escape');
      }
      await editor.leave();
      await home.row('Long').click();
      await editor.more('Translate');
      await editor.button('Translate').waitFor();
      await context.setOffline(true);
      await editor.press('Translate');
      await expect(page.getByRole('alert')).toHaveCount(2);
      await inspect(page, 'trimmed-offline');
    });
  });
}

test('dictated words come into view, though the keyboard is down', async ({ page, home, editor }) => {
  const speech = await fakeSpeech(page);
  await putNotebook(page, (db) => writeTextNote(db, 'Log', 'entry\n'.repeat(80).trim()));
  await home.launch();
  await home.rows.click();
  await editor.more('Dictate');
  await editor.answer('Continue');
  await page.getByText('Listening…').waitFor();
  await speech.hear('All is well.', true);
  await expect(editor.body.getByText('All is well.')).toBeInViewport();
});

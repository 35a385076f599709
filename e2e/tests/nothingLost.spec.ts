import { chromium } from '@playwright/test';
import { writeTextNote } from '../../__tests__/support/textNote';
import { launchOptions, PHONE_SIZED } from '../../scripts/lib/chromium';
import { docOf, paragraphOf } from '../../src/document/nodes';
import { expect, test } from '../fixtures';
import { EditorView } from '../pages/EditorView';
import { HomeView } from '../pages/HomeView';
import { fillDisk, putNotebook, truncateDatabase } from '../support/storage';

test('Back keeps a word that the keyboard is still composing', async ({ page, context, home, editor }) => {
  await home.launch();
  await home.startNote();
  await editor.type('room 214 ');
  const keyboard = await context.newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', { text: 'Tuesday', selectionStart: 7, selectionEnd: 7 });
  await editor.button('Back').dispatchEvent('click');
  await expect(home.titles).toHaveText(['room 214 Tuesday']);
});

test('going to the background saves without waiting for a timer', async ({ page, home, editor }) => {
  await page.clock.install();
  await home.launch();
  await home.startNote();
  await page.clock.pauseAt(Date.now() + 10_000);
  await editor.type('call back');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  // The page's clock stands still, so no autosave can come due in this time.
  await page.waitForTimeout(3000);
  await page.reload();
  await page.clock.resume();
  await expect(home.titles).toHaveText(['call back']);
});

test('reloading the tab right after the last key keeps it', async ({ page, home, editor }) => {
  await home.launch();
  await home.startNote();
  await editor.type('room 214');
  await page.reload();
  await home.row('room 214').click();
  await editor.body.click();
  await editor.type(' Tuesday');
  await editor.press('Back');
  await page.reload();
  await expect(home.titles).toHaveText(['room 214 Tuesday']);
});

test("the browser's Back closes a sheet, then the note, and only then leaves", async ({
  page,
  home,
  editor,
}) => {
  await home.launch();
  await home.startNote();
  await editor.type('room 214');
  await editor.press('More');
  await expect(page.getByRole('menu')).toBeVisible();
  await page.goBack();
  await expect(editor.title).toBeVisible();
  await page.goBack();
  await expect(home.titles).toHaveText(['room 214']);
  await page.evaluate(() => history.back());
  await expect(page).toHaveURL('about:blank');
});

test('a reload of the editor page keeps the text', async ({ home, editor }) => {
  await home.launch();
  await home.startNote();
  await editor.type('before');
  await editor.body.evaluate((body) => {
    body.ownerDocument.body.className = 'old';
    location.reload();
  });
  await expect(editor.frame.locator('body:not(.old) .ProseMirror')).toHaveText('before');
  await editor.body.click();
  await editor.type(' after');
  await editor.leave();
  await expect(home.titles).toHaveText(['before after']);
});

test('a full disk shows Not saved, offers Copy and Retry, and Back asks first', async ({
  page,
  context,
  home,
  editor,
}) => {
  const text = 'precious words '.repeat(60_000).trim();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await home.launch();
  await home.startNote();
  const freeSpace = await fillDisk(page);
  await editor.paste({ 'text/plain': text });
  await expect(page.getByText('Not saved')).toBeVisible();

  await editor.press('Copy');
  await expect(editor.notice).toHaveText('Copied');
  expect((await page.evaluate(() => navigator.clipboard.readText())) === text).toBe(true);
  await editor.press('Back');
  await editor.answer('Cancel');

  await freeSpace();
  await editor.press('Retry');
  await expect(page.getByText('Not saved')).toBeHidden();
  await home.launch();
  await expect(home.rows).toContainText('precious words');
});

test('a note with an unknown node shows its text read-only', async ({ page, home, editor }) => {
  const body = docOf([paragraphOf('known'), { type: 'mindMap', content: [paragraphOf('unknown')] }]);
  await putNotebook(page, (db) => writeTextNote(db, 'Plan', '', { body }));
  await home.launch();
  await home.row('Plan').click();
  await expect(page.getByText('Read-only')).toBeVisible();
  await expect(editor.body.locator('p')).toHaveText(['known', 'unknown']);
  await expect(editor.body).toHaveAttribute('contenteditable', 'false');
  await expect(editor.title).not.toBeEditable();
});

test('a damaged database gets the retry screen, and is not made anew', async ({ page, home }) => {
  await home.launch();
  await home.writeNote('Lab');
  await expect(() => truncateDatabase(page)).toPass();
  await page.goto('/');
  await home.press('Retry');
  await expect(page.getByText('The database file is damaged.')).toBeVisible();
});

test('a second tab waits for the first, and harms nothing', async ({ page, context, home }) => {
  await home.launch();
  await home.writeNote('Lab');
  const second = new HomeView(await context.newPage());
  await second.page.goto('/');
  await expect(second.page.getByText('open in another tab')).toBeVisible();
  await page.close();
  await second.press('Retry');
  await expect(second.titles).toHaveText(['Lab']);
});

test('a browser killed during nonstop typing loses at most the last 2 s', async ({ baseURL }, {
  outputDir,
}) => {
  const start = async () => {
    const browser = await chromium.launchPersistentContext(outputDir, {
      ...launchOptions(),
      ...PHONE_SIZED,
      baseURL,
    });
    return { browser, home: new HomeView(await browser.newPage()) };
  };
  const first = await start();
  const { page } = first.home;
  await page.clock.install();
  await first.home.launch();
  await first.home.startNote();
  const system = await first.browser.browser()!.newBrowserCDPSession();
  const { processInfo } = await system.send('SystemInfo.getProcessInfo');

  // Ten keys to each second of the page's clock, which a slow machine then cannot outrun.
  await page.clock.pauseAt(Date.now() + 10_000);
  for (let key = 0; key < 56; key++) {
    await page.keyboard.press('x', { delay: 100 });
    await page.clock.runFor(100);
  }
  const killed = first.browser.waitForEvent('close');
  process.kill(-processInfo.find(({ type }) => type === 'browser')!.id, 'SIGKILL');
  await killed;

  const second = await start();
  await second.home.launch();
  await second.home.rows.click();
  await expect(new EditorView(second.home.page).body).toHaveText(/^x{36,56}$/);
  await second.browser.close();
});

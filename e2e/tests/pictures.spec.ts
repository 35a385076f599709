import { expect, test } from '../fixtures/media';
import { drawnPicture, mediaFiles, readPicture } from '../support/media';
import { htmlPrintedBy, printToPdf } from '../support/pdf';
import { fillDisk } from '../support/storage';

const SMALL = { width: 640, height: 480 };

test('acceptance check 8: trash and restore', async ({ page, home, media }) => {
  await home.startNote();
  await media.type('Site visit');
  await media.insertPictures(await drawnPicture(page, SMALL), 'Camera');
  await media.shownPicture('Image');
  await media.more('Folder');
  await media.press('New folder');
  await media.giveName('Work');
  await media.more('Delete');
  await expect(page.getByText('No notes yet')).toBeVisible();
  await expect(home.notice).toContainText('moved to Trash');

  await home.launch();
  await home.goTo('Trash');
  await home.press('Restore');
  await home.press('Back');
  await home.press('Work');
  await expect(home.row('Site visit').getByLabel('Has an image')).toBeVisible();
  await home.row('Site visit').click();
  expect(await media.shownPicture('Image')).toBe(640);

  await media.more('Delete');
  await home.goTo('Trash');
  await home.press('Empty trash');
  await home.answer('Empty trash');
  await expect.poll(() => mediaFiles(page)).toEqual([]);
});

test('a picture lands at the cursor, and one over 10 MB is cut to 2048 px', async ({ page, home, media }) => {
  const large = await drawnPicture(page, { width: 2400, height: 1800, type: 'image/png', grain: 120 });
  expect(large.buffer.length).toBeGreaterThan(10e6);
  await home.startNote();
  await media.type('above!');
  await page.keyboard.press('ArrowLeft');
  await media.insertPictures(large);
  expect(await media.shownPicture('Image')).toBe(1440);
  await expect(media.body.locator('> *')).toHaveText(['above', '', '!']);
  const stored = await Promise.all((await mediaFiles(page)).map((name) => readPicture(page, name)));
  expect(stored.map(({ width, height }) => `${width}×${height}`).sort()).toEqual(['1440×1080', '2048×1536']);
});

test('a pasted picture is attached, and a copied block outlives its first note', async ({
  page,
  home,
  media,
}) => {
  const { buffer } = await drawnPicture(page, { ...SMALL, type: 'image/png' });
  await page.evaluate(
    (bytes) => {
      const png = new Blob([new Uint8Array(bytes)], { type: 'image/png' });
      return navigator.clipboard.write([new ClipboardItem({ 'image/png': png })]);
    },
    [...buffer],
  );
  await home.startNote();
  await media.type('First');
  await page.keyboard.press('ControlOrMeta+v');
  await media.shownPicture('Image');
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.press('ControlOrMeta+c');
  await media.more('Delete');

  await home.startNote();
  await page.keyboard.press('ControlOrMeta+v');
  await media.title.fill('Second');
  await media.leave();
  await home.goTo('Trash');
  await home.press('Empty trash');
  await home.answer('Empty trash');
  await expect(page.getByText('Trash is empty')).toBeVisible();
  await home.launch();
  await home.row('Second').click();
  expect(await media.shownPicture('Image')).toBe(640);

  await media.paste({
    'text/html': `<p>chart <img src="data:image/png;base64,${buffer.toString('base64')}"></p>`,
  });
  await expect(media.blocks).toHaveCount(2);
  await expect(media.body).toContainText('chart');
});

test('Undo brings back text and photo after all was deleted and saved', async ({ page, home, media }) => {
  await home.startNote();
  await media.type('caption');
  await media.title.fill('Trip');
  await media.insertPictures(await drawnPicture(page, SMALL));
  await media.shownPicture('Image');
  await page.waitForTimeout(600);
  await media.clear();
  await expect(media.blocks).toHaveCount(0);
  await page.waitForTimeout(1500);
  await media.press('Undo');
  await expect(media.body).toContainText('caption');
  expect(await media.shownPicture('Image')).toBe(640);
});

test('a bad picture, a full disk and a missing file are explained, and the note is unharmed', async ({
  page,
  home,
  media,
}) => {
  const picture = await drawnPicture(page, SMALL);
  await home.startNote();
  await media.type('words');
  await media.insertPictures([{ ...picture, buffer: Buffer.from('not a picture') }, picture]);
  await expect(media.notice).toContainText('could not be read');
  await media.shownPicture('Image');
  await media.leave();

  await home.row('words').click();
  const freeSpace = await fillDisk(page);
  await media.insertPictures(picture);
  await expect(media.notice).toContainText('Storage is full');
  await freeSpace();
  await media.leave();

  expect(await mediaFiles(page, { removes: true })).toHaveLength(1);
  await home.launch();
  await home.row('words').click();
  await expect(media.body.locator('> *')).toHaveText(['words', /This file is missing/, '']);
});

test('only pictures near the view are loaded, and a search opens at its match below them', async ({
  page,
  home,
  media,
  search,
}) => {
  await home.startNote();
  await media.insertPictures(Array(20).fill(await drawnPicture(page, SMALL)));
  await expect(media.blocks).toHaveCount(20);
  await expect(media.blocks.last()).toBeInViewport();
  await media.body.locator('p').last().click();
  await media.type('osmosis');
  await media.leave();

  await home.launch();
  await search.open();
  await page.keyboard.type('osmo');
  await search.row('osmosis').click();
  await expect(media.body.locator('img[alt]').last()).toHaveAttribute('src', /^data:/);
  await expect(media.body.locator('mark')).toBeInViewport();
  await expect(media.body.locator('img[alt]').first()).not.toHaveAttribute('src');
  expect(await media.body.locator('img[src]').count()).toBeLessThan(10);
});

test('a long screenshot is wide and sharp enough to read, in the note and in its PDF', async ({
  page,
  home,
  media,
}) => {
  await home.startNote();
  await media.insertPictures(await drawnPicture(page, { width: 1080, height: 9000 }));
  expect(await media.shownPicture('Image')).toBe(720);
  const { width, height } = await media.body.getByRole('img').boundingBox();
  expect(width).toBeGreaterThan(340);
  expect(height / width).toBeCloseTo(9000 / 1080, 1);
  const { images, pageCount } = await printToPdf(
    page,
    await htmlPrintedBy(page, () => media.more('Export PDF')),
  );
  expect(images).toHaveLength(3);
  expect(pageCount).toBe(3);
});

test('a picture that the browser cannot shrink is refused, and never stored as an empty file', async ({
  page,
  home,
  media,
}) => {
  const picture = await drawnPicture(page, { width: 3000, height: 2000 });
  // What a browser answers for a canvas that is too large for it.
  await page.evaluate(() => void (HTMLCanvasElement.prototype.toDataURL = () => 'data:,'));
  await home.startNote();
  await media.insertPictures(picture);
  await expect(home.notice).toContainText('too large for this browser');
  await expect(media.blocks).toHaveCount(0);
  await expect.poll(() => mediaFiles(page)).toEqual([]);
});

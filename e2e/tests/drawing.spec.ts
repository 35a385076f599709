import { expect, test } from '../fixtures/media';
import { mediaFiles, readPicture } from '../support/media';

const [WHITE, BLACK, RED, CLEAR] = [
  [255, 255, 255, 255],
  [0, 0, 0, 255],
  [220, 38, 38, 255],
  [0, 0, 0, 0],
];

test('a drawing is saved as a PNG, and reopens with its strokes after a relaunch', async ({
  page,
  home,
  media,
}) => {
  await home.add('Drawing');
  await expect(media.button('Save')).toBeDisabled();
  await media.choose('Red', 'radio');
  await media.choose('Thick', 'radio');
  await media.stroke([0.1, 0.2], [0.9, 0.2]);
  await media.choose('Eraser', 'radio');
  await media.stroke([0.5, 0.1], [0.5, 0.3]);
  await media.press('Undo');
  await media.press('Redo');
  await media.press('Clear');
  await media.press('Undo');
  await media.press('Save');
  await media.shownPicture('Drawing');
  await media.leave();

  let engineLoads = 0;
  page.on('request', (request) => request.url().endsWith('canvaskit.wasm') && engineLoads++);
  await home.launch();
  await home.row('Drawing').click();
  await media.shownPicture('Drawing');
  const before = await media.body.getByRole('img').getAttribute('src');
  expect(engineLoads).toBe(0);
  await media.control('Edit drawing').click();
  await media.stroke([0.1, 0.4], [0.9, 0.4]);
  expect(engineLoads).toBe(1);
  await media.press('Back');
  await media.answer('Discard');
  await media.control('Edit drawing').click();
  await media.stroke([0.5, 0.6], [0.5, 0.6]);
  await media.choose('Marker', 'radio');
  await media.stroke([0.1, 0.8], [0.9, 0.8]);
  await media.press('Save');
  await expect(media.body.locator('img[src]')).not.toHaveAttribute('src', before);

  const files = await mediaFiles(page);
  expect(files).toEqual([expect.stringMatching(/\.png$/)]);
  const { colours } = await readPicture(page, files[0], [
    [0.3, 0.2],
    [0.5, 0.2],
    [0.5, 0.4],
    [0.5, 0.6],
    [0.5, 0.8],
  ]);
  expect(colours).toEqual([RED, WHITE, WHITE, BLACK, [153, 153, 153, 255]]);
});

test('a signature outlasts a closing tab and a double tap, as one transparent PNG on white', async ({
  page,
  home,
  media,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await home.startNote();
  await media.paste({ 'text/plain': `Lease${'\nclause'.repeat(60)}` });
  await media.insert('Signature');
  await media.stroke([0.1, 0.2], [0.9, 0.2]);
  await media.press('Clear');
  await expect(media.button('Done')).toBeDisabled();
  await media.stroke([0.1, 0.6], [0.9, 0.6]);
  const [leaving] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);
  await leaving.dismiss();
  await media.button('Done').evaluate((done: HTMLElement) => [1, 2].forEach(() => done.click()));
  await expect(media.blocks).toBeInViewport({ ratio: 0.9 });
  await media.leave();

  await home.launch();
  await home.row('Lease').click();
  await media.blocks.scrollIntoViewIfNeeded();
  await media.shownPicture('Signature');
  await expect(media.blocks).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  const [file, ...others] = await mediaFiles(page);
  expect(others).toEqual([]);
  expect(
    (
      await readPicture(page, file, [
        [0.5, 0.2],
        [0.5, 0.6],
      ])
    ).colours,
  ).toEqual([CLEAR, BLACK]);
});

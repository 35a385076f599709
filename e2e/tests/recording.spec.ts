import { expect, test } from '../fixtures/media';
import { holdBackFrames, unpluggableDevices, watchSound } from '../support/devices';
import { mediaFiles } from '../support/media';
import { fillDisk } from '../support/storage';

const SOME_SECONDS = /0:(?!00)\d\d/;

test('acceptance check 3: audio recording', async ({ page, home, media }) => {
  await home.startNote();
  await media.type('Interview');
  await media.insert('Audio recording');
  await page.waitForFunction(() => Number(document.querySelector('[role=meter]')?.ariaValueNow) > 0);
  await media.press('Pause');
  await media.button('Resume').waitFor();
  await page.waitForTimeout(300);
  const pausedAt = await media.timer.innerText();
  await page.waitForTimeout(1100);
  await expect(media.timer).toHaveText(pausedAt);
  await media.press('Resume');
  await media.stopAt(5);
  await expect(media.blocks).toContainText(/0:0[56]/);

  await media.leave();
  await home.launch();
  await expect(home.row('Interview').getByLabel('Has audio')).toBeVisible();
  const sound = await watchSound(page);
  await home.row('Interview').click();
  await media.control('Play').click();
  await expect(media.blocks).toContainText(/0:0[1-3] \//);
  await media.control('1.5×').click();
  await expect.poll(sound).toMatchObject({ paused: false, speed: 1.5 });
  await media.control('Pause').click();
  await expect.poll(sound).toMatchObject({ paused: true });

  await media.body.getByRole('slider', { name: 'Seek' }).fill('3000');
  await media.control('2×').click();
  await media.control('Play').click();
  await expect.poll(sound).toMatchObject({ speed: 2, fromSecond: 3 });
  await expect(media.control('Play')).toBeVisible();
  await expect(media.body.getByRole('slider')).toHaveValue('0');
});

test('acceptance check 4: microphone denied', async ({ page, context, home, media }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await home.add('Voice memo');
  await expect(page.getByRole('alertdialog')).toContainText('needs the microphone');
  await home.answer('Open settings');
  await expect(home.notice).toContainText('address bar');
  await home.add('Video');
  await expect(page.getByRole('alertdialog')).toContainText('needs the camera');
  await home.answer('Cancel');
  await expect(page.getByText('No notes yet')).toBeVisible();
  await expect(media.blocks).toHaveCount(0);
  expect(await mediaFiles(page)).toEqual([]);
});

test('a recording outlasts a full disk, and only Discard loses one', async ({ page, home, media }) => {
  await home.add('Voice memo');
  await media.press('Discard');
  await media.answer('Discard');
  await expect(page.getByText('No notes yet')).toBeVisible();
  expect(await mediaFiles(page)).toEqual([]);

  await home.add('Voice memo');
  await media.recorded(1);
  const freeSpace = await fillDisk(page);
  await media.press('Back');
  await expect(page.getByText('Storage is full')).toBeVisible();
  await freeSpace();
  await media.press('Retry');
  await expect(media.control('Play')).toBeVisible();
  await media.leave();
  await expect(home.titles).toHaveText(['Voice memo']);
});

test('a video is recorded, plays after a relaunch, and can be removed', async ({ page, home, media }) => {
  await home.add('Video');
  await media.press('Record');
  await media.stopAt(3);
  await expect(media.blocks).toContainText(/0:0[1-4]/);
  await media.leave();

  await home.launch();
  await home.row('Video').click();
  expect(await media.shownPicture('Video')).toBe(1280);
  await media.control('Play video').click();
  const player = page.locator('video');
  await expect.poll(() => player.evaluate((video: HTMLVideoElement) => video.currentTime)).toBeGreaterThan(0);
  await expect(player).toHaveJSProperty('videoHeight', 720);
  const [over, under] = [await player.boundingBox(), await media.control('Play video').boundingBox()];
  for (const side of ['x', 'y', 'width', 'height']) expect(over[side]).toBeCloseTo(under[side], 0);
  await media.control('Full screen').click();
  await page.locator('video:fullscreen').waitFor();
  await page.evaluate(() => document.exitFullscreen());

  await media.title.fill('Clip');
  await media.control('Remove').click();
  await expect(player).toHaveCount(0);
  await media.leave();
  await expect(home.titles).toHaveText(['Clip']);
  await expect(home.rows.getByLabel('Has video')).toHaveCount(0);
});

test('a video that is stopped before its first frame is encoded is kept', async ({ page, home, media }) => {
  const letFramesThrough = await holdBackFrames(page);
  await home.add('Video');
  await media.press('Record');
  await media.press('Stop');
  await letFramesThrough();
  expect(await media.shownPicture('Video')).toBe(1280);
});

test('a memo that is stopped before its first sound is encoded is kept', async ({ page, home, media }) => {
  const letFramesThrough = await holdBackFrames(page);
  await home.add('Voice memo');
  await media.press('Stop');
  await letFramesThrough();
  const sound = await watchSound(page);
  await media.control('Play').click();
  await expect(async () => expect(await sound()).toMatchObject({ fromSecond: 0 })).toPass();
});

test("a memo's length adds up its parts, and leaves out its pauses", async ({ page, home, media }) => {
  await page.clock.install();
  await home.launch();
  await home.add('Voice memo');
  for (const [wait, button] of [
    ['01:00', 'Pause'],
    ['10:00', 'Resume'],
    ['02:00', 'Pause'],
  ]) {
    await expect(media.button(button)).toBeEnabled();
    await page.clock.fastForward(wait);
    await media.press(button);
  }
  await media.press('Stop');
  await expect(media.blocks).toContainText(/^3:\d\d/);
});

for (const [recording, choice, before, after] of [
  ['a memo', 'Voice memo'],
  ['a paused memo', 'Voice memo', '', 'Pause'],
  ['a video', 'Video', 'Record'],
]) {
  test(`${recording} is kept when all that it records from is unplugged`, async ({ page, home, media }) => {
    const unplug = await unpluggableDevices(page);
    await home.add(choice);
    if (before) await media.press(before);
    await media.recorded(5);
    if (after) await media.press(after);
    await unplug();
    await expect(media.blocks).toContainText(SOME_SECONDS);
    await media.leave();
    await expect(home.titles).toHaveText([choice]);
  });
}

import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { writeTextNote } from '../../__tests__/support/textNote';
import { version } from '../../package.json';
import { writeFolder } from '../../src/db/folderTable';
import { trashNote } from '../../src/db/noteFiling';
import { test as base, expect } from '../fixtures/media';
import { SettingsView } from '../pages/SettingsView';
import { inspect, PHONES } from '../support/inspection';
import { watchSound } from '../support/devices';
import { drawnPicture, mediaFiles } from '../support/media';
import { fillDisk, putNotebook, truncateDatabase } from '../support/storage';

const test = base.extend<{ settings: SettingsView }>({
  settings: ({ page }, provide) => provide(new SettingsView(page)),
});

const FIRST_VERSION = readFileSync('__tests__/fixtures/v1/backup-zip64.zip');

test('acceptance check 11: backup and restore', async ({ page, home, media, settings }, { outputDir }) => {
  const leaveAs = (title: string) => media.title.fill(title).then(() => media.leave());
  await home.startNote();
  await media.insertPictures(await drawnPicture(page, { width: 320, height: 240 }));
  await media.shownPicture('Image');
  await leaveAs('Hills');
  for (const [kind, title] of [
    ['Voice memo', 'Memo'],
    ['Video', 'Clip'],
  ]) {
    await home.add(kind);
    if (kind === 'Video') await media.press('Record');
    await media.recorded(2);
    await media.press('Stop');
    await media.blocks.waitFor();
    await leaveAs(title);
  }

  await home.goTo('Settings');
  const zip = await settings.backUp();
  await expect(settings.sheet).toContainText('3 notes, 3 attachments');
  writeFileSync(test.info().outputPath('backup.zip'), zip);
  expect(String(execFileSync('unzip', ['-t', `${outputDir}/backup.zip`]))).toContain('No errors detected');
  await settings.press('Done');
  await expect(page.getByText('Last backup:')).toBeVisible();
  await settings.press('Back');

  for (const title of ['Hills', 'Memo', 'Clip']) await home.holdAndChoose(title, 'Delete');
  await home.goTo('Trash');
  await home.press('Empty trash');
  await home.answer('Empty trash');
  await expect.poll(() => mediaFiles(page)).toEqual([]);
  await home.press('Back');

  await home.goTo('Settings');
  await settings.pickBackup(zip);
  await expect(settings.sheet).toContainText('It would remove no notes.');
  await settings.press('Replace');
  await settings.restored();
  await settings.press('Back');
  await expect.poll(() => home.titlesInOrder()).toEqual(['Clip', 'Memo', 'Hills']);

  await home.row('Hills').click();
  expect(await media.shownPicture('Image')).toBe(320);
  await media.leave();
  await watchSound(page);
  await home.row('Memo').click();
  await media.control('Play').click();
  await expect(media.blocks).toContainText(/0:0[12] \//);
  await media.leave();
  await home.row('Clip').click();
  await media.control('Play video').click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test('a full disk never says "Backup saved", and a retry works', async ({ page, home, settings }) => {
  await home.launch();
  await home.goTo('Settings');
  const freeSpace = await fillDisk(page);
  await settings.press('Backup now');
  await expect(settings.sheet).toContainText(/Backup failed.*Free some space/);
  await settings.press('Done');
  await expect(page.getByText('No backup yet')).toBeVisible();
  await freeSpace();
  await settings.backUp();
  await expect(settings.sheet).toContainText('0 notes');
});

test('the retry screen restores over a damaged database', async ({ page, home, settings }) => {
  await home.launch();
  await expect(() => truncateDatabase(page)).toPass();
  await page.goto('/');
  await settings.pickBackup(FIRST_VERSION);
  await expect(settings.sheet).toContainText('kept aside');
  await inspect(page, 'recovery');
  await settings.press('Replace');
  await expect.poll(() => home.titlesInOrder()).toEqual(['Lab', 'Café']);
  await home.launch();
  await expect.poll(() => home.titlesInOrder()).toEqual(['Lab', 'Café']);
});

test('the default folder takes new notes, and a shorter retention asks first', async ({
  page,
  home,
  settings,
}) => {
  await putNotebook(page, async (db) => {
    await writeFolder(db, { id: 'inbox', name: 'Inbox', color: '#2563eb' }, Date.now());
    for (const days of [2, 10]) {
      await writeTextNote(db, `${days} days old`);
      await trashNote(db, `${days} days old`, Date.now() - days * 86_400_000);
    }
  });
  await home.launch();
  await home.goTo('Settings');
  await expect(page.getByText(`All One Note ${version}`, { exact: true })).toBeAttached();
  await settings.row('Default folder').click();
  await settings.choose('Inbox', 'radio');
  await expect(settings.row('Default folder')).toContainText('Inbox');
  for (const [answer, days] of [
    ['Cancel', '30 days'],
    ['Delete forever', '7 days'],
  ]) {
    await settings.row('Trash retention').click();
    await settings.choose('7 days', 'radio');
    await settings.answer(answer);
    await expect(settings.row('Trash retention')).toContainText(days);
  }
  await settings.press('Back');
  await home.writeNote('Filed');
  await expect(home.row('Filed')).toContainText('Inbox');
  await home.goTo('Trash');
  await expect(page.getByText('days old')).toHaveText(['2 days old']);
});

for (const phone of PHONES) {
  test.describe(`${phone.viewport.width} px ${phone.colorScheme}`, () => {
    test.use({ ...phone, contextOptions: { reducedMotion: 'reduce' } });

    test('a refusal, a merge and a cancelled backup are accessible', async ({ page, home, settings }) => {
      await home.launch();
      await home.writeNote('Mine');
      await home.goTo('Settings');
      await settings.button('Backup now').waitFor();
      await inspect(page, 'settings');
      await page.getByText('iCloud device backup').scrollIntoViewIfNeeded();
      await inspect(page, 'privacy');

      await settings.pickBackup(FIRST_VERSION.subarray(0, 900));
      await expect(settings.sheet).toContainText('cut short');
      await inspect(page, 'refused');
      await settings.press('Done');
      await settings.pickBackup(FIRST_VERSION);
      await expect(settings.sheet).toContainText('It would remove 1 note.');
      await inspect(page, 'offer');
      await settings.press('Replace');
      await settings.answer('Cancel');
      await settings.press('Merge');
      await settings.restored();
      await mediaFiles(page, { removes: true });
      await settings.backUp();
      await expect(settings.sheet).toContainText(/4\snotes.*4 media files are missing/);
      await inspect(page, 'saved');
      await settings.press('Done');

      await page.evaluate(async () => {
        const documents = await (await navigator.storage.getDirectory()).getDirectoryHandle('documents');
        const clip = await (
          await documents.getDirectoryHandle('media')
        ).getFileHandle('clip.mp4', { create: true });
        const writer = await clip.createWritable();
        await writer.truncate(2e8).then(() => writer.close());
      });
      await settings.press('Backup now');
      await page.locator('[role=progressbar][aria-valuenow]:not([aria-valuenow="0"])').waitFor();
      await page.screenshot({ path: test.info().outputPath('progress.png') });
      await settings.press('Cancel');
      await expect(settings.sheet).toHaveCount(0);
    });
  });
}

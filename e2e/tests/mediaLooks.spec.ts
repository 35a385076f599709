import { expect, test } from '../fixtures/media';
import { inspect, PHONES } from '../support/inspection';
import { drawnPicture, mediaFiles } from '../support/media';

for (const phone of PHONES) {
  test.describe(`${phone.viewport.width} px ${phone.colorScheme}`, () => {
    test.use({ ...phone, contextOptions: { reducedMotion: 'reduce' } });

    test('media is accessible', async ({ page, home, media }) => {
      await home.add('Voice memo');
      await media.recorded(1);
      await inspect(page, 'audio-recorder');
      await media.press('Stop');
      await media.press('Insert');
      await inspect(page, 'insert');
      await media.choose('Video');
      await media.press('Record');
      await media.recorded(1);
      await inspect(page, 'video-recorder');
      await media.press('Stop');
      await media.insertPictures(await drawnPicture(page, { width: 1200, height: 600 }));
      await media.shownPicture('Image');
      await inspect(page, 'recordings');

      await media.insert('Drawing');
      await media.stroke([0.2, 0.7], [0.5, 0.3]);
      await inspect(page, 'drawing-board');
      await media.press('Save');
      await media.insert('Signature');
      await media.stroke([0.2, 0.7], [0.8, 0.4]);
      await inspect(page, 'signature-pad');
      await media.press('Done');
      await media.shownPicture('Signature');
      await expect(media.blocks.last()).toBeInViewport({ ratio: 0.9 });
      await inspect(page, 'sketches');

      await media.leave();
      await mediaFiles(page, { removes: true });
      await home.launch();
      await home.rows.click();
      await expect(media.blocks).toHaveText(Array(5).fill(/This file is missing/));
      await inspect(page, 'missing-files');
    });
  });
}

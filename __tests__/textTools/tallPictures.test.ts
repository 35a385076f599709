import TextRecognition from '@react-native-ml-kit/text-recognition';
import { noteWithMedia, takeInMedia } from '../../src/services/media/intake';
import { scanPicture } from '../../src/services/scan';
import { pdfHtmlOf } from '../../src/services/sharing/pdf';
import { phoneDisk } from '../support/phoneDisk';
import { contentAt, fakeFile } from '../support/phoneMedia';

const SCREENSHOT = { format: 'jpeg', width: 1080, height: 12_000, bytes: 3_000_000 };

it.each([
  [SCREENSHOT, 1080],
  [{ format: 'jpeg', width: 6000, height: 8000 }, 3072],
])('scans %j at a width of %i', async (picture, width) => {
  jest
    .spyOn(TextRecognition, 'recognize')
    .mockImplementation(async (uri) => ({ text: String(contentAt(uri).width) }));
  expect(await scanPicture(fakeFile(picture), 'Latin')).toBe(String(width));
});

it('keeps long screenshots wide enough to read in a PDF that has to shrink them', async () => {
  const takeIn = () => takeInMedia({ uri: fakeFile(SCREENSHOT), how: 'move' }, { kind: 'image' });
  const media = await Promise.all(Array.from({ length: 6 }, takeIn));
  const note = { title: '', shownTitle: 'Image', body: noteWithMedia(media).body, media };
  const html = await pdfHtmlOf(note, { image: 'Image' });
  const widths = [...html.matchAll(/base64,([^"]{2000})/g)].map(
    ([, start]) => contentAt(phoneDisk.put('cache', 'printed', Buffer.from(start, 'base64'))).width,
  );
  expect(widths).toEqual(Array(6).fill(512));
  expect(html.length).toBeLessThan(10_000_000);
});

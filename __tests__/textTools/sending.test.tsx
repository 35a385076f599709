import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { waitFor } from '@testing-library/react-native';
import * as localization from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { documents } from '../../src/device/files';
import { outbox } from '../../src/device/outbox';
import { paragraphsOf } from '../../src/document/nodes';
import { noteWithMedia, takeInMedia } from '../../src/services/media/intake';
import { pdfHtmlOf } from '../../src/services/sharing/pdf';
import { tap } from '../support/app';
import { chooseFromMore, openLabNote } from '../support/openNote';
import { phoneDisk } from '../support/phoneDisk';
import { fakeFile } from '../support/phoneMedia';

jest.mock('expo-localization', () => ({ __esModule: true, ...jest.requireActual('expo-localization') }));

const PHOTO = { format: 'jpeg', width: 4000, height: 3000 };
const takeIn = (content: object, facts: object) =>
  takeInMedia({ uri: fakeFile(content), how: 'move' }, facts);

beforeEach(() => shareAsync.mockClear());

describe('sending', () => {
  async function sentFile() {
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [uri, { mimeType }] = shareAsync.mock.calls.pop();
    const path = phoneDisk.pathOf(uri);
    return { name: basename(path), mimeType, content: readFileSync(path, 'utf8') };
  }

  it('acceptance check 12: PDF export opens the share sheet; Share sends the text or a file', async () => {
    const media = [
      await takeIn(PHOTO, { kind: 'image' }),
      await takeIn({ format: 'm4a' }, { kind: 'audio', mimeType: 'audio/mp4', durationMs: 5000 }),
      await takeIn(
        { format: 'mp4', width: 1280, height: 720, seconds: 75 },
        { kind: 'video', mimeType: 'video/mp4' },
      ),
    ];
    const { body } = noteWithMedia(media, paragraphsOf('Results'));
    const attachments = media.map((row) => ({ ...row, noteId: 'Lab' }));
    const editor = await openLabNote('', { title: '<script> a/b:c', body, attachments });
    editor.commands.insertContent('just typed');

    await chooseFromMore('Export PDF');
    const pdf = await sentFile();
    expect(pdf).toMatchObject({ name: 'script a b c.pdf', mimeType: 'application/pdf' });
    expect(pdf.content.replace(/base64,[^"]+/, '…')).toMatch(
      /&lt;script&gt; a\/b:c<\/header>.*src="data:image\/jpeg;…".*Audio recording · 0:05.*Video · 1:15.*just typed/,
    );

    await chooseFromMore('Share');
    await tap('Voice memo · 0:05');
    expect(await sentFile()).toMatchObject({ name: basename(media[1].localUri), mimeType: 'audio/mp4' });
    const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await chooseFromMore('Share');
    await tap('Text');
    expect(sheet).toHaveBeenCalledWith({ message: '<script> a/b:c\n\nResults\njust typed' });
  });

  it('text too long for a message goes whole, as a file', async () => {
    const content = 'café '.repeat(20_000);
    await outbox.sendText(content, 'Lab');
    expect(await sentFile()).toEqual({ name: 'Lab.txt', mimeType: 'text/plain', content });
  });

  it.each([
    ['DE', 595, 842],
    [null, 595, 842],
    ['US', 612, 792],
    ['MX', 612, 792],
  ])('a PDF made in region %s is %i by %i points', async (regionCode, width, height) => {
    jest.spyOn(localization, 'getLocales').mockReturnValueOnce([{ regionCode }]);
    await outbox.sendAsPdf('<p>Results', 'Lab');
    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width, height });
  });

  it('a PDF of many photos shrinks them to fit, and says which one is missing', async () => {
    const media = await Promise.all(Array.from({ length: 30 }, () => takeIn(PHOTO, { kind: 'image' })));
    await Promise.all([media[0].localUri, media[0].thumbnailUri].map(documents.remove));
    const note = { title: '', shownTitle: 'Image', body: noteWithMedia(media).body, media };
    const html = await pdfHtmlOf(note, { image: 'Image', missing: 'missing' });
    expect(html.match(/<img /g)).toHaveLength(29);
    expect(html.match(/<aside>.*?</g)).toEqual(['<aside>Image · missing<']);
    expect(html.length).toBeLessThan(10_000_000);
  });
});

import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { shareExtension } from 'expo-share-intent';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { App } from '../../App';
import { listNotes, readContent } from '../../src/db/noteReads';
import { documents } from '../../src/device/files';
import { outbox } from '../../src/device/outbox';
import { paragraphsOf } from '../../src/document/nodes';
import { noteWithMedia, takeInMedia } from '../../src/services/media/intake';
import { pdfHtmlOf } from '../../src/services/sharing/pdf';
import { saveShare } from '../../src/services/sharing/receive';
import { onPhoneNotebook, tap } from '../support/app';
import { freshNotebook } from '../support/notebook';
import { chooseFromMore, openLabNote } from '../support/openNote';
import { phoneDisk } from '../support/phoneDisk';
import { fakeFile, storedFiles } from '../support/phoneMedia';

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

describe('a share from another app', () => {
  const storedNotes = async () =>
    (await onPhoneNotebook(listNotes)).map(({ shownTitle, snippet }) => [shownTitle, snippet]);

  it('at a cold start becomes one note, though iOS repeats it', async () => {
    shareExtension.send({ weburls: [{ url: 'https://example.com/soup', meta: '{"title":"Soup"}' }] });
    phoneDisk.beforeStatement = () => shareExtension.repeat();
    render(<App />);
    await screen.findByDisplayValue('Soup');
    await waitFor(() => expect(shareExtension.kept).toBeNull());
    await tap('Back');
    await screen.findByText('https://example.com/soup');
    expect(await storedNotes()).toEqual([['Soup', 'https://example.com/soup']]);
  });

  it('during editing loses neither note, and one that cannot be taken gets a message', async () => {
    const editor = await openLabNote('room');
    for (const [send, message] of [
      [() => shareExtension.send({ text: 'word '.repeat(250_000) }), /holds up to 1,000,000 characters/],
      [() => shareExtension.send({ text: null }), /Only text, links, images, audio and video/],
      [shareExtension.fail, /could not be read/],
    ]) {
      await act(async () => send());
      await screen.findByText(message);
      await waitFor(() => expect(shareExtension.kept).toBeNull());
    }
    editor.commands.insertContent(' 214');
    shareExtension.send({ text: 'Address\n1 Main Street' });
    await waitFor(() => expect(editor.getText()).toContain('Main Street'));
    expect((await storedNotes()).sort()).toEqual([
      ['Address', '1 Main Street'],
      ['Lab', 'room 214'],
    ]);
  });

  describe('with files', () => {
    const file = (name: string, mimeType: string, content: object) => ({
      uri: fakeFile(content),
      name,
      mimeType,
      sizeBytes: 1000,
      isOwnCopy: false,
    });
    const save = async (db, ...files: object[]) => saveShare(db, { title: '', text: '', files });

    it("keeps pictures, sound and video, leaves the sender's files, and names what it left out", async () => {
      const db = await freshNotebook();
      const files = [
        file('a.jpg', 'image/jpeg', PHOTO),
        file('b.zip', 'application/zip', { format: 'zip' }),
        file('c.WAV', 'application/octet-stream', { format: 'wav', seconds: 3 }),
        file('d.mov', 'video/quicktime', {
          format: 'mov',
          width: 1920,
          height: 1080,
          seconds: 9,
          bytes: 4000,
        }),
      ];
      const { noteId, leftOut, compressVideos } = await save(db, ...files);
      await compressVideos();
      expect(leftOut).toMatchObject([{ name: 'b.zip', failure: { reason: 'shareUnsupported' } }]);
      expect(await listNotes(db)).toMatchObject([{ id: noteId, mediaKinds: ['image', 'audio', 'video'] }]);
      expect(
        await db.all("SELECT durationMs, height FROM attachments WHERE kind != 'image' ORDER BY kind"),
      ).toEqual([
        { durationMs: 3000, height: null },
        { durationMs: 9000, height: 720 },
      ]);
      expect(files.every(({ uri }) => existsSync(phoneDisk.pathOf(uri)))).toBe(true);
    });

    it.each([
      ['shareUnsupported', { mimeType: 'application/pdf' }],
      ['shareTooLarge', { sizeBytes: 64e9 }],
    ])('is refused with %s, and leaves no note and no file', async (reason, change) => {
      const db = await freshNotebook();
      await expect(save(db, { ...file('a', 'image/jpeg', PHOTO), ...change })).rejects.toMatchObject({
        reason,
      });
      expect([await listNotes(db), storedFiles()]).toEqual([[], []]);
    });
  });

  it('of exactly the longest note is kept whole', async () => {
    const db = await freshNotebook();
    const { noteId } = await saveShare(db, { title: '', text: ' word'.repeat(200_000), files: [] });
    expect((await readContent(db, noteId)).plainText).toHaveLength(1_000_000);
  });
});

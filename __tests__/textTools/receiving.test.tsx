import { existsSync, readdirSync } from 'node:fs';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { sendIntent, shareExtension } from 'expo-share-intent';
import { AppState } from 'react-native';
import { Video } from 'react-native-compressor';
import { App } from '../../App';
import withoutReplayedShares from '../../plugins/withoutReplayedShares';
import { listNotes, readContent } from '../../src/db/noteReads';
import { saveShare } from '../../src/services/sharing/receive';
import { launchApp, onPhoneNotebook, tap } from '../support/app';
import { freshNotebook } from '../support/notebook';
import { openLabNote } from '../support/openNote';
import { phoneDisk } from '../support/phoneDisk';
import { fakeBytes, fakeFile, storedFiles } from '../support/phoneMedia';

const PHOTO = { format: 'jpeg', width: 4000, height: 3000 };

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

  it('is taken a second time only once the user has left the app', async () => {
    const share = async () => {
      shareExtension.send({ text: 'Milk' });
      await act(() => new Promise(setImmediate));
    };
    jest.mocked(AppState.addEventListener).mockClear();
    await launchApp();
    await share();
    await waitFor(() => expect(shareExtension.kept).toBeNull());
    await share();
    const listeners = jest.mocked(AppState.addEventListener).mock.calls;
    listeners.forEach(([, listener]) => listener('background'));
    await share();
    await waitFor(() => expect(shareExtension.kept).toBeNull());
    expect(await storedNotes()).toHaveLength(2);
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

  const picture = (width: number) => fakeBytes({ format: 'png', width, height: 10 });
  const storedWidths = async () =>
    (await onPhoneNotebook((db) => db.all('SELECT width FROM attachments ORDER BY width'))).map(
      ({ width }) => width,
    );

  it('on Android keeps every file, whatever its name and place, and leaves no copy behind', async () => {
    const described = (width: number, fileName: string, filePath?: string) => ({
      contentUri: phoneDisk.put('provider', String(width), picture(width)),
      filePath: filePath ?? phoneDisk.pathOf(phoneDisk.put('cache', fileName, picture(width))),
      fileName,
      fileSize: '1000',
      mimeType: 'image/png',
    });
    await launchApp();
    const files = [
      described(1, 'image.png'),
      described(2, 'image.png'),
      described(3, 'Invoice #7, 100% [paid].png'),
      described(4, 'scan.png', '/storage/emulated/0/Documents/scan.png'),
    ];
    act(() => void sendIntent({ files, type: 'file' }));
    await screen.findByText('Saved as a new note');
    // The library puts a stray pair beside a single file.
    act(() => void sendIntent({ files: [described(5, 'one.png'), ['type', 'file']] }));
    await waitFor(() => expect(readdirSync(phoneDisk.folder('cache'))).toEqual([]));
    expect(await storedWidths()).toEqual([1, 2, 3, 4, 5]);
    expect(readdirSync(phoneDisk.folder('provider'))).toHaveLength(5);

    act(() => void sendIntent({ text: 'https://example.com/soup', type: 'text', meta: { title: 'Soup' } }));
    await screen.findByDisplayValue('Soup');
  });

  it('on Android says what to do with a .txt file, which the library does not pass on', async () => {
    await launchApp();
    act(() => void sendIntent({ text: null, type: 'text', meta: { title: null } }));
    await screen.findByText(/For a \.txt file or other document, open it and copy its text/);
    expect(await storedNotes()).toEqual([]);
  });

  it('on Android is dropped before the library sees it, when the system only repeats it', async () => {
    const { mods } = withoutReplayedShares({});
    const prebuild = async (contents: string) =>
      (await mods.android.mainActivity({ mods, modRequest: {}, modResults: { contents } })).modResults
        .contents;
    const activity = await prebuild(
      'override fun onCreate(savedInstanceState: Bundle?) {\n super.onCreate(null)\n}',
    );
    expect(activity).toMatch(/savedInstanceState != null.*intent\.setType\(null\)\s+super\.onCreate\(null\)/);
    expect(await prebuild(activity)).toBe(activity);
  });

  it("on iOS leaves nothing in the share extension's folder", async () => {
    const folder = 'Shared/AppGroup/notes';
    const path = fakeFile({ format: 'mov', width: 640, height: 360, seconds: 2, bytes: 4000 }, folder);
    const thumbnail = phoneDisk.put(folder, 'frame.jpg', picture(1));
    shareExtension.send({ files: [{ path, thumbnail, fileName: 'a.mov', mimeType: 'video/quicktime' }] });
    render(<App />);
    await waitFor(() => expect(readdirSync(phoneDisk.folder(folder))).toEqual([]));
    await waitFor(() => expect(storedFiles().join()).not.toContain('.mov'));
    expect(await storedWidths()).toEqual([640]);
  });

  describe('with files', () => {
    const file = (name: string, mimeType: string, content: object) => ({
      uri: fakeFile(content),
      name,
      mimeType,
      sizeBytes: 1000,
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

    it('compresses the other videos when one cannot be', async () => {
      const db = await freshNotebook();
      const clip = { format: 'mp4', width: 1920, height: 1080, seconds: 9, bytes: 4000 };
      const receipt = await save(db, file('a', 'video/mp4', clip), file('b', 'video/mp4', clip));
      jest.spyOn(Video, 'compress').mockRejectedValueOnce(new Error('No codec'));
      await expect(receipt.compressVideos()).rejects.toMatchObject({ reason: 'compressionFailed' });
      expect(await db.all('SELECT height FROM attachments ORDER BY 1')).toEqual([
        { height: 720 },
        { height: 1080 },
      ]);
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

import { existsSync, readdirSync } from 'node:fs';
import { Video } from 'react-native-compressor';
import { listNotes, readContent } from '../../src/db/noteReads';
import { cache } from '../../src/device/files';
import { saveShare } from '../../src/services/sharing/receive';
import { freshNotebook } from '../support/notebook';
import { phoneDisk } from '../support/phoneDisk';
import { fakeFile, storedFiles } from '../support/phoneMedia';

const PHOTO = { format: 'jpeg', width: 4000, height: 3000 };

describe('a shared text file', () => {
  const textFile = (content: string | Uint8Array, change = {}) => ({
    uri: phoneDisk.put('provider', 'list', content),
    name: 'list',
    mimeType: 'text/plain',
    sizeBytes: 0,
    ...change,
  });

  it.each([
    ['UTF-8', 'Łódź 🍲\nmilk', {}],
    ['a mark and Windows line ends', '\uFEFFŁódź 🍲\r\nmilk\r\n', {}],
    ['no type', 'Łódź 🍲\nmilk', { name: 'LIST.TXT', mimeType: 'application/octet-stream' }],
  ])('with %s becomes the text', async (_, content, change) => {
    const db = await freshNotebook();
    const { noteId } = await saveShare(db, { title: '', text: '', files: [textFile(content, change)] });
    const { plainText, bodyJson } = await readContent(db, noteId);
    expect(plainText).toBe('Łódź 🍲\nmilk');
    expect(bodyJson).not.toContain('\uFEFF');
    expect(readdirSync(phoneDisk.folder('cache'))).toEqual([]);
  });

  it.each([
    ['Latin-1', Buffer.from('café au lait', 'latin1')],
    ['UTF-16', Buffer.from('\uFEFFmilk', 'utf16le')],
    ['UTF-16 without a mark', Buffer.from('молоко', 'utf16le')],
    ['ISO-2022-JP', '\x1b$B5mF}\x1b(B'],
  ])('in %s is left out for that reason, and its caption is kept', async (_, content) => {
    const db = await freshNotebook();
    const { noteId, leftOut } = await saveShare(db, { title: '', text: 'Buy', files: [textFile(content)] });
    expect(leftOut).toMatchObject([{ failure: { reason: 'shareNotUtf8' } }]);
    expect((await readContent(db, noteId)).plainText).toBe('Buy');
  });

  it('fits up to the longest note, and past it refuses the whole share', async () => {
    const db = await freshNotebook();
    const longest = textFile(`\uFEFF${'€'.repeat(1_000_000)}`);
    const photo = { uri: fakeFile(PHOTO), name: 'a.jpg', mimeType: 'image/jpeg', sizeBytes: 1 };
    await expect(saveShare(db, { title: '', text: 'a', files: [photo, longest] })).rejects.toMatchObject({
      reason: 'noteTooLong',
    });
    expect([await listNotes(db), storedFiles()]).toEqual([[], []]);
    const { noteId } = await saveShare(db, { title: '', text: '', files: [longest] });
    expect((await readContent(db, noteId)).plainText).toHaveLength(1_000_000);
  });

  it.each([
    ['takeIn', 4e6],
    ['openReader', 0],
  ])('that is huge is refused before %s when its size is given as %d', async (step, sizeBytes) => {
    const spy = jest.spyOn(cache, step);
    const files = [textFile('a'.repeat(4e6), { sizeBytes })];
    await expect(saveShare(await freshNotebook(), { title: '', text: '', files })).rejects.toMatchObject({
      reason: 'noteTooLong',
    });
    expect(spy).not.toHaveBeenCalled();
    expect(readdirSync(phoneDisk.folder('cache'))).toEqual([]);
  });
});

describe('a share', () => {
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

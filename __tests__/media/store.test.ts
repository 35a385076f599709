import { existsSync, readdirSync } from 'node:fs';
import { File } from 'expo-file-system';
import { heldImages } from 'expo-image-manipulator';
import fc from 'fast-check';
import { mediaPaths, readAttachments } from '../../src/db/attachmentTable';
import { trashNote } from '../../src/db/noteFiling';
import { writeNote } from '../../src/db/noteWrites';
import { documents } from '../../src/device/files';
import { attachmentBlock, docOf } from '../../src/document/nodes';
import { clockOf } from '../../src/model/media';
import { Draft } from '../../src/services/editor/draft';
import { sweepStrayFiles } from '../../src/services/media/files';
import { noteWithMedia, takeInMedia } from '../../src/services/media/intake';
import { previewDataUri } from '../../src/services/media/pictures';
import { compressVideo, finishCompressing } from '../../src/services/media/videos';
import { destroyAllTrash, purgeExpired } from '../../src/services/purge';
import { freshNotebook } from '../support/notebook';
import { phoneDisk } from '../support/phoneDisk';
import { fakeFile, phoneMedia, resetPhoneMedia, storedContent, storedFiles } from '../support/phoneMedia';

const DAY = 86_400_000;
const PHOTO = { format: 'jpeg', width: 4000, height: 3000, bytes: 3e6 };
const ICON = { format: 'png', width: 64, height: 64 };
const CLIP = { format: 'mov', width: 1920, height: 1080, seconds: 30, bytes: 8000 };

const takePicture = (content = PHOTO) =>
  takeInMedia({ uri: fakeFile(content), how: 'move' }, { kind: 'image' });
const takeVideo = (content = CLIP) =>
  takeInMedia({ uri: fakeFile(content), how: 'move' }, { kind: 'video', mimeType: 'video/quicktime' });

async function savedWith(media) {
  const db = await freshNotebook();
  const note = { title: 'Trip', ...noteWithMedia([media]) };
  await writeNote(db, note, Date.now());
  return { db, note, row: async () => (await readAttachments(db, [media.id]))[0] };
}

afterEach(resetPhoneMedia);

it.each([
  [0, '0:00'],
  [4600, '0:05'],
  [59_700, '1:00'],
  [750_000, '12:30'],
  [3_600_000, '1:00:00'],
])('%i ms reads %s', (ms, clock) => expect(clockOf(ms)).toBe(clock));

describe('a picture', () => {
  it.each([
    ['of 10 MB is kept as it is', { bytes: 10e6 }, { ...PHOTO, bytes: 10e6 }],
    ['over 10 MB is downscaled', { bytes: 10e6 + 1 }, { format: 'jpeg', width: 2048, height: 1536 }],
    [
      'that is tall is downscaled by its height',
      { bytes: 11e6, height: 8000 },
      { format: 'jpeg', width: 1024, height: 2048 },
    ],
    ['that may be transparent stays a PNG, and is never enlarged', { ...ICON, bytes: 11e6 }, ICON],
    [
      'in HEIC becomes a JPEG of the same size',
      { format: 'heic' },
      { format: 'jpeg', width: 4000, height: 3000 },
    ],
    [
      'in HEIC that is over 10 MB as a JPEG is downscaled',
      { format: 'heic', width: 8000, height: 6000 },
      { format: 'jpeg', width: 2048, height: 1536 },
    ],
  ])('%s', async (_name, change, stored) => {
    const media = await takePicture({ ...PHOTO, ...change });
    expect(storedContent(media.localUri)).toMatchObject(stored);
    expect(media).toMatchObject({
      mimeType: `image/${stored.format}`,
      width: stored.width,
      height: stored.height,
    });
    expect(storedFiles()).toEqual([media.localUri, media.thumbnailUri].sort());
    expect(heldImages.size).toBe(0);
  });

  it('is known by its content, whatever its name, and its original is left alone', async () => {
    const uri = fakeFile(ICON, 'provider', 'jpg');
    const media = await takeInMedia({ uri, how: 'move' }, { kind: 'image', mimeType: 'image/jpeg' });
    expect(media).toMatchObject({
      mimeType: 'image/png',
      localUri: expect.stringMatching(/^media\/.*\.png$/),
    });
    expect(existsSync(phoneDisk.pathOf(uri))).toBe(true);
  });

  it.each(['', '\xFF\xD8\xFF cut short', '<html>'])('that holds %j is refused', async (content) => {
    const uri = phoneDisk.put('cache', 'photo.jpg', Buffer.from(content, 'latin1'));
    await expect(takeInMedia({ uri, how: 'move' }, { kind: 'image' })).rejects.toThrow('pictureUnreadable');
    expect(storedFiles()).toEqual([]);
  });

  it.each([1, 2, 3])('leaves no file when the disk is full at move %i', async (failing) => {
    let moves = 0;
    phoneDisk.beforeChange = (action) => {
      if (action === 'move' && ++moves === failing) throw new Error('ENOSPC');
    };
    await expect(takePicture()).rejects.toThrow('ENOSPC');
    expect(storedFiles()).toEqual([]);
    expect(heldImages.size).toBe(0);
  });

  it('is previewed at the size of a screen, even after its preview is lost', async () => {
    const media = await takePicture();
    const shown = async () => atob((await previewDataUri(media)).replace('data:image/jpeg;base64,', ''));
    expect(await shown()).toContain('"width":1440,"height":1080');
    await documents.remove(media.thumbnailUri);
    expect(await shown()).toContain('"width":1440,"height":1080');
    await documents.remove(media.localUri);
    await expect(shown()).rejects.toThrow('mediaMissing');
  });
});

describe('a video', () => {
  it.each([
    ['wide', {}, [1280, 720]],
    ['upright', { isTurned: true }, [720, 1280]],
    ['4:3', { width: 1440 }, [960, 720]],
    ['square', { width: 1080 }, [720, 720]],
    ['small', { width: 640, height: 360 }, [640, 360]],
  ])('that is %s is compressed to at most 720p', async (_shape, change, [width, height]) => {
    const video = await takeVideo({ ...CLIP, ...change });
    const { db, row } = await savedWith(video);
    await compressVideo(db, video);
    expect(await row()).toMatchObject({
      width,
      height,
      durationMs: 30_000,
      sizeBytes: 4000,
      mimeType: 'video/mp4',
    });
    const stored = storedContent((await row()).localUri);
    expect([stored.width, stored.height].sort()).toEqual([width, height].sort());
    expect(storedFiles()).toEqual((await mediaPaths(db)).sort());
  });

  it.each([
    ['fails', 'compressionFailed'],
    ['cutsShort', 'compressionFailed'],
    ['returnsInput', undefined],
    ['grows', undefined],
  ])('keeps its original when the compressor %s', async (compression, refusal) => {
    phoneMedia.compression = compression;
    const video = await takeVideo({ ...CLIP, width: 1280, height: 720 });
    const { db, row } = await savedWith(video);
    expect(await compressVideo(db, video).catch(({ reason }) => reason)).toBe(refusal);
    expect(await row()).toMatchObject(video);
    expect(storedFiles()).toEqual([video.localUri, video.thumbnailUri].sort());
  });

  it.each([
    ['is compressed at the next start', 'works', 720],
    ['is tried at one start only', 'fails', 1080],
  ])('whose compression was killed %s', async (_outcome, compression, height) => {
    const video = await takeVideo();
    const { db, row } = await savedWith(video);
    phoneMedia.compression = 'hangs';
    await new Promise((onProgress) => void compressVideo(db, video, onProgress));
    phoneMedia.compression = compression;
    await finishCompressing(db);
    phoneMedia.compression = 'works';
    await finishCompressing(db);
    expect(await row()).toMatchObject({ height });
    expect(storedContent((await row()).localUri)).toMatchObject({ height });
    expect(storedFiles()).toEqual((await mediaPaths(db)).sort());
  });

  it('leaves no frame in the cache', async () => {
    await takeVideo();
    expect(readdirSync(phoneDisk.folder('cache'))).toEqual([]);
  });

  it('is kept when the phone never answers what it holds', async () => {
    phoneMedia.makesThumbnails = false;
    const video = await takeVideo({ format: 'webm' });
    expect([video.durationMs, storedFiles()]).toEqual([null, [video.localUri]]);
  });

  it('is kept when no thumbnail can be made', async () => {
    phoneMedia.makesThumbnails = false;
    const video = await takeVideo();
    expect(video).toMatchObject({ thumbnailUri: null, durationMs: 30_000 });
    expect(storedFiles()).toEqual([video.localUri]);
  });
});

it('never reads an audio or video file itself', async () => {
  const reads = [jest.spyOn(File.prototype, 'base64'), jest.spyOn(File.prototype, 'open')];
  phoneMedia.makesThumbnails = false;
  const video = await takeVideo();
  await previewDataUri(video).catch(() => undefined);
  await compressVideo((await savedWith(video)).db, video);
  const uri = fakeFile({ format: 'mp3', seconds: 90 });
  const song = await takeInMedia({ uri, how: 'copy' }, { kind: 'audio', mimeType: 'audio/mpeg' });
  expect(song).toMatchObject({ durationMs: 90_000, localUri: expect.stringMatching(/\.mp3$/) });
  reads.forEach((read) => expect(read).not.toHaveBeenCalled());
});

it.each([
  ['audio/vnd.wave', 'wav'],
  ['audio/x-wav', 'wav'],
  ['audio/mp4a-latm', 'm4a'],
  ['audio/x-m4a', 'm4a'],
  ['audio/ogg; codecs=opus', 'ogg'],
])('%s is stored as .%s, which players go by', async (mimeType, extension) => {
  const { localUri } = await takeInMedia({ base64: 'AAAA' }, { kind: 'audio', mimeType, durationMs: 1000 });
  expect(localUri.split('.').at(-1)).toBe(extension);
});

describe('clean-up', () => {
  it("keeps a removed block's files for as long as trash is kept", async () => {
    const { db, note, row } = await savedWith(await takePicture());
    await writeNote(db, { id: note.id, title: 'Trip', body: docOf([]) }, Date.now());
    await destroyAllTrash(db);
    await purgeExpired(db, Date.now() + 29 * DAY);
    expect(storedFiles()).toHaveLength(2);
    await purgeExpired(db, Date.now() + 31 * DAY);
    expect([storedFiles(), await row()]).toEqual([[], undefined]);
  });

  it('sweeps what a kill left without a row, but no file in Trash or on its way into a note', async () => {
    const fromEarlierRun = { ...(await takePicture(ICON)), localUri: 'media/earlier.png' };
    await documents.move(storedFiles()[0], fromEarlierRun.localUri);
    const { db, note } = await savedWith(fromEarlierRun);
    await trashNote(db, note.id, Date.now());
    const strays = [fakeFile(ICON, 'document/media'), fakeFile({ format: 'm4a' }, 'document/ExpoAudio')];
    const onItsWay = await takePicture(ICON);
    await sweepStrayFiles(db);
    expect(strays.map(phoneDisk.pathOf).filter(existsSync)).toEqual([]);
    expect(storedFiles()).toEqual([fromEarlierRun.localUri, onItsWay.localUri].sort());
  });

  it('removes no file when the rows could not be deleted', async () => {
    const { db, note } = await savedWith(await takePicture());
    await trashNote(db, note.id, Date.now());
    await db.exec('PRAGMA query_only = ON');
    await expect(destroyAllTrash(db)).rejects.toBeDefined();
    expect(storedFiles()).toHaveLength(2);
  });

  it('never removes a file that a note still shows, whatever is copied, removed and purged', async () => {
    const step = fc.tuple(
      fc.constantFrom('add', 'copy', 'copy', 'remove', 'destroy', 'age'),
      fc.nat(2),
      fc.nat(2),
    );
    const holds = async (steps) => {
      phoneDisk.wipe();
      const db = await freshNotebook();
      let made = 0;
      const newDraft = () =>
        new Draft(db, { id: `note ${made++}`, title: 'Note', body: docOf([]) }, true, () => undefined);
      const drafts = [newDraft(), newDraft(), newDraft()];
      const idsIn = (draft: Draft) => draft.content.body.content.map(({ attrs }) => attrs.id);

      for (const [act, here, there] of steps) {
        const draft = drafts[here];
        const [original] = idsIn(drafts[there]);
        const id = `block ${made++}`;
        const ids = idsIn(draft).slice(act === 'remove' ? 1 : 0);
        if (act === 'add') draft.attach({ ...(await takePicture(ICON)), id });
        if (act === 'copy' && original) void draft.attachCopy(original, id);
        if (act === 'add' || (act === 'copy' && original)) ids.push(id);
        draft.edit({ body: docOf(ids.map(attachmentBlock)) });
        await draft.save();
        if (act === 'age') await purgeExpired(db, Date.now() + 61 * DAY);
        if (act === 'destroy') {
          await trashNote(db, draft.id, Date.now());
          await destroyAllTrash(db);
          drafts[here] = newDraft();
        }
        const shown = drafts.flatMap(idsIn);
        expect(await readAttachments(db, shown)).toHaveLength(shown.length);
        expect(storedFiles()).toEqual((await mediaPaths(db)).sort());
      }
    };
    await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 25 }), holds), {
      seed: 4,
      numRuns: 20,
    });
  });
});

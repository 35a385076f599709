import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import JSZip from 'jszip';
import { mendIndex } from '../src/db/search/rebuild';
import { explainFailure } from '../src/i18n/failures';
import { Refusal } from '../src/model/refusal';
import { restore } from '../src/services/backup';
import { openArchive } from '../src/services/backup/archive';
import { Job } from '../src/services/backup/job';
import { writeZip } from '../src/services/backup/zip/writeZip';
import {
  closePhone,
  contentsOf,
  edited,
  filesUnder,
  idsFound,
  newPhone,
  requestFor,
  restoreZip,
  saveBackup,
  startPhone,
} from './support/backups';
import { fillNotebook, putNote, storedMedia } from './support/fullNotebook';
import { phoneDisk } from './support/phoneDisk';

let backup: Buffer;
let original: Awaited<ReturnType<typeof contentsOf>>;

beforeAll(async () => {
  const db = await fillNotebook(await newPhone());
  original = await contentsOf(db);
  backup = (await saveBackup(db)).zip;
});
afterEach(closePhone);

const editing = (edit) => () => edited(backup, edit);

function flipped(zip: Buffer, offset: number, bit = 0) {
  const copy = Buffer.from(zip);
  copy[offset] ^= 1 << bit;
  return copy;
}

const flipping = (text: string) => () => flipped(backup, backup.indexOf(text));

/** A megabyte of zeros, whose size the zip's directory states as `size`. */
const statedAs = (size: number) => async () => {
  const zip = await edited(backup, ({ zip }) => zip.file('media/photo.png', Buffer.alloc(1e6)));
  zip.writeUInt32LE(size, zip.lastIndexOf('media/photo.png') - 22);
  return zip;
};

it.each([
  ['is not a zip', () => Buffer.from('{"notes": []}'), /not a zip file/],
  ['is empty', () => Buffer.alloc(0), /not a zip file/],
  ['is cut short', () => backup.subarray(0, backup.length / 2), /cut short/],
  ['lacks its last byte', () => backup.subarray(0, -1), /cut short/],
  ['has a flipped bit in a picture', flipping('pixels of the photo'), /damaged: “media\/photo.png”/],
  ['has a flipped bit in a word', flipping('Osmosis'), /damaged: “data.json”/],
  ['has a flipped bit that breaks the JSON', flipping('"notes":['), /damaged: “data.json”/],
  ['has a password', () => flipped(backup, backup.indexOf('PK\x01\x02') + 8), /password/],
  ['has no manifest', editing(({ zip }) => zip.remove('manifest.json')), /no manifest.json/],
  ['has no data', editing(({ zip }) => zip.remove('data.json')), /no data.json/],
  ['is from a newer version', editing((parts) => (parts.manifest = { version: 2 })), /newer version/],
  ['has no version', editing(({ manifest }) => delete manifest.version), /manifest.json.*version/],
  [
    'has wrong counts',
    editing(({ manifest }) => (manifest.counts.notes = 4)),
    /says 4 for “notes”, but it holds 3/,
  ],
  ['has no lists', editing((parts) => (parts.data = [])), /counts in this backup are wrong/],
  ['has half its JSON', editing(({ zip }) => zip.file('data.json', '{"notes": [')), /ends too early/],
  [
    'is in Latin-1',
    editing(({ zip, data }) => zip.file('data.json', Buffer.from(JSON.stringify(data.notes[1]), 'latin1'))),
    /UTF-8/,
  ],
  ['has an invalid date', editing(({ data }) => (data.notes[1].createdAt = 'May')), /notes\[1]\.createdAt/],
  ['has an invalid goal', editing(({ data }) => (data.goals[0].target = 0)), /goals\[0]\.target/],
  ['has an invalid setting', editing(({ data }) => (data.settings.trashDays = 1)), /settings\.trashDays/],
  ['uses an id twice', editing(({ data }) => (data.notes[1].id = 'Lab')), /"Lab" is used twice/],
  [
    'has an item without its list',
    editing(({ data }) => (data.todoItems[0].listId = 'x')),
    /not in todoLists/,
  ],
  [
    'names a path outside media/',
    editing(({ data }) => (data.attachments[0].localUri = 'media/../SQLite/notebook.db')),
    /path under media\//,
  ],
  [
    'has an entry outside media/',
    editing(({ zip }) => zip.file('../notebook.created', 'x')),
    /outside its media folder/,
  ],
  ['expands past the limit', statedAs(4.1e9), /up to 4 GB/],
  ['expands past the free space', statedAs(3e9), /needs 3,001 MB of storage, and only 1,000 MB/],
  ['expands past its stated size', statedAs(10), /damaged: “media\/photo.png”/],
])('a file that %s is rejected with the cause, and the data is untouched', async (_name, make, cause) => {
  const db = await newPhone();
  phoneDisk.freeBytes = 1e9;
  await putNote(db, { id: 'Mine', media: [storedMedia('photo', 'my own photo')] });
  const before = [await contentsOf(db), filesUnder('document')];
  const request = requestFor(await make());

  expect(await restore(db, request).catch(explainFailure)).toMatch(cause);
  expect(request.choose).not.toHaveBeenCalled();
  expect([await contentsOf(db), filesUnder('document')]).toEqual(before);
  expect(filesUnder('cache')).toEqual([]);
});

it('reads a zip that it wrote with 65,000 files, and refuses one with more', async () => {
  const chunks: Uint8Array[] = [];
  const source = (sink) => sink(Uint8Array.of(1));
  const files = Array.from({ length: 65_001 }, (_, index) => ({ name: `media/${index}`, source }));
  await writeZip(files, async (chunk) => void chunks.push(chunk));
  const zip = Buffer.concat(chunks);
  const file = { size: zip.length, read: async (offset, length) => zip.subarray(offset, offset + length) };
  expect(await openArchive(file, new Job()).catch(explainFailure)).toMatch(/65,000 files/);

  // A folder does not count.
  for (const at of [zip.indexOf('media/65000'), zip.lastIndexOf('media/65000')]) zip.write('media/last/', at);
  expect((await openArchive(file, new Job())).find('media/64999')?.size).toBe(1);
});

it('a bit flipped anywhere is refused, or changes nothing that is restored', async () => {
  const db = await newPhone();
  for (const zip of [backup, await edited(backup, () => undefined)]) {
    for (let offset = 0; offset < zip.length; offset += 61) {
      const outcome = await restoreZip(db, flipped(zip, offset, offset % 8)).catch((failure) => failure);
      if (outcome instanceof Refusal) continue;
      expect([offset, outcome.missingFiles ?? outcome, await contentsOf(db)]).toEqual([offset, 0, original]);
    }
  }
});

describe('restores the same from a backup', () => {
  const rezipped =
    (rename: (name: string) => string, extras: string[] = []) =>
    async () => {
      const zip = new JSZip();
      for (const name of extras) zip.file(name, 'not part of the backup');
      for (const file of Object.values((await JSZip.loadAsync(backup)).files).reverse()) {
        zip.file(rename(file.name), await file.async('nodebuffer'));
      }
      return zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE', comment: 'From a laptop' });
    };
  const resaved = (encode: (text: string) => Buffer | string) =>
    editing(({ zip, ...files }) => {
      for (const [name, json] of Object.entries(files)) {
        const sorted = Object.fromEntries(Object.entries(json).sort());
        zip.file(`${name}.json`, encode(`${JSON.stringify(sorted, null, '\t')}\n`));
      }
    });
  const utf16 = (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le');
  const escaped = (unit: string) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
  const renamePhoto = ({ zip, data }) => {
    data.attachments[2].localUri = 'media/été 2026/100% #1?.png';
    zip.remove('media/photo.png').file(data.attachments[2].localUri.normalize('NFD'), 'pixels of the photo');
  };

  it.each([
    ['that was renamed', () => backup],
    [
      'zipped again on a Mac',
      rezipped(
        (name) => `My notés/${name}`,
        ['__MACOSX/My notés/._manifest.json', 'My notés/media/.DS_Store'],
      ),
    ],
    ['zipped again on Windows', rezipped((name) => name.replace('/', '\\'), ['media\\Thumbs.db'])],
    [
      'zipped again by Info-ZIP, as zip64',
      () => readFileSync(join(__dirname, 'fixtures/v1/backup-zip64.zip')),
    ],
    [
      'whose JSON was saved with a byte order mark and CRLF',
      resaved((text) => `\ufeff${text.replaceAll('\n', '\r\n')}`),
    ],
    [
      'whose times are spelt another way',
      resaved((text) => text.replaceAll('T12:00:00.000Z', ' 13:00:00+0100')),
    ],
    ['whose JSON was saved as ASCII', resaved((text) => text.replace(/[\u0080-\uffff]/g, escaped))],
    ['whose JSON was saved as UTF-16 LE', resaved(utf16)],
    ['whose JSON was saved as UTF-16 BE', resaved((text) => utf16(text).swap16())],
    ['whose media has names that a phone may not take', editing(renamePhoto)],
  ])('%s', async (_name, make) => {
    const db = await newPhone();
    await restoreZip(db, await make());
    expect(await contentsOf(db)).toEqual(original);
  });
});

// Release 1.0.0 made these files from `fillNotebook`. They are never made again: users have files like them.
describe('version 1', () => {
  const fixture = (name: string) => join(__dirname, 'fixtures/v1', name);

  it('of a backup restores', async () => {
    const db = await newPhone();
    await restoreZip(db, readFileSync(fixture('backup.zip')));
    expect(await contentsOf(db)).toEqual(original);
    expect(await idsFound(db, 'creme')).toEqual(['Café']);
  });

  it('of the database opens, and takes edits', async () => {
    await fillNotebook(await newPhone());
    await closePhone();
    copyFileSync(fixture('notebook.db'), join(phoneDisk.folder('document/SQLite'), 'notebook.db'));
    const db = await startPhone();
    expect(await contentsOf(db)).toEqual(original);
    await mendIndex(db);
    await putNote(db, { id: 'Crème fraîche' });
    expect(await idsFound(db, 'creme')).toEqual(['Crème fraîche', 'Café']);
  });
});

import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { File } from 'expo-file-system';
import fc from 'fast-check';
import JSZip from 'jszip';
import { swapMediaFile } from '../src/db/attachmentTable';
import { pinNote, tagNote, trashNote } from '../src/db/noteFiling';
import { readLastBackup } from '../src/db/settingsTable';
import { upsertRow } from '../src/db/upsert';
import { explainFailure } from '../src/i18n/failures';
import { ATTACHMENT_KINDS, REPEATS } from '../src/model/entities';
import { storable } from '../src/model/text';
import { Cancelled, Job } from '../src/services/backup/job';
import {
  closePhone,
  contentsOf,
  filesUnder,
  idsFound,
  newPhone,
  restoreZip,
  saveBackup,
} from './support/backups';
import { DAY, fillNotebook, NOW, PLANS, putNote, storedMedia } from './support/fullNotebook';
import { phoneDisk } from './support/phoneDisk';

afterEach(closePhone);

const mediaFile = (name: string) => join(phoneDisk.folder('document/media'), name);

/** A job that calls `act` when it first reaches a stage. */
function jobThat(stage: string, act: (job: Job) => unknown) {
  let hasActed = false;
  const job = new Job((progress) => {
    if (progress.stage === stage && !hasActed) act(job);
    hasActed ||= progress.stage === stage;
  });
  return job;
}

it('gives every entity and every media byte back on an empty app', async () => {
  const text = fc
    .oneof(fc.string({ unit: 'binary' }), fc.string(), fc.constant('\ufeffa\ufeff\u2028"\\u0041\n'))
    .map(storable);
  const instant = fc.integer({ min: 0, max: NOW });
  const amount = fc.double({ min: 1e-6, max: 1e15, noNaN: true });
  const content = fc
    .tuple(fc.uint8Array({ minLength: 1 }), fc.constantFrom(0, 1, 900, 262_144, 600_001))
    .map(([pattern, size]) => Buffer.alloc(size, Buffer.from(pattern)));
  const media = fc.record({
    content,
    kind: fc.constantFrom(...ATTACHMENT_KINDS),
    strokesJson: fc.option(text),
  });
  const note = fc.record({
    title: text,
    text,
    at: instant,
    files: fc.array(media, { maxLength: 2 }),
    isPinned: fc.boolean(),
    isTagged: fc.boolean(),
    isTrashed: fc.boolean(),
    isEmptied: fc.boolean(),
  });
  const plan = fc.record({
    todoLists: fc.record({ title: text, updatedAt: instant }),
    todoItems: fc.record({
      text: text.filter(Boolean),
      done: fc.boolean(),
      dueAt: fc.option(instant),
      sortIndex: fc.integer(),
    }),
    reminders: fc.record({ fireAt: instant, repeat: fc.constantFrom(...REPEATS) }),
    goals: fc.record({ title: text, unit: text, target: amount, current: amount }),
    goalEntries: fc.record({ delta: amount.map((value) => -value), at: instant }),
  });

  const roundTrip = fc.asyncProperty(
    fc.array(note, { maxLength: 6 }),
    fc.array(plan, { maxLength: 3 }),
    async (notes, plans) => {
      const db = await fillNotebook(await newPhone());
      for (const [index, { files, isPinned, isTagged, isTrashed, isEmptied, ...fields }] of notes.entries()) {
        const id = `note ${index} ${fields.title}`;
        const rows = files.map(({ content, ...more }, place) =>
          storedMedia(`${index}-${place}`, content, more),
        );
        await putNote(db, { id, ...fields, media: rows });
        if (isEmptied) await putNote(db, { id, ...fields });
        await pinNote(db, id, isPinned);
        await tagNote(db, id, 'ideas', isTagged);
        if (isTrashed) await trashNote(db, id, NOW - DAY);
      }
      for (const [index, rows] of plans.entries()) {
        for (const table in rows)
          await upsertRow(db, table, { ...PLANS[table], ...rows[table], id: `${index}` });
      }
      const [before, files] = [await contentsOf(db), filesUnder('document/media')];
      const { zip } = await saveBackup(db);

      const restored = await newPhone();
      await restoreZip(restored, zip);
      expect(await contentsOf(restored)).toEqual(before);
      expect(filesUnder('document/media')).toEqual(files);
      expect(await idsFound(restored, 'lodz')).toEqual(['Lab']);
    },
  );
  await fc.assert(roundTrip, { seed: 5, numRuns: 15 });
});

it('carries more notes and files than one batch, and a note of the greatest length', async () => {
  const db = await newPhone();
  for (let index = 0; index < 600; index++)
    await putNote(db, {
      id: `note ${index}`,
      media: index % 5 ? [] : [storedMedia(`é${index}`, `${index}`)],
    });
  await putNote(db, { id: 'Longest', text: 'é 预算 🧪 '.padEnd(100, 'word ').repeat(10_000) });
  const before = await contentsOf(db);
  const { zip, path } = await saveBackup(db);
  expect(String(execFileSync('unzip', ['-tq', path]))).toMatch(/^No errors detected/);
  const restored = await newPhone();
  await restoreZip(restored, zip);
  expect(await contentsOf(restored)).toEqual(before);
});

it('writes a zip that unzip accepts, with the manifest, the data and the media', async () => {
  const db = await fillNotebook(await newPhone());
  const { path, zip } = await saveBackup(db);
  expect(String(execFileSync('unzip', ['-t', path]))).toContain('No errors detected');
  const { files } = await JSZip.loadAsync(zip);
  expect(Object.keys(files).sort()).toEqual([
    'data.json',
    'manifest.json',
    ...filesUnder('document/media').map((name) => `media/${name}`),
  ]);
  expect(JSON.parse(await files['manifest.json'].async('text'))).toMatchObject({
    version: 1,
    createdAt: '2027-01-07T12:00:00.000Z',
    counts: { notes: 3, attachments: 3, goalEntries: 1 },
  });
  expect(JSON.parse(await files['data.json'].async('text')).notes[0]).toMatchObject({
    id: 'Lab',
    pinned: true,
    categoryIds: ['ideas'],
    updatedAt: '2027-01-06T12:00:00.000Z',
  });
  expect(await readLastBackup(db)).toBe(NOW);
});

it('lets saving go on, and holds the notebook as it was at the start', async () => {
  const db = await fillNotebook(await newPhone());
  const before = await contentsOf(db);
  const saved = jest.fn();
  const { zip } = await saveBackup(db, {
    job: jobThat('packing', () => putNote(db, { id: 'Lab', text: 'meanwhile' }).then(saved)),
  });
  expect(saved).toHaveBeenCalled();
  expect(await idsFound(db, 'meanwhile')).toEqual(['Lab']);
  await restoreZip(db, zip);
  expect(await contentsOf(db)).toEqual(before);
});

it('reports a missing media file, and saves the rest', async () => {
  const db = await fillNotebook(await newPhone());
  rmSync(mediaFile('sketch.png'));
  const before = await contentsOf(db);
  const { zip, missingFiles } = await saveBackup(db);
  expect(missingFiles).toBe(1);
  const restored = await newPhone();
  expect(await restoreZip(restored, zip)).toMatchObject({ missingFiles: 1 });
  expect(await contentsOf(restored)).toEqual(before);
});

it('holds the compressed clip when the original is swapped meanwhile', async () => {
  const db = await fillNotebook(await newPhone());
  const job = jobThat('packing', () => {
    void swapMediaFile(db, 'media/clip.mp4', storedMedia('small', 'fewer frames'), NOW);
    rmSync(mediaFile('clip.mp4'));
  });
  const { zip, missingFiles } = await saveBackup(db, { job });
  expect([missingFiles, zip.includes('fewer frames')]).toEqual([0, true]);
});

it('can leave out the videos of a notebook past the limit, and a restore keeps those on the phone', async () => {
  const db = await fillNotebook(await newPhone());
  const before = await contentsOf(db);
  truncateSync(mediaFile('clip.mp4'), 4e9);
  expect(await saveBackup(db).catch(explainFailure)).toMatch(/up to 4 GB in 65,000 files/);
  const { zip } = await saveBackup(db, { withoutVideos: true });
  writeFileSync(mediaFile('clip.mp4'), 'frames of the clip');
  await restoreZip(db, zip);
  expect(await contentsOf(db)).toEqual(before);
});

it('counts as saved when only its date cannot be recorded', async () => {
  const db = await fillNotebook(await newPhone());
  const job = jobThat('saving', () => db.exec('PRAGMA query_only = ON'));
  expect(await saveBackup(db, { job })).toMatchObject({ counts: { notes: 3 } });
  expect(await readLastBackup(db)).toBeNull();
});

describe('leaves no file and no date behind', () => {
  const failing = (failed: string) => () => {
    phoneDisk.beforeChange = (action, path) => {
      if (action !== failed) return;
      writeFileSync(path, 'PK');
      throw new Error('ENOSPC');
    };
  };
  const cutCopyShort = () =>
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async function (this: File) {
      phoneDisk.put('provider', this.name, '');
    });

  async function expectNoBackup(db) {
    expect([...filesUnder('provider'), ...filesUnder('cache')]).toEqual([]);
    expect(await readLastBackup(db)).toBeNull();
  }

  it.each([
    ['a write fails', failing('write'), /Storage is full/],
    ['the picked place fails mid-write', failing('copy'), /Storage is full/],
    ['the picked place keeps an empty file', cutCopyShort, /did not arrive whole/],
    ['there is no room', () => (phoneDisk.freeBytes = 100), /only 0 MB is free/],
    [
      'a restore would refuse its data',
      (db) => db.run("UPDATE folders SET color = 'blue'"),
      /cannot be backed up\. folders\[0]\.color/,
    ],
  ])('when %s', async (_name, arrange, cause) => {
    const db = await fillNotebook(await newPhone());
    await arrange(db);
    expect(await saveBackup(db).catch(explainFailure)).toMatch(cause);
    await expectNoBackup(db);
  });

  it.each([
    ['manifest.json', 'version'],
    ['data.json', 'bodyJson'],
    ['media/clip.mp4', 'frames of the clip'],
  ])('when the disk changes a bit of %s', async (entry, content) => {
    const db = await fillNotebook(await newPhone());
    const job = jobThat('checking', () => {
      const path = join(phoneDisk.folder('cache'), filesUnder('cache')[0]);
      const flipped = content[0].toUpperCase() + content.slice(1);
      writeFileSync(path, readFileSync(path, 'latin1').replace(content, flipped), 'latin1');
    });
    const failure = await saveBackup(db, { job }).catch((refusal) => refusal);
    expect(explainFailure(failure)).toContain('did not read back');
    expect(failure.values).toEqual({ name: entry });
    await expectNoBackup(db);
  });

  it.each(['preparing', 'packing', 'checking'])('when cancelled while %s', async (stage) => {
    const db = await fillNotebook(await newPhone());
    await expect(saveBackup(db, { job: jobThat(stage, (job) => job.cancel()) })).rejects.toThrow(Cancelled);
    await expectNoBackup(db);
  });
});

import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { mediaPaths } from '../src/db/attachmentTable';
import type { Database } from '../src/db/driver/contract';
import { recover, restore } from '../src/services/backup';
import { Cancelled, Job } from '../src/services/backup/job';
import { clearWorkspace } from '../src/services/backup/workspace';
import { sweepStrayFiles } from '../src/services/media/files';
import {
  closePhone,
  contentsOf,
  filesUnder,
  idsFound,
  mediaAt,
  newPhone,
  requestFor,
  restoreZip,
  saveBackup,
  startPhone,
} from './support/backups';
import { fillNotebook, putNote, storedMedia, WRITTEN } from './support/fullNotebook';
import { phoneDisk } from './support/phoneDisk';
import { importTextNotes } from './support/searching';

let zip: Buffer;
let backedUp: Awaited<ReturnType<typeof stateOf>>;

const stateOf = async (db: Database) => [await contentsOf(db), await idsFound(db, 'osmosis')];

beforeAll(async () => {
  const db = await fillNotebook(await newPhone());
  backedUp = await stateOf(db);
  ({ zip } = await saveBackup(db));
});
afterEach(closePhone);

/** So many that a merge keeps the index, and does not start afresh. */
const OLD_NOTES = Array.from({ length: 10 }, (_, n) => ({ title: `Old ${n}`, plainText: 'osmosis' }));

/** A phone with a file of its own, and another file under a name that the backup also uses. */
async function usedPhone() {
  const db = await newPhone();
  await importTextNotes(db, OLD_NOTES);
  await putNote(db, { id: 'Lab', media: [storedMedia('sketch', 'an early sketch')], at: WRITTEN - 1 });
  await putNote(db, { id: 'Mine', text: 'osmosis', media: [storedMedia('mine', 'my own photo')] });
  return db;
}

function beforeEachStep(act: () => void) {
  phoneDisk.beforeChange = phoneDisk.beforeStatement = act;
}

/** Runs `work`, then gives `check` a phone as a kill would have left it before each step, and at the end. */
async function afterEveryKill(work: () => Promise<unknown>, check: () => Promise<void>) {
  const disks: string[] = [];
  const keepDisk = () => {
    disks.push(mkdtempSync(join(tmpdir(), 'killed-')));
    cpSync(phoneDisk.folder('document'), disks.at(-1)!, { recursive: true });
  };
  beforeEachStep(keepDisk);
  try {
    await work();
    keepDisk();
    expect(disks.length).toBeGreaterThan(50);
    for (const disk of disks) {
      await closePhone();
      phoneDisk.wipe();
      cpSync(disk, phoneDisk.folder('document'), { recursive: true });
      await check();
    }
  } finally {
    disks.forEach((disk) => rmSync(disk, { recursive: true }));
  }
}

describe.each(['replace', 'merge'] as const)('%s leaves all of the old or all of the new', (mode) => {
  let before: unknown;
  let after: unknown;

  beforeAll(async () => {
    const db = await usedPhone();
    before = await stateOf(db);
    await restoreZip(db, zip, mode);
    after = await stateOf(db);
  });

  it('after a kill at each step, and the next start frees the space', async () => {
    const killed = await usedPhone();
    await afterEveryKill(
      () => restoreZip(killed, zip, mode),
      async () => {
        const db = await startPhone();
        await Promise.all([sweepStrayFiles(db), clearWorkspace()]);
        expect([before, after]).toContainEqual(await stateOf(db));
        expect(filesUnder('document').filter((path) => !path.includes('notebook.'))).toEqual(
          (await mediaPaths(db)).sort(),
        );
      },
    );
  });

  it('after a failure at each step, and says which', async () => {
    let db = await usedPhone();
    let isRestored = false;
    for (let failing = 0, hasFailed = true; hasFailed; failing++) {
      let steps = 0;
      beforeEachStep(() => {
        if (steps++ === failing) throw new Error('disk I/O error');
      });
      isRestored = await restoreZip(db, zip, mode).then(Boolean, () => false);
      hasFailed = steps > failing;
      beforeEachStep(() => undefined);
      expect(await stateOf(db)).toEqual(isRestored ? after : before);
      if (isRestored) db = await usedPhone();
      else expect(filesUnder('document/media')).toEqual(['mine.png', 'sketch.png']);
    }
    expect(isRestored).toBe(true);
  });

  it.each(['reading', 'checking', 'restoring'])('when cancelled while %s', async (stage) => {
    const db = await usedPhone();
    const files = filesUnder('document');
    const job: Job = new Job((progress) => progress.stage === stage && job.cancel());
    await expect(restore(db, { ...requestFor(zip, mode), job })).rejects.toThrow(Cancelled);
    expect([await stateOf(db), filesUnder('document')]).toEqual([before, files]);
  });
});

it('a restore over a damaged database keeps that file and its media, wherever it is killed', async () => {
  await usedPhone();
  await closePhone();
  phoneDisk.put('document/SQLite', 'notebook.db', 'what is left of the database');
  let opened = 0;
  await afterEveryKill(
    () => recover(requestFor(zip)),
    async () => {
      const db = await startPhone().catch(() => null);
      if (db) {
        opened++;
        await sweepStrayFiles(db);
        expect(await stateOf(db)).toEqual(backedUp);
      }
      const kept = ['mine', 'sketch'].map((name) =>
        String(mediaAt(`${db ? 'notebook.kept/' : ''}media/${name}.png`)),
      );
      expect(kept).toEqual(['my own photo', 'an early sketch']);
      expect(readFileSync(join(phoneDisk.folder('document/SQLite'), 'notebook.db'), 'utf8')).toMatch(
        /what is left/,
      );
    },
  );
  expect(opened).toBe(1);
});

it('a restore over a damaged database that runs out of room takes its copies back, and can be tried again', async () => {
  await usedPhone();
  await closePhone();
  phoneDisk.put('document/SQLite', 'notebook.db', 'what is left of the database');
  phoneDisk.beforeChange = (action) => {
    if (action === 'copy' && filesUnder('document/notebook.kept').length > 0) throw new Error('ENOSPC');
  };
  await expect(recover(requestFor(zip))).rejects.toThrow('ENOSPC');
  expect(filesUnder('document/notebook.kept')).toEqual([]);

  phoneDisk.beforeChange = () => undefined;
  await recover(requestFor(zip));
  expect(await stateOf(await startPhone())).toEqual(backedUp);
  expect(String(mediaAt('notebook.kept/media/mine.png'))).toBe('my own photo');
});

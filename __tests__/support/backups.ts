import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import JSZip from 'jszip';
import type { RestoreMode } from '../../src/db/backup/staging';
import type { Database } from '../../src/db/driver/contract';
import { findNotes } from '../../src/db/search/findNotes';
import { readSettings } from '../../src/db/settingsTable';
import { backupPlace } from '../../src/device/backupPlace';
import { backUp, restore } from '../../src/services/backup';
import { LIST_NAMES } from '../../src/services/backup/entities';
import { Job } from '../../src/services/backup/job';
import type { BackupRequest } from '../../src/services/backup/pack';
import type { RestoreOffer } from '../../src/services/backup/restore';
import { openDatabase } from '../../src/services/openDatabase';
import { NOW } from './fullNotebook';
import { phoneDisk } from './phoneDisk';

let open: Database | undefined;

export async function closePhone() {
  await open?.close();
  open = undefined;
}

/** Opens the faked phone's notebook, as a start of the app does. */
export async function startPhone() {
  await closePhone();
  open = (await openDatabase()).db;
  await open.exec('PRAGMA synchronous = OFF');
  return open;
}

export async function newPhone() {
  await closePhone();
  phoneDisk.wipe();
  return startPhone();
}

/** Backs up to the picked folder, and returns the file that arrived there. */
export async function saveBackup(db: Database, request: Partial<BackupRequest> = {}) {
  const saved = await backUp(db, { save: (await backupPlace.pick())!, job: new Job(), now: NOW, ...request });
  const path = join(phoneDisk.folder('provider'), saved.name);
  return { ...saved, path, zip: readFileSync(path) };
}

export function requestFor(zip: Uint8Array, mode: RestoreMode = 'replace') {
  const choose = jest.fn(async (_offer: RestoreOffer) => mode);
  return { uri: phoneDisk.put('provider', 'my notes (1).bin', zip), choose, job: new Job(), now: NOW };
}

/** Restores, and returns what the user was shown first. */
export async function restoreZip(db: Database, zip: Uint8Array, mode?: RestoreMode, now = NOW) {
  const request = requestFor(zip, mode);
  await restore(db, { ...request, now });
  return request.choose.mock.calls[0]![0];
}

export function filesUnder(folder: string) {
  const root = phoneDisk.folder(folder);
  const entries = readdirSync(root, { recursive: true, withFileTypes: true });
  return entries
    .flatMap((entry) => (entry.isFile() ? relative(root, join(entry.parentPath, entry.name)) : []))
    .sort();
}

export function mediaAt(path: string) {
  const file = join(phoneDisk.folder('document'), path);
  return existsSync(file) ? readFileSync(file) : null;
}

/** Every stored row, with each media path replaced by a digest of the file that it leads to. */
export async function contentsOf(db: Database) {
  const tables: Record<string, Record<string, unknown>[]> = {};
  for (const table of [...LIST_NAMES, 'noteBodies', 'noteCategories']) {
    tables[table] = await db.all(`SELECT * FROM ${table} ORDER BY 1, 2`);
  }
  for (const row of tables.attachments!) {
    for (const column of ['localUri', 'thumbnailUri'].filter((name) => row[name])) {
      const content = mediaAt(row[column] as string);
      row[column] = content ? createHash('sha256').update(content).digest('hex') : 'missing';
    }
  }
  return { ...tables, settings: await readSettings(db) };
}

export const idsFound = async (db: Database, text: string) =>
  (await findNotes(db, { text })).hits.map(({ id }) => id);

/** The zip with its two JSON files, or its entries, edited by `edit`. */
export async function edited(original: Uint8Array, edit) {
  const zip = await JSZip.loadAsync(original);
  const parts = { zip };
  for (const name of ['manifest', 'data'])
    parts[name] = JSON.parse(await zip.file(`${name}.json`)!.async('text'));
  const untouched = { ...zip.files };
  edit(parts);
  for (const name of ['manifest', 'data']) {
    const file = `${name}.json`;
    if (zip.files[file] === untouched[file]) zip.file(file, JSON.stringify(parts[name]));
  }
  return zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}

import { lightFormat } from 'date-fns/lightFormat';
import { mediaPaths } from '../../db/attachmentTable';
import { snapshotList, videoPaths } from '../../db/backup/snapshot';
import type { Database, Sql } from '../../db/driver/contract';
import { readSettings, writeLastBackup } from '../../db/settingsTable';
import type { SaveBackup } from '../../device/backupPlace/contract';
import { cache, documents } from '../../device/files';
import type { Instant } from '../../model/entities';
import { Refusal } from '../../model/refusal';
import type { Settings } from '../../model/settings';
import { openArchive } from './archive';
import { fillFile, pourFile, withReader, type Sink } from './chunks';
import { LIST_NAMES, type ListName } from './entities';
import type { Job } from './job';
import { checkLimits, checkRoom } from './limits';
import { DATA_FILE, MANIFEST_FILE, manifestText } from './manifest';
import { readData } from './readData';
import { BACKUP_FOLDER, inWorkspace } from './workspace';
import { writeData } from './writeData';
import { pourEntry } from './zip/pourEntry';
import { writeZip, type ZipFile } from './zip/writeZip';

export interface BackupRequest {
  save: SaveBackup;
  job: Job;
  now: Instant;
  /** For a notebook past the limit. The videos keep their blocks and thumbnails. */
  withoutVideos?: boolean;
}

interface Packed {
  counts: Record<ListName, number>;
  /** Files that a note names and the device lacks. */
  missingFiles: number;
}

export interface SavedBackup extends Packed {
  name: string;
  /** Of the app's own copy, for sharing. */
  address: string;
  withoutVideos: boolean;
}

interface Snapshot extends Pick<Packed, 'counts'> {
  settings: Settings;
  paths: string[];
  /** A little less than `data.json` will take. */
  dataBytes: number;
}

/** A file was removed after the snapshot, as a clip is once it has been compressed. */
class Outdated extends Error {}

async function takeSnapshot(tx: Sql, withoutVideos = false): Promise<Snapshot> {
  const counts = {} as Snapshot['counts'];
  let dataBytes = 0;
  for (const name of LIST_NAMES) {
    const { count, bytes } = await snapshotList(tx, name);
    counts[name] = count;
    dataBytes += bytes;
  }
  const leftOut = new Set(withoutVideos ? await videoPaths(tx) : []);
  const paths = (await mediaPaths(tx)).filter((path) => !leftOut.has(path));
  return { counts, dataBytes, paths, settings: await readSettings(tx) };
}

async function pourMedia(path: string, job: Job, sink: Sink): Promise<void> {
  try {
    await pourFile(documents, path, job.counting(sink));
  } catch (failure) {
    throw (await documents.size(path)) === null ? new Outdated() : failure;
  }
}

async function pack(
  db: Database,
  target: string,
  { job, now, withoutVideos }: BackupRequest,
): Promise<Packed> {
  job.begin('preparing');
  const { counts, dataBytes, paths, settings } = await db.transaction((tx) =>
    takeSnapshot(tx, withoutVideos),
  );
  const media: ZipFile[] = [];
  let bytes = dataBytes;
  for (const path of paths) {
    const size = await documents.size(path);
    if (size !== null) media.push({ name: path, source: (sink) => pourMedia(path, job, sink) });
    bytes += size ?? 0;
    await job.advance(0);
  }
  const manifest = manifestText({ createdAt: now, counts });
  const files: ZipFile[] = [
    { name: MANIFEST_FILE, source: (sink) => sink(new TextEncoder().encode(manifest)) },
    { name: DATA_FILE, source: (sink) => writeData(db, settings, job, sink) },
    ...media,
  ];
  checkLimits(bytes, files.length);
  await checkRoom(bytes);
  job.begin('packing', bytes);
  await fillFile(cache, target, (sink) => writeZip(files, sink));
  return { counts, missingFiles: paths.length - media.length };
}

/** Reads the zip back with a restore's own code, so that the app saves none that it would refuse. */
function verify(path: string, job: Job): Promise<void> {
  return withReader(cache, path, async (file) => {
    job.begin('checking', file.size);
    const archive = await openArchive(file, job);
    await readData(archive, job);
    for (const entry of archive.entries) {
      if (entry.name !== MANIFEST_FILE && entry.name !== DATA_FILE) await pourEntry(entry, job.counting());
    }
  });
}

/** A restore's refusals advise another copy of the file, which is no help to someone who is making the first. */
function asBackupFailure(failure: unknown): never {
  if (!(failure instanceof Refusal) || failure.reason === 'backupTooLarge') throw failure;
  throw new Refusal(
    failure.reason === 'backupInvalid' ? 'backupOddItem' : 'backupMiswritten',
    failure.values,
  );
}

/** Resolves only once the backup has been written, checked and saved. */
export async function backUp(db: Database, request: BackupRequest): Promise<SavedBackup> {
  const { save, job, now, withoutVideos = false } = request;
  const name = `all-one-note-${lightFormat(now, 'yyyy-MM-dd-HHmmss')}.zip`;
  const path = `${BACKUP_FOLDER}/${name}`;
  try {
    return await inWorkspace(db, async () => {
      const packed = await pack(db, path, request);
      await verify(path, job).catch(asBackupFailure);
      job.finish('saving');
      const address = await cache.address(path);
      await save(address, name);
      // The file is safe now, even if the phone is too full to record that.
      await Promise.allSettled([writeLastBackup(db, now)]);
      return { ...packed, name, address, withoutVideos };
    });
  } catch (failure) {
    if (failure instanceof Outdated) return backUp(db, request);
    await Promise.allSettled([cache.remove(path)]);
    throw failure;
  }
}

import { documents } from '../../device/files';
import { newId } from '../../device/ids';
import type { Archive } from './archive';
import { fillFile, pourFile } from './chunks';
import type { Job } from './job';
import { RESTORE_FOLDER } from './workspace';
import { checksumOf, pourEntry, type ZipEntry } from './zip/pourEntry';

export interface StagedFile {
  /** As the backup names it. */
  path: string;
  /** Where it waits. */
  waiting: string;
  /** Whether the device has the same content under that name. */
  isAlreadyThere: boolean;
}

/** A name that every file system takes, directly in the folder that is swept. */
const PLAIN_PATH = /^media\/\w[\w.-]{0,99}$/;

async function isAlreadyThere(path: string, entry: ZipEntry, job: Job): Promise<boolean> {
  if (!PLAIN_PATH.test(path) || (await documents.size(path)) !== entry.size) return false;
  const pause = (): Promise<void> => job.advance(0);
  return (await checksumOf((sink) => pourFile(documents, path, sink), pause)) === entry.checksum;
}

/** Unpacks and checks those of these files that the backup has, outside the media folder. */
export async function stageMedia(archive: Archive, paths: string[], job: Job): Promise<StagedFile[]> {
  const files: StagedFile[] = [];
  for (const path of paths) {
    const entry = archive.find(path);
    if (!entry) continue;
    const waiting = `${RESTORE_FOLDER}/${files.length}`;
    await fillFile(documents, waiting, (sink) => pourEntry(entry, job.counting(sink)));
    files.push({ path, waiting, isAlreadyThere: await isAlreadyThere(path, entry, job) });
  }
  return files;
}

/** Moves a file into the media folder and returns its path. It never replaces one, which a note may still need. */
export async function placeFile({ path, waiting, isAlreadyThere }: StagedFile): Promise<string> {
  const isFree = PLAIN_PATH.test(path) && (await documents.size(path)) === null;
  if (isAlreadyThere && !isFree) return path;
  const target = isFree ? path : `media/${newId()}${/\.\w{1,9}$/.exec(path)?.[0] ?? ''}`;
  await documents.move(waiting, target);
  return target;
}

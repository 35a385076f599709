import { sumBy } from 'es-toolkit/math';
import type { ChunkReader } from '../../device/files/contract';
import { Refusal } from '../../model/refusal';
import type { Job } from './job';
import { checkLimits } from './limits';
import { MANIFEST_FILE } from './manifest';
import { listZip } from './zip/listZip';
import type { ZipEntry } from './zip/pourEntry';

export interface Archive {
  entries: ZipEntry[];
  /** The entry at a path such as `media/a.jpg`. */
  find(path: string): ZipEntry | undefined;
  required(path: string): ZipEntry;
}

const LEADS_OUTSIDE = /^\/|^[a-z]:\/|(^|\/)\.\.(\/|$)/i;
/** Folders, and what macOS adds when it zips one. */
const NOT_CONTENT = /\/$|(^|\/)(__MACOSX\/|\.DS_Store$)/;

/** One spelling for a path, whichever computer zipped it. */
const plainPath = (name: string): string => name.replaceAll('\\', '/').replace(/^\.\//, '').normalize('NFC');

/** Finds a backup's files in a zip, also inside a top folder. */
export async function openArchive(file: ChunkReader, job: Job): Promise<Archive> {
  const byPath = new Map<string, ZipEntry>();
  for (const entry of await listZip(file, job)) {
    const path = plainPath(entry.name);
    if (LEADS_OUTSIDE.test(path)) throw new Refusal('backupPathOutside', { name: entry.name });
    if (!NOT_CONTENT.test(path)) byPath.set(path, entry);
  }
  const entries = [...byPath.values()];
  const bytes = sumBy(entries, ({ size }) => size);
  checkLimits(bytes, entries.length);

  const manifests = [...byPath.keys()].filter((path) => `/${path}`.endsWith(`/${MANIFEST_FILE}`));
  const [found = MANIFEST_FILE, second] = byPath.has(MANIFEST_FILE) ? [] : manifests;
  if (second) throw new Refusal('backupSeveral');
  const root = found.slice(0, -MANIFEST_FILE.length);
  const find = (path: string): ZipEntry | undefined => byPath.get(root + plainPath(path));
  const required = (name: string): ZipEntry => {
    const entry = find(name);
    if (!entry) throw new Refusal('backupLacks', { name });
    return entry;
  };
  return { entries, find, required };
}

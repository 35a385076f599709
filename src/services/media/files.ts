import { unusedPaths } from '../../db/attachmentTable';
import type { Sql } from '../../db/driver/contract';
import { cache, documents } from '../../device/files';
import { newId } from '../../device/ids';

const MEDIA_FOLDER = 'media';
/** Where expo-audio records, on Android and iOS. A recording that a kill cut short cannot be played. */
const RECORDER_FOLDERS = ['Audio', 'ExpoAudio'];

const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'audio/mp4': 'm4a',
  'audio/mp4a-latm': 'm4a',
  'audio/mpeg': 'mp3',
  'audio/vnd.wave': 'wav',
  'audio/wave': 'wav',
  'video/quicktime': 'mov',
  'video/x-matroska': 'mkv',
  'video/x-msvideo': 'avi',
};

/** Their rows may be still to come, so no sweep takes them. */
const namedSinceLaunch = new Set<string>();

/** iOS's players, and the apps that a file is shared with, go by its extension. */
const extensionOf = (mimeType: string): string =>
  EXTENSIONS[mimeType] ?? /\/(?:x-)?([a-z\d]+)/.exec(mimeType)?.[1] ?? 'bin';

/** Gives a fresh path in the media folder. A file there is never changed once a row names it. */
export type NameFile = (mimeType: string) => string;

/** Runs work that makes media files. If it fails, they are removed again. */
export async function makingFiles<Result>(work: (nameFile: NameFile) => Promise<Result>): Promise<Result> {
  const paths: string[] = [];
  try {
    return await work((mimeType) => {
      const path = `${MEDIA_FOLDER}/${newId()}.${extensionOf(mimeType)}`;
      paths.push(path);
      namedSinceLaunch.add(path);
      return path;
    });
  } catch (failure) {
    await Promise.allSettled(paths.map((path) => documents.remove(path)));
    throw failure;
  }
}

/** Removes those of these files that no row names. One that cannot be removed is left for the next sweep. */
export async function removeUnusedFiles(sql: Sql, paths: string[]): Promise<void> {
  if (paths.length === 0) return;
  await Promise.allSettled((await unusedPaths(sql, paths)).map((path) => documents.remove(path)));
}

/** Removes the files that a kill left without a row. Only for the app's start, when nothing is being recorded. */
export async function sweepStrayFiles(sql: Sql): Promise<void> {
  const listings = await Promise.all([MEDIA_FOLDER, ...RECORDER_FOLDERS].map((name) => documents.list(name)));
  const paths = listings.flat().filter((path) => !namedSinceLaunch.has(path));
  await removeUnusedFiles(sql, paths);
}

/** Removes a temporary file of the app's own. One that cannot be removed is left to the sweep, or to the system. */
export async function discardFile(uri: string): Promise<void> {
  const path = `discarded-${newId()}`;
  await cache
    .takeIn(uri, path, 'move')
    .then(() => cache.remove(path))
    .catch(() => undefined);
}

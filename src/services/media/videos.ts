import { uniqBy } from 'es-toolkit/array';
import { listVideos, swapMediaFile, type MediaFile } from '../../db/attachmentTable';
import type { Sql } from '../../db/driver/contract';
import { documents, freeBytes } from '../../device/files';
import { longestSide, longestSideAt720p, shrunkTo, type Media } from '../../model/media';
import { Refusal } from '../../model/refusal';
import { discardFile, makingFiles, removeUnusedFiles, type NameFile } from './files';
import { storePreview } from './pictures';

/** A compressed copy that is shorter than its original by more than this has lost part of it. */
const LENGTH_TOLERANCE_MS = 1000;

/** Ten minutes take a fifth of this. Android reads the limit as a 32-bit number. */
const LARGEST_CLIP_BYTES = 1_000_000_000;

/** Holds an empty file for each compression under way, which a kill leaves behind. */
const COMPRESSING_MARKS = 'compressing';

/** How large a clip may grow, leaving room for its compressed copy and for the note. */
export async function roomForClip(): Promise<number> {
  return Math.min(LARGEST_CLIP_BYTES, Math.floor(((await freeBytes()) ?? Infinity) * 0.4));
}

/** A stored clip's length, size and thumbnail, as far as they can be read. The clip is kept without them. */
export async function inspectVideo(path: string): Promise<Partial<Media>> {
  const { clips } = await import('../../device/clips');
  const uri = await documents.address(path);
  const storeThumbnail = async (nameFile: NameFile): Promise<Partial<Media>> => {
    const frame = await clips.firstFrame(uri);
    return storePreview(frame, nameFile).finally(() => discardFile(frame));
  };
  // The thumbnail's size comes last, because it is the upright one.
  return {
    ...(await clips.measure(uri).catch(() => null)),
    ...(await makingFiles(storeThumbnail).catch(() => null)),
  };
}

/** Returns the paths of both the copy and the original, one of which is no longer needed. */
async function swapForCompressed(
  sql: Sql,
  video: Media,
  onProgress: (fraction: number) => void,
  nameFile: NameFile,
): Promise<string[]> {
  const { clips } = await import('../../device/clips');
  const uri = await documents.address(video.localUri);
  const original = await clips.measure(uri);
  const limit = longestSideAt720p(original);
  const compressedUri = await clips.compress(uri, limit, onProgress);
  if (compressedUri.endsWith(video.localUri) || compressedUri === uri) return [];

  const localUri = nameFile('video/mp4');
  await documents.takeIn(compressedUri, localUri, 'move');
  const { durationMs } = await clips.measure(await documents.address(localUri));
  if (durationMs < original.durationMs - LENGTH_TOLERANCE_MS) throw new Error('The copy was cut short');
  const copy: MediaFile = {
    ...shrunkTo({ width: video.width ?? original.width, height: video.height ?? original.height }, limit),
    localUri,
    mimeType: 'video/mp4',
    sizeBytes: (await documents.size(localUri)) ?? 0,
  };
  if (copy.sizeBytes < video.sizeBytes || longestSide(original) > limit)
    await swapMediaFile(sql, video.localUri, copy, Date.now());
  return [localUri, video.localUri];
}

async function compressOrKeep(
  sql: Sql,
  video: Media,
  onProgress: (fraction: number) => void = () => undefined,
): Promise<void> {
  const paths = await makingFiles((nameFile) => swapForCompressed(sql, video, onProgress, nameFile)).catch(
    () => Promise.reject(new Refusal('compressionFailed')),
  );
  await removeUnusedFiles(sql, paths);
}

/** Brings a video that is in a saved note down to 720p. After a failure or a kill, the note keeps the original. */
export async function compressVideo(
  sql: Sql,
  video: Media,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const mark = `${COMPRESSING_MARKS}/${video.id}`;
  await documents.writeBytes(mark, new Uint8Array()).catch(() => undefined);
  await compressOrKeep(sql, video, onProgress).finally(() => documents.remove(mark));
}

const isOver720p = ({ width, height }: Media): boolean =>
  !!width && !!height && longestSide({ width, height }) > longestSideAt720p({ width, height });

/** Compresses the videos that a kill left over 720p. It tries once, in case the compressor is what killed the app. */
export async function finishCompressing(sql: Sql): Promise<void> {
  if ((await documents.list(COMPRESSING_MARKS)).length === 0) return;
  await documents.remove(COMPRESSING_MARKS);
  const videos = uniqBy((await listVideos(sql)).filter(isOver720p), ({ localUri }) => localUri);
  for (const video of videos) await compressOrKeep(sql, video).catch(() => undefined);
}

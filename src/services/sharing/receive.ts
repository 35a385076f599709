import { compact, partition } from 'es-toolkit/array';
import type { Database } from '../../db/driver/contract';
import { writeNote } from '../../db/noteWrites';
import { readSettings } from '../../db/settingsTable';
import { freeBytes } from '../../device/files';
import type { IncomingShare, SharedFile } from '../../device/inbox/contract';
import { paragraphsOf } from '../../document/nodes';
import { LIMITS } from '../../model/limits';
import type { Media } from '../../model/media';
import { Refusal } from '../../model/refusal';
import { removeUnusedFiles } from '../media/files';
import { noteWithMedia, takeInMedia } from '../media/intake';
import { compressVideo } from '../media/videos';
import { isTextFile, readTextFile } from './textFile';

export interface Receipt {
  noteId: string;
  /** The files that are not in the note, each with the reason. */
  leftOut: { name: string; failure: unknown }[];
  /** Brings the note's videos down to 720p, which is slow and can wait until the note is on screen. */
  compressVideos(): Promise<void>;
}

const KINDS = ['image', 'audio', 'video'] as const;

/** Common formats that senders pass on as plain bytes. */
const TYPES_BY_EXTENSION: [RegExp, string][] = [
  [/\.hei[cf]$/i, 'image/heic'],
  [/\.(opus|ogg)$/i, 'audio/ogg'],
  [/\.m4a$/i, 'audio/mp4'],
  [/\.wav$/i, 'audio/wav'],
  [/\.aac$/i, 'audio/aac'],
  [/\.flac$/i, 'audio/flac'],
];

const kindOf = (mimeType: string): Media['kind'] | undefined =>
  KINDS.find((kind) => mimeType.startsWith(`${kind}/`));

async function takeIn(file: SharedFile): Promise<Media> {
  const [, guessed = ''] = TYPES_BY_EXTENSION.find(([extension]) => extension.test(file.name)) ?? [];
  const mimeType = kindOf(file.mimeType) ? file.mimeType : guessed;
  const kind = kindOf(mimeType);
  if (!kind) throw new Refusal('shareUnsupported');
  // The room that recording keeps free is kept here too, so that notes can still be saved.
  if (file.sizeBytes + LIMITS.freeBytesToRecord > ((await freeBytes()) ?? Infinity))
    throw new Refusal('shareTooLarge');
  return takeInMedia({ uri: file.uri, how: 'copy' }, { kind, mimeType });
}

/** Takes one file after another. One that fails is left out, but too much text refuses the whole share. */
async function takeEach(
  files: SharedFile[],
  take: (file: SharedFile) => Promise<unknown>,
): Promise<Receipt['leftOut']> {
  const leftOut: Receipt['leftOut'] = [];
  for (const file of files) {
    try {
      await take(file);
    } catch (failure) {
      if (failure instanceof Refusal && failure.reason === 'noteTooLong') throw failure;
      leftOut.push({ name: file.name, failure });
    }
  }
  return leftOut;
}

function joined(...parts: string[]): string {
  const text = compact(parts.map((part) => part.replaceAll('\r\n', '\n').trimEnd())).join('\n');
  if (text.length > LIMITS.noteCharacters) throw new Refusal('noteTooLong', { limit: LIMITS.noteCharacters });
  return text;
}

/** Saves a share as a new note, without touching the open one. Rejects when none of it could be kept. */
export async function saveShare(db: Database, share: IncomingShare): Promise<Receipt> {
  const isTitleShort = share.title.length <= LIMITS.titleCharacters;
  const title = isTitleShort ? share.title.replace(/\s+/g, ' ') : '';
  let text = joined(isTitleShort ? '' : share.title, share.text);
  const media: Media[] = [];
  const [textFiles, mediaFiles] = partition(share.files, isTextFile);
  const leftOut = [
    ...(await takeEach(textFiles, async (file) => (text = joined(text, await readTextFile(file))))),
    ...(await takeEach(mediaFiles, async (file) => media.push(await takeIn(file)))),
  ];
  if (text === '' && media.length === 0) throw leftOut[0]?.failure ?? new Refusal('shareEmpty');

  const note = noteWithMedia(media, text === '' ? [] : paragraphsOf(text));
  try {
    await writeNote(db, { ...note, title, folderId: (await readSettings(db)).defaultFolderId }, Date.now());
  } catch (failure) {
    await removeUnusedFiles(db, compact(media.flatMap((item) => [item.localUri, item.thumbnailUri])));
    throw failure;
  }
  const compressVideos = async (): Promise<void> => {
    const failures: unknown[] = [];
    for (const video of media.filter(({ kind }) => kind === 'video'))
      await compressVideo(db, video).catch((failure) => failures.push(failure));
    if (failures.length > 0) throw failures[0];
  };
  return { noteId: note.id, leftOut, compressVideos };
}

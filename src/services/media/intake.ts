import type { NoteEdit } from '../../db/noteWrites';
import { documents } from '../../device/files';
import { newId } from '../../device/ids';
import { attachmentBlock, docOf, paragraphOf, type DocNode } from '../../document/nodes';
import type { Media } from '../../model/media';
import { makingFiles, type NameFile } from './files';
import { settlePicture } from './pictures';
import { inspectVideo } from './videos';

const UNKNOWN_TYPE = 'application/octet-stream';

/** A file by its URI, which may be moved only if it is the app's own, or the content of one. */
export type MediaSource = { uri: string; how: 'move' | 'copy' } | { base64: string };

/** What is known beforehand. An image needs only its kind. */
export type MediaFacts = Pick<Media, 'kind'> & Partial<Media>;

async function inspect(
  path: string,
  { kind, durationMs }: MediaFacts,
  nameFile: NameFile,
): Promise<Partial<Media>> {
  if (kind === 'image') return settlePicture(path, nameFile);
  if (kind === 'video') return inspectVideo(path).catch(() => ({}));
  if (kind !== 'audio' || durationMs !== undefined) return {};
  const { audioLengthMs } = await import('../../device/audio');
  return { durationMs: await audioLengthMs(await documents.address(path)).catch(() => null) };
}

/** Puts a file in the media folder and describes it. Its row is written later, with the note that shows it. */
export function takeInMedia(source: MediaSource, facts: MediaFacts): Promise<Media> {
  return makingFiles(async (nameFile) => {
    const { mimeType = UNKNOWN_TYPE } = facts;
    const path = nameFile(mimeType);
    if ('uri' in source) await documents.takeIn(source.uri, path, source.how);
    else await documents.writeBase64(path, source.base64);
    const file = { localUri: path, mimeType, ...(await inspect(path, facts, nameFile)) };
    const unknowns = { durationMs: null, width: null, height: null, thumbnailUri: null, strokesJson: null };
    const now = Date.now();
    return {
      id: newId(),
      createdAt: now,
      updatedAt: now,
      removedAt: null,
      ...unknowns,
      ...facts,
      ...file,
      sizeBytes: (await documents.size(file.localUri)) ?? 0,
    };
  });
}

/** The start of a new note that shows this media, under any other blocks. */
export function noteWithMedia(
  media: Media[],
  above: DocNode[] = [],
): Required<Pick<NoteEdit, 'id' | 'body' | 'attachments'>> {
  const noteId = newId();
  return {
    id: noteId,
    body: docOf([...above, ...media.map(({ id }) => attachmentBlock(id)), paragraphOf('')]),
    attachments: media.map((item) => ({ ...item, noteId })),
  };
}

import { compact } from 'es-toolkit/array';
import { readAttachments } from '../../db/attachmentTable';
import type { Sql } from '../../db/driver/contract';
import { documents } from '../../device/files';
import type { BlockFacts } from '../../document/bridge/media';
import { attachmentBlock, attachmentIdsOf } from '../../document/nodes';
import type { Attachment } from '../../model/entities';
import type { Media } from '../../model/media';
import { Refusal } from '../../model/refusal';
import type { EditorSession } from '../editor/session';
import { removeUnusedFiles } from './files';
import { noteWithMedia } from './intake';
import { previewDataUri } from './pictures';

export interface Editing {
  db: Sql;
  editor: EditorSession;
}

/** The note that media is meant for. Without one, or if it is gone, a new note in `folderId` takes it. */
export interface MediaPlace {
  noteId?: string;
  folderId: string | null;
}

/** The page still shows a note's blocks for a moment after its draft has gone. */
async function shownMedia({ db, editor }: Editing, ids: string[]): Promise<Attachment[]> {
  return editor.draft ? [...(await editor.draft.mediaOf(ids)).values()] : readAttachments(db, ids);
}

export async function mediaOfBlock(editing: Editing, id: string): Promise<Attachment> {
  const [media] = await shownMedia(editing, [id]);
  if (!media) throw new Refusal('mediaMissing');
  return media;
}

/** The URI that a player streams a block's file from. */
export async function addressOfBlock(editing: Editing, id: string): Promise<string> {
  const { localUri } = await mediaOfBlock(editing, id);
  return documents.address(localUri).catch(() => Promise.reject(new Refusal('mediaMissing')));
}

export async function previewOfBlock(editing: Editing, id: string): Promise<string> {
  const media = await mediaOfBlock(editing, id);
  const [dataUri, bytes] = await Promise.all([previewDataUri(media), documents.size(media.localUri)]);
  if (bytes === null) throw new Refusal('mediaMissing');
  return dataUri;
}

export async function factsOfBlocks(editing: Editing, ids: string[]): Promise<BlockFacts[]> {
  return Promise.all(
    (await shownMedia(editing, ids)).map(async ({ id, kind, durationMs, width, height, localUri }) => {
      const isMissing = (kind === 'audio' || kind === 'video') && (await documents.size(localUri)) === null;
      return { id, kind, durationMs, width, height, isMissing };
    }),
  );
}

async function addBlocks(
  editor: EditorSession,
  media: Media[],
  { noteId, folderId }: MediaPlace,
): Promise<void> {
  // The user, a reminder or a restart may have closed the note while its media was on the way.
  if (noteId) await editor.open(noteId).catch(() => undefined);
  const { draft, access } = editor.state.getState();
  if (!draft || draft.id !== noteId || access === 'readOnly')
    return editor.openNew({ ...noteWithMedia(media), folderId });
  media.forEach((item) => draft.attach(item));
  await editor.insert(media.map(({ id }) => attachmentBlock(id)));
}

/**
 * Shows media in its note, at the cursor, and resolves to whether that was saved. If not, the editor holds it
 * under "Not saved". It rejects only when no note has taken the media.
 */
export async function placeMedia(editor: EditorSession, media: Media[], place: MediaPlace): Promise<boolean> {
  try {
    await addBlocks(editor, media, place);
    return true;
  } catch (failure) {
    const shown = editor.draft ? attachmentIdsOf(editor.draft.content.body) : [];
    if (media.every(({ id }) => shown.includes(id))) return false;
    throw failure;
  }
}

/** Gives a block another file. The old one goes once the note is saved. */
export async function replaceMedia({ db, editor }: Editing, old: Attachment, media: Media): Promise<void> {
  await editor.open(old.noteId);
  editor.draft?.attach({ ...media, id: old.id, createdAt: old.createdAt });
  await editor.draft?.save();
  await removeUnusedFiles(db, compact([old.localUri, old.thumbnailUri]));
}

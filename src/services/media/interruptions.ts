import { attempt } from 'es-toolkit/util';
import { readAttachments } from '../../db/attachmentTable';
import { documents } from '../../device/files';
import type { Media } from '../../model/media';
import { placeMedia, type Editing, type MediaPlace } from './blocks';
import type { MediaSource } from './intake';

// A mark is a small file that says what was under way, so that the next start can finish it after a kill.
const PICK_MARK = 'picking.json';
const PLACING_MARKS = 'placing';

/** Pictures on their way into a note. */
export interface NewPictures {
  sources: MediaSource[];
  noteId?: string;
}

interface Placing {
  media: Media;
  place: MediaPlace;
}

/** The work goes ahead even when its mark cannot be written. */
const writeMark = (path: string, mark: unknown): Promise<void> =>
  documents.writeBytes(path, new TextEncoder().encode(JSON.stringify(mark))).catch(() => undefined);

/** Null for a mark that the kill cut short. */
async function readMark<Mark>(path: string): Promise<Mark | null> {
  const reader = await documents.openReader(path);
  const bytes = await reader.read(0, reader.size).finally(() => reader.close());
  return attempt<Mark, Error>(() => JSON.parse(new TextDecoder().decode(bytes)))[1];
}

const picked = (noteId: string | undefined, uris: string[]): NewPictures => ({
  noteId,
  sources: uris.map((uri) => ({ uri, how: 'move' })),
});

/** Android may kill the app while its camera or gallery is in front. */
export async function pickingFor(noteId: string, pick: () => Promise<string[]>): Promise<NewPictures> {
  await writeMark(PICK_MARK, noteId);
  return picked(noteId, await pick().finally(() => documents.remove(PICK_MARK)));
}

/** What was picked, if the app was killed meanwhile. */
export async function interruptedPick(): Promise<NewPictures | undefined> {
  if ((await documents.size(PICK_MARK)) === null) return undefined;
  const noteId = await readMark<string>(PICK_MARK);
  await documents.remove(PICK_MARK);
  const { picturesPickedBeforeRestart } = await import('../../device/picturePicker');
  return picked(noteId ?? undefined, await picturesPickedBeforeRestart());
}

/** `placeMedia` for what cannot be made again. A recording may end in a pocket, where the app is soon put to sleep. */
export async function placeSurely({ editor }: Editing, placing: Placing): Promise<boolean> {
  const mark = `${PLACING_MARKS}/${placing.media.id}.json`;
  await writeMark(mark, placing);
  const isSaved = await placeMedia(editor, [placing.media], placing.place);
  if (isSaved) await documents.remove(mark);
  return isSaved;
}

/** Adds what a kill kept from its note. Resolves to whether all of it is saved, and so safe from a sweep. */
export async function finishPlacing(editing: Editing): Promise<boolean> {
  const isOwed = async ({ media }: Placing): Promise<boolean> => {
    const [row] = await readAttachments(editing.db, [media.id]);
    return row?.removedAt !== null && (await documents.size(media.localUri)) !== null;
  };
  for (const path of await documents.list(PLACING_MARKS)) {
    const placing = await readMark<Placing>(path);
    if (placing && (await isOwed(placing)) && !(await placeSurely(editing, placing))) return false;
    await documents.remove(path);
  }
  return true;
}

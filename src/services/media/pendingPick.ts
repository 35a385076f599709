import { documents } from '../../device/files';
import type { MediaSource } from './intake';

const MARK = 'picking-for-note';

/** Pictures on their way into a note. */
export interface NewPictures {
  sources: MediaSource[];
  noteId?: string;
}

const picked = (noteId: string, uris: string[]): NewPictures => ({
  noteId,
  sources: uris.map((uri) => ({ uri, how: 'move' })),
});

/** Android may kill the app while its camera or gallery is in front, so the note that waits is named on disk. */
export async function pickingFor(noteId: string, pick: () => Promise<string[]>): Promise<NewPictures> {
  // A full disk is reported once there is a picture to store.
  await documents.writeBytes(MARK, new TextEncoder().encode(noteId)).catch(() => undefined);
  return picked(noteId, await pick().finally(() => documents.remove(MARK)));
}

/** What was picked, if the app was killed meanwhile. */
export async function interruptedPick(): Promise<NewPictures | undefined> {
  if ((await documents.size(MARK)) === null) return undefined;
  const reader = await documents.openReader(MARK);
  const noteId = new TextDecoder().decode(await reader.read(0, reader.size).finally(() => reader.close()));
  await documents.remove(MARK);
  const { picturesPickedBeforeRestart } = await import('../../device/picturePicker');
  return picked(noteId, await picturesPickedBeforeRestart());
}

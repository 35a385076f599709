import type { Database } from '../../db/driver/contract';
import { trashNote } from '../../db/noteFiling';
import { readFiling } from '../../db/noteReads';
import { writeNote } from '../../db/noteWrites';
import { newId } from '../../device/ids';
import type { EditObstacle, SourceText } from '../../document/bridge/textTools';
import { paragraphOf, type DocNode } from '../../document/nodes';
import { LIMITS } from '../../model/limits';
import { Refusal } from '../../model/refusal';
import type { EditorSession } from '../editor/session';

/** Rejects with a `Refusal` when the page did not make an edit. */
export async function edited(answer: Promise<EditObstacle>): Promise<void> {
  const obstacle = await answer;
  if (obstacle) throw new Refusal(obstacle, { limit: LIMITS.noteCharacters });
}

export function bulletListOf(points: string[]): DocNode {
  return {
    type: 'bulletList',
    content: points.map((point) => ({ type: 'listItem', content: [paragraphOf(point)] })),
  };
}

/** The folder of the open note, for a note that is made from it. */
export async function openFolderId(db: Database, { draft }: EditorSession): Promise<string | null> {
  return (draft && (await readFiling(db, draft.id)))?.folderId ?? null;
}

/** The old words go to Trash first, as a note of their own, so that a bad translation cannot destroy them. */
export async function replaceKeepingCopy(
  db: Database,
  editor: EditorSession,
  source: SourceText,
  text: string,
): Promise<void> {
  const id = newId();
  await writeNote(
    db,
    { id, title: '', body: source.body, folderId: await openFolderId(db, editor) },
    Date.now(),
  );
  await trashNote(db, id, Date.now());
  await edited(editor.page.call('replaceSource', { source, text }));
}

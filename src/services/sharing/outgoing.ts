import type { Database } from '../../db/driver/contract';
import { readContent } from '../../db/noteReads';
import { attachmentIdsOf, docOf, paragraphsOf } from '../../document/nodes';
import { plainTextOf } from '../../document/plainText';
import type { Attachment } from '../../model/entities';
import { headlineOf } from '../../model/noteSummary';
import { Refusal } from '../../model/refusal';
import type { NoteContent } from '../editor/draft';
import type { EditorSession } from '../editor/session';

export interface OutgoingNote extends NoteContent {
  shownTitle: string;
  /** In the body's order. */
  media: Attachment[];
}

/** The open note as it is on screen. One that cannot be saved can still be sent, which may be what rescues it. */
export async function outgoingNote(db: Database, editor: EditorSession): Promise<OutgoingNote> {
  const { draft } = editor;
  if (!draft) throw new Refusal('noteGone');
  await editor.saveNow().catch(() => undefined);
  const { title, body: held } = draft.content;
  // The editor shows a body that could not be parsed by its stored text.
  const body =
    held.type === 'doc' ? held : docOf(paragraphsOf((await readContent(db, draft.id))?.plainText ?? ''));
  const ids = attachmentIdsOf(body);
  const rows = await draft.mediaOf(ids);
  const media = ids.flatMap((id) => rows.get(id) ?? []);
  const kinds = media.map(({ kind }) => kind);
  const { shownTitle } = headlineOf(title, plainTextOf(body), kinds);
  if (shownTitle === '') throw new Refusal('noteEmpty');
  return { title, body, shownTitle, media };
}

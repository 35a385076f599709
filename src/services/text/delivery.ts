import { newId } from '../../device/ids';
import { docOf, paragraphsOf } from '../../document/nodes';
import type { EditorSession } from '../editor/session';

/** When only the save failed, the editor holds the text under "Not saved", and another try would add it twice. */
async function unlessHeld(
  editor: EditorSession,
  noteId: string | undefined,
  adding: Promise<void>,
): Promise<void> {
  try {
    await adding;
  } catch (failure) {
    const { draft, saveFailure } = editor.state.getState();
    if (draft?.id !== noteId || saveFailure !== failure) throw failure;
  }
}

/** Adds text at the cursor of the open note, or of `noteId`. It rejects only when the note has not taken the text. */
export async function insertText(editor: EditorSession, text: string, noteId?: string): Promise<void> {
  if (noteId) {
    await editor.open(noteId);
    // After one round trip the session knows whether the note is read-only.
    await editor.page.call('settle', { dropsFocus: false });
  }
  return unlessHeld(editor, editor.draft?.id, editor.insert(paragraphsOf(text)));
}

/** Opens a new note with this text. It rejects only when there is no such note. */
export function startNoteWith(editor: EditorSession, text: string, folderId: string | null): Promise<void> {
  const id = newId();
  return unlessHeld(editor, id, editor.openNew({ id, body: docOf(paragraphsOf(text)), folderId }));
}

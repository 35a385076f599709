import type { Editor } from '@tiptap/core';
import type { Transaction } from '@tiptap/pm/state';
import type { EditObstacle } from '../../src/document/bridge/textTools';

/** Makes an edit, unless the note is read-only or the length limit filters it out. */
export function attempt(editor: Editor, change: Transaction): EditObstacle {
  if (!editor.isEditable) return 'noteReadOnly';
  editor.view.dispatch(change);
  return change.docChanged && editor.view.state.doc === change.before ? 'noteTooLong' : null;
}

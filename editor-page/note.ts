import type { Editor } from '@tiptap/core';
import { GapCursor } from '@tiptap/pm/gapcursor';
import type { Node } from '@tiptap/pm/model';
import { EditorState, Selection } from '@tiptap/pm/state';
import type { WritingCalls } from '../src/document/bridge/writing';
import { BLANK_BODY, type DocNode } from '../src/document/nodes';
import { hasSameShape, spliceBetween } from './difference';
import { reportToolbar } from './formats';
import { tellHost } from './host';
import { scroller } from './look';

/** Longer than the pane takes to fade. */
const CLEAR_AFTER_MS = 250;

type NoteCalls = Pick<WritingCalls, 'load' | 'unload' | 'settle' | 'resend' | 'focus'>;

function checkedDoc({ schema }: Editor, body: DocNode): Node | null {
  try {
    const doc = schema.nodeFromJSON(body);
    doc.check();
    return doc.type === schema.topNodeType ? doc : null;
  } catch {
    return null;
  }
}

/** Never a selected block, which the next key would replace. */
function cursorNear(doc: Node, position = Infinity): Selection {
  const selection = Selection.near(doc.resolve(Math.min(position, doc.content.size)), -1);
  return selection.empty ? selection : new GapCursor(selection.$to);
}

/** Loads notes, and reports each edit so that the app always holds the text. */
export function noteCalls(editor: Editor): NoteCalls {
  const { view } = editor;
  let load = 0;
  let edits = 0;
  /** The app's copy, or null when a splice would not fit it. */
  let reported: Node | null = null;
  let clearTimer: number | undefined;

  // A new state has no undo history, so Undo cannot bring back another note's text.
  const show = (doc: Node, isEditable: boolean, cursor?: number): void => {
    editor.options.editable = isEditable;
    view.updateState(
      EditorState.create({ doc, plugins: view.state.plugins, selection: cursorNear(doc, cursor) }),
    );
    reportToolbar(editor);
  };
  const clear = (): void => show(editor.schema.nodeFromJSON(BLANK_BODY), false);

  const resend = (): void => {
    reported = view.state.doc;
    tellHost('wholeBody', { load, edits, body: reported.toJSON() });
  };

  editor.on('update', () => {
    const { doc, selection } = view.state;
    edits++;
    if (!reported) return resend();
    tellHost('edit', { load, edits, splice: spliceBetween(reported, doc), cursor: selection.to });
    reported = doc;
  });
  editor.on('selectionUpdate', ({ transaction }) => {
    if (!transaction.docChanged) tellHost('cursor', { load, cursor: view.state.selection.to });
  });

  return {
    load: (note) => {
      window.clearTimeout(clearTimer);
      const doc = checkedDoc(editor, note.body);
      if (!doc) return false;
      const wasBlank = view.state.doc.content.size <= 2;
      load = note.load;
      edits = 0;
      reported = hasSameShape(note.body, doc) ? doc : null;
      if (!wasBlank) scroller.scrollTop = 0;
      show(doc, note.isEditable, note.cursor);
      if (note.takesFocus) view.focus();
      if (note.cursor !== undefined) editor.commands.scrollIntoView();
      return true;
    },
    // Taking a long note down is slow, so it is not left for the next one to wait on.
    unload: () => {
      clearTimer = window.setTimeout(clear, CLEAR_AFTER_MS);
    },
    settle: ({ dropsFocus }) => {
      if (dropsFocus) view.dom.blur();
      return edits;
    },
    resend,
    focus: () => view.focus(),
  };
}

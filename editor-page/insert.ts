import type { Editor } from '@tiptap/core';
import { TextSelection } from '@tiptap/pm/state';
import { paragraphOf, type DocNode } from '../src/document/nodes';
import { scroller } from './look';

const ROOM_UNDER_CURSOR = 24;

/** Scrolls down to the cursor once the page is shown. ProseMirror does that only while it has the focus. */
export function revealCursor({ view }: Editor): void {
  const shown = new IntersectionObserver((changes) => {
    if (!changes.some(({ isIntersecting }) => isIntersecting)) return;
    shown.disconnect();
    const { bottom } = view.coordsAtPos(view.state.selection.to);
    scroller.scrollTop += Math.max(0, bottom + ROOM_UNDER_CURSOR - scroller.clientHeight);
  });
  shown.observe(scroller);
}

/** Adds blocks after the selection, which stays in the note, and leaves the cursor in text after them. */
export function insertAtCursor(editor: Editor, blocks: DocNode[]): boolean {
  const before = editor.state.doc;
  const { $to } = editor.state.selection;
  const hasTextAfter = $to.parent.isTextblock && $to.nodeAfter !== null;
  const needsParagraph = blocks.at(-1)?.type === 'attachment' && !hasTextAfter;
  editor
    .chain()
    .insertContentAt($to.pos, needsParagraph ? [...blocks, paragraphOf('')] : blocks)
    .command(({ tr }) => {
      const cursor = TextSelection.findFrom(tr.selection.$to, 1, true);
      if (cursor) tr.setSelection(cursor);
      return true;
    })
    .scrollIntoView()
    .run();
  revealCursor(editor);
  return editor.state.doc !== before;
}

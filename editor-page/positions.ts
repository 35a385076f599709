import type { Node } from '@tiptap/pm/model';
import type { EditorView } from '@tiptap/pm/view';
import { scroller } from './look';

/** A document's text, padded with newlines so that each character's offset is its position in the document. */
export function textByPosition(doc: Node): string {
  let text = '';
  doc.descendants((node, position) => {
    if (node.text) text += '\n'.repeat(position - text.length) + node.text;
  });
  return text;
}

/** Scrolls a position to the upper part of the page, without moving the cursor or raising the keyboard. */
export function reveal(view: EditorView, position: number): void {
  scroller.scrollTop += view.coordsAtPos(position).top - scroller.clientHeight / 3;
}

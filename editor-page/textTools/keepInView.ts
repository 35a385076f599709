import type { EditorView } from '@tiptap/pm/view';
import { scroller } from '../look';
import { reveal } from '../positions';

/** Scrolls to words that are read or dictated out of view, unless the user is typing. */
export function keepInView(view: EditorView, from: number, to = from): void {
  const isInView = view.coordsAtPos(from).top >= 0 && view.coordsAtPos(to).bottom <= scroller.clientHeight;
  if (!isInView && !view.hasFocus()) reveal(view, from);
}

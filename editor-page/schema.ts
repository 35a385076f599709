import { Extension, type Extensions } from '@tiptap/core';
import { TaskItem, TaskList } from '@tiptap/extension-list';
import { StarterKit } from '@tiptap/starter-kit';
import { AttachmentBlock } from './attachment';
import { checkboxLabel } from './look';

/** Puts bullets, boxes and bars on the side where their text starts. */
const OWN_DIRECTION = { HTMLAttributes: { dir: 'auto' } };

/** A tap under a last code block puts the cursor after it, since a phone has no arrow key to leave by. */
const CursorBesideCode = Extension.create({
  name: 'cursorBesideCode',
  extendNodeSchema: ({ name }) => ({ createGapCursor: name === 'codeBlock' }),
});

/** Every node and mark that a body may hold, and undo. */
export const NOTE_SCHEMA: Extensions = [
  // A trailing paragraph that added itself would count as an edit of a note that was only opened.
  StarterKit.configure({
    trailingNode: false,
    link: { openOnClick: false },
    bulletList: OWN_DIRECTION,
    orderedList: OWN_DIRECTION,
    blockquote: OWN_DIRECTION,
  }),
  TaskList.configure(OWN_DIRECTION),
  TaskItem.configure({
    nested: true,
    a11y: { checkboxLabel: (item) => item.textContent || checkboxLabel() },
  }),
  AttachmentBlock,
  CursorBesideCode,
];

import type { Extensions } from '@tiptap/core';
import { TaskItem, TaskList } from '@tiptap/extension-list';
import { StarterKit } from '@tiptap/starter-kit';
import { AttachmentBlock } from './attachment';
import { checkboxLabel } from './look';

/** Every node and mark that a body may hold, and undo. */
export const NOTE_SCHEMA: Extensions = [
  // A trailing paragraph that added itself would count as an edit of a note that was only opened.
  StarterKit.configure({ trailingNode: false, link: { openOnClick: false } }),
  TaskList,
  TaskItem.configure({
    nested: true,
    a11y: { checkboxLabel: (item) => item.textContent || checkboxLabel() },
  }),
  AttachmentBlock,
];

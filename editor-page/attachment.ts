import { Node } from '@tiptap/core';

/** A media block. The body holds only its id. */
export const AttachmentBlock = Node.create({
  name: 'attachment',
  group: 'block',
  atom: true,
  addAttributes: () => ({ id: { rendered: false, parseHTML: (element) => element.dataset.attachment } }),
  parseHTML: () => [{ tag: 'div[data-attachment]' }],
  renderHTML: ({ node }) => ['div', { 'data-attachment': node.attrs.id }],
});

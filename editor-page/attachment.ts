import { Node } from '@tiptap/core';
import { closeHistory } from '@tiptap/pm/history';
import { MediaBlock } from './media/block';
import { pastedMedia } from './media/pasted';

/** A media block. The body holds only its id. */
export const AttachmentBlock = Node.create({
  name: 'attachment',
  group: 'block',
  atom: true,
  addAttributes: () => ({ id: { rendered: false, parseHTML: (element) => element.dataset.attachment } }),
  parseHTML: () => [{ tag: 'div[data-attachment]' }],
  renderHTML: ({ node }) => ['div', { 'data-attachment': node.attrs.id }],
  addProseMirrorPlugins: () => [pastedMedia],
  addNodeView:
    () =>
    ({ node, view, getPos }) =>
      new MediaBlock(node.attrs.id, () => {
        const from = getPos();
        if (from !== undefined) view.dispatch(closeHistory(view.state.tr).delete(from, from + node.nodeSize));
      }),
});

import type { DocNode } from './nodes';

/** One edit of a body: in the node that `path` leads to, `from` up to `to` is replaced by `insert`. */
export interface Splice {
  /** Child indexes, from the root down. */
  path: number[];
  from: number;
  to: number;
  /** Characters for a text node, children for any other. */
  insert: string | DocNode[];
}

/** The edited body. It shares every untouched node with `node`, which is left as it was. */
export function spliced(node: DocNode, splice: Splice, depth = 0): DocNode {
  const { path, from, to, insert } = splice;
  const { content: children = [], text = '', ...markup } = node;
  const index = path[depth];
  if (index !== undefined) {
    const content = children.slice();
    content[index] = spliced(children[index] as DocNode, splice, depth + 1);
    return { ...node, content };
  }
  if (typeof insert === 'string') return { ...node, text: text.slice(0, from) + insert + text.slice(to) };
  const content = children.slice(0, from).concat(insert, children.slice(to));
  return content.length > 0 ? { ...node, content } : markup;
}

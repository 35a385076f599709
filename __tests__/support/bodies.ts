import type { DocMark, DocNode } from '../../src/document/nodes';

type Child = DocNode | string;

export const marked = (text: string, ...marks: DocMark[]): DocNode => ({ type: 'text', text, marks });

/** A builder for nodes of one type, which takes strings for text. */
export const block =
  (type: string, attrs?: DocNode['attrs']) =>
  (...children: Child[]): DocNode => ({
    type,
    attrs,
    content: children.map((child) => (typeof child === 'string' ? { type: 'text', text: child } : child)),
  });

export const doc = block('doc');
export const p = block('paragraph');
export const h1 = block('heading', { level: 1 });
export const code = block('codeBlock');
export const li = block('listItem');
export const ul = block('bulletList');

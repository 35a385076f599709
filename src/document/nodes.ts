export interface DocMark {
  type: string;
  attrs?: Record<string, unknown>;
}

/** One node of ProseMirror JSON, with tiptap's node and mark names. A body is a node of type `doc`. */
export interface DocNode {
  type: string;
  attrs?: Record<string, unknown>;
  content?: DocNode[];
  marks?: DocMark[];
  text?: string;
}

export function docOf(blocks: DocNode[]): DocNode {
  return { type: 'doc', content: blocks };
}

export function paragraphOf(text: string): DocNode {
  return text === '' ? { type: 'paragraph' } : { type: 'paragraph', content: [{ type: 'text', text }] };
}

/** One paragraph for each line. */
export function paragraphsOf(text: string): DocNode[] {
  return text.split(/\r\n?|\n/).map(paragraphOf);
}

export function attachmentBlock(id: string): DocNode {
  return { type: 'attachment', attrs: { id } };
}

export const BLANK_BODY: DocNode = docOf([paragraphOf('')]);

export const CHECKLIST_BODY: DocNode = docOf([
  {
    type: 'taskList',
    content: [{ type: 'taskItem', attrs: { checked: false }, content: [paragraphOf('')] }],
  },
]);

/** The ids of a body's media blocks, in order, each once. */
export function attachmentIdsOf(body: DocNode): string[] {
  const ids = new Set<string>();
  const visit = (node: DocNode): void => {
    if (node.type === 'attachment' && typeof node.attrs?.id === 'string') ids.add(node.attrs.id);
    node.content?.forEach(visit);
  };
  visit(body);
  return [...ids];
}

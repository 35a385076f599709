import { BLANK_BODY, type DocNode } from './nodes';

/** No schema knows this type, so the editor shows the note's stored text read-only. */
const UNREADABLE_BODY: DocNode = { type: 'unreadable' };

function isNode(value: unknown): value is DocNode {
  const { type, text = '', content = [] } = (value ?? {}) as Record<string, unknown>;
  return (
    typeof type === 'string' && typeof text === 'string' && Array.isArray(content) && content.every(isNode)
  );
}

/** A stored body as a tree. It never throws. */
export function parseBody(bodyJson: string): DocNode {
  try {
    const body: unknown = JSON.parse(bodyJson);
    if (!isNode(body)) return UNREADABLE_BODY;
    return body.type === 'doc' && !body.content?.length ? BLANK_BODY : body;
  } catch {
    return UNREADABLE_BODY;
  }
}

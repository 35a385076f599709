import type { DocNode } from './nodes';

/**
 * A body's words. One newline separates blocks and stands for a line break; a change of mark adds nothing,
 * and neither does a block without text. Nodes of unknown types give up their text too.
 */
export function plainTextOf(body: DocNode): string {
  const pieces: string[] = [];
  let isBlockBoundary = false;
  const visit = (node: DocNode): void => {
    const text = node.type === 'hardBreak' ? '\n' : node.text;
    if (text !== undefined) {
      if (isBlockBoundary && pieces.length > 0) pieces.push('\n');
      isBlockBoundary = false;
      pieces.push(text);
      return;
    }
    isBlockBoundary = true;
    node.content?.forEach(visit);
    isBlockBoundary = true;
  };
  visit(body);
  return pieces.join('');
}

/** A whole note as text, for the clipboard or another app. */
export function noteAsText({ title, body }: { title: string; body: DocNode }): string {
  return [title.trim(), plainTextOf(body)].filter(Boolean).join('\n\n');
}

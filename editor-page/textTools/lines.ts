import type { Node } from '@tiptap/pm/model';
import type { Span } from '../../src/search/request';

export interface Line {
  text: string;
  start: number;
}

export const endOf = ({ start, text }: Line): number => start + text.length;

/** The lines of a stretch of text that are not blank, without their outer spaces. */
export function linesIn(text: string, [from, to]: Span = [0, text.length]): Line[] {
  return Array.from(text.slice(from, to).matchAll(/\S(?:[^\r\n]*\S)?/g), (line) => ({
    text: line[0],
    start: from + line.index,
  }));
}

/** Gets a text block or a media block, and the position of its content. Null removes the block. */
type BlockChange = (block: Node, start: number) => Node | null;

/** Changes each innermost block. A list, item or quote that loses all of its blocks goes too. */
export function withBlocksChanged(node: Node, change: BlockChange, start = 0): Node | null {
  if (node.isTextblock || node.isLeaf) return change(node, start);
  const children: Node[] = [];
  node.forEach((child, offset) => {
    const changed = withBlocksChanged(child, change, start + offset + 1);
    if (changed) children.push(changed);
  });
  if (children.length === 0) return null;
  return node.type.createAndFill(node.attrs, children);
}

/** New lines in the place of a stretch of a block, with the marks that cover all of that stretch. */
function inlineNodes(block: Node, [from, to]: Span, lines: string[]): Node[] {
  const { schema, spec } = block.type;
  const replaced = block.content.cut(from, to).content;
  const marks = replaced[0]?.marks.filter((mark) => replaced.every((node) => mark.isInSet(node.marks)));
  const lineBreak = spec.code ? schema.text('\n') : schema.node('hardBreak');
  return lines.flatMap((line) => [lineBreak, schema.text(line, marks)]).slice(1);
}

/**
 * Puts each new line where the old line of the same rank was, so headings, lists and media stay as they are.
 * New lines left over follow the last one; old lines left over are removed.
 */
export function withLinesSwapped(doc: Node, oldLines: Line[], newLines: string[]): Node {
  let rank = 0;
  const swap: BlockChange = (block, start) => {
    const nodes: (readonly Node[])[] = [];
    let passed = 0;
    for (let old = oldLines[rank]; old && old.start < start + block.content.size; old = oldLines[++rank]) {
      const span: Span = [old.start - start, endOf(old) - start];
      const lines = newLines.slice(rank, rank === oldLines.length - 1 ? undefined : rank + 1);
      if (lines.length > 0)
        nodes.push(block.content.cut(passed, span[0]).content, inlineNodes(block, span, lines));
      passed = span[1];
    }
    if (passed === 0) return block;
    const content = [...nodes, block.content.cut(passed).content].flat();
    return content.length > 0 ? block.type.create(block.attrs, content) : null;
  };
  return withBlocksChanged(doc, swap) ?? doc;
}

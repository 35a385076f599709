// tiptap formats each line in a step of its own, and each step copies the note's list of blocks. On thousands of
// lines that takes seconds and gigabytes, so a wide selection gets the same result from one pass and one step.
import { getNodeType } from '@tiptap/core';
import { Fragment, type Attrs, type Node, type NodeType } from '@tiptap/pm/model';
import type { Transaction } from '@tiptap/pm/state';
import { AddMarkStep, RemoveMarkStep, Step, StepMap, StepResult, Transform } from '@tiptap/pm/transform';

/** Turns a format on, or off if it `isOn`. It changes nothing in a case that it leaves to tiptap. */
export type WideToggle = (tr: Transaction, isOn: boolean) => void;

/** Swaps the whole document. Only Undo uses it again, so it is never moved or stored. */
class SwapStep extends Step {
  constructor(
    private readonly doc: Node,
    private readonly moves = StepMap.empty,
  ) {
    super();
  }
  apply = (): StepResult => StepResult.ok(this.doc);
  override getMap = (): StepMap => this.moves;
  invert = (before: Node): Step => new SwapStep(before, this.moves.invert());
  map = (): null => null;
  toJSON = (): null => null;
}

export const wideMark =
  (name: string): WideToggle =>
  (tr, isOn) => {
    const { from, to } = tr.selection;
    const step = new (isOn ? RemoveMarkStep : AddMarkStep)(from, to, tr.doc.type.schema.mark(name));
    // Undoing that step itself would also take the mark off text that had it before.
    const { doc } = step.apply(tr.doc);
    if (doc && !doc.eq(tr.doc)) tr.step(new SwapStep(doc));
  };

export const wideBlock =
  (name: string, attrs?: Attrs): WideToggle =>
  (tr, isOn) => {
    const { doc, selection } = tr;
    const model = isOn ? doc.type.schema.node('paragraph') : doc.type.schema.node(name, attrs);
    const blocks: Node[] = [];
    doc.forEach((block, start) => {
      const [from, to] = [
        Math.max(0, selection.from - start),
        Math.min(block.nodeSize, selection.to - start),
      ];
      const alone = new Transform(doc.copy(Fragment.from(block)));
      if (from < to) alone.setBlockType(from, to, model.type, model.attrs);
      blocks.push(alone.doc.child(0));
    });
    const changed = doc.copy(Fragment.from(blocks));
    if (changed.nodeSize === doc.nodeSize && !changed.eq(doc)) tr.step(new SwapStep(changed));
  };

interface Line {
  block: Node;
  start: number;
  end: number;
}

/** The innermost blocks between two positions. */
function linesOf(doc: Node, from = 0, to = doc.content.size): Line[] {
  const lines: Line[] = [];
  doc.nodesBetween(from, to, (block, start) => {
    if (block.isTextblock || block.isLeaf) lines.push({ block, start, end: start + block.nodeSize });
    return !block.isTextblock;
  });
  return lines;
}

/** How positions move between two documents that have the same lines, nested differently. */
function movesBetween(before: Node, after: Node): StepMap {
  const gapsIn = (doc: Node): [start: number, size: number][] => {
    const lines = linesOf(doc);
    const gapStarts = [0, ...lines.map(({ end }) => end)];
    return gapStarts.map((start, index) => [start, (lines[index]?.start ?? doc.content.size) - start]);
  };
  const newGaps = gapsIn(after);
  return new StepMap(gapsIn(before).flatMap((gap, index) => [...gap, newGaps[index]?.[1] ?? 0]));
}

const isParagraph = (block?: Node): boolean => block?.type.name === 'paragraph';

/** A list with an item for each paragraph, which also holds any other blocks that follow it. */
function listOf(blocks: readonly Node[], list: NodeType): Node {
  const runs: Node[][] = [];
  for (const block of blocks) {
    if (isParagraph(block)) runs.push([]);
    runs[runs.length - 1]?.push(block);
  }
  return list.create(
    null,
    runs.flatMap((run) => list.contentMatch.defaultType?.create(null, run) ?? []),
  );
}

export const wideList =
  (name: string): WideToggle =>
  (tr) => {
    const { doc, selection } = tr;
    const { schema } = doc.type;
    const list = getNodeType(name, schema);
    const [start, end] = [selection.$from.before(1), selection.$to.after(1)];
    const swapIn = (content: Node[]): void => {
      const changed = new Transform(doc).replaceWith(start, end, content).doc;
      tr.step(new SwapStep(changed, movesBetween(doc, changed)));
    };
    const lines = linesOf(doc, start, end);
    const blocks = doc.content.cut(start, end).content;
    const [first, second] = blocks;

    // Left to tiptap: part of a list or quote, a list of another kind, and joining a list next door.
    if (linesOf(doc, selection.from, selection.to).length < lines.length) return;
    if (first?.type === list && !second) return swapIn(first.children.flatMap((item) => item.children));
    const neighbours = [doc.resolve(start).nodeBefore, doc.resolve(end).nodeAfter];
    if (!second || lines[0]?.block.isLeaf || neighbours.some((block) => block?.type === list)) return;

    // An item starts with a paragraph, so a selection that does not is first flattened.
    const flattened = ({ block }: Line): Node =>
      block.isLeaf ? block : schema.node('paragraph', null, block.content);
    swapIn([listOf(isParagraph(first) ? blocks : lines.map(flattened), list)]);
  };

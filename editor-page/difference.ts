import type { Node } from '@tiptap/pm/model';
import type { DocNode } from '../src/document/nodes';
import type { Splice } from '../src/document/splice';

/** How many items two lists share at their start, and then at their end. */
function sharedEnds<Item>(
  before: ArrayLike<Item>,
  after: ArrayLike<Item>,
  isSame: (first: Item, second: Item) => boolean,
): [head: number, tail: number] {
  const shorter = Math.min(before.length, after.length);
  const fromEnd = (list: ArrayLike<Item>, offset: number): Item => list[list.length - 1 - offset] as Item;
  let head = 0;
  let tail = 0;
  while (head < shorter && isSame(before[head] as Item, after[head] as Item)) head++;
  while (head + tail < shorter && isSame(fromEnd(before, tail), fromEnd(after, tail))) tail++;
  return [head, tail];
}

/** The one splice that turns `before` into `after`. Untouched nodes are the same objects, so it is quick to find. */
export function spliceBetween(before: Node, after: Node, path: number[] = []): Splice {
  if (before.text !== undefined && after.text !== undefined) {
    const [from, tail] = sharedEnds(before.text, after.text, Object.is);
    return {
      path,
      from,
      to: before.text.length - tail,
      insert: after.text.slice(from, after.text.length - tail),
    };
  }
  const [from, tail] = sharedEnds(before.children, after.children, (first, second) => first.eq(second));
  const to = before.childCount - tail;
  const added = after.children.slice(from, after.childCount - tail);
  if (to - from === 1 && added.length === 1 && before.child(from).sameMarkup(after.child(from))) {
    return spliceBetween(before.child(from), after.child(from), [...path, from]);
  }
  return { path, from, to, insert: added.map((node) => node.toJSON()) };
}

/** Whether a path means the same in both. ProseMirror joins text nodes that another program stored apart. */
export function hasSameShape(json: DocNode, node: Node): boolean {
  const children = json.content ?? [];
  return (
    children.length === node.childCount &&
    children.every((child, index) => hasSameShape(child, node.child(index)))
  );
}

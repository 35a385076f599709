import type { Editor } from '@tiptap/core';
import { closeHistory } from '@tiptap/pm/history';
import { Fragment, type Node } from '@tiptap/pm/model';
import { Selection, type Transaction } from '@tiptap/pm/state';
import type { EditObstacle, SourceCalls, SourceText } from '../../src/document/bridge/textTools';
import { LIMITS } from '../../src/model/limits';
import { clipped } from '../../src/model/text';
import type { Span } from '../../src/search/request';
import { reveal, textByPosition } from '../positions';
import { attempt } from './attempt';
import { endOf, linesIn, withBlocksChanged, withLinesSwapped, type Line } from './lines';

const textsOf = (lines: Line[]): string[] => lines.map(({ text }) => text);

function withinLimit(lines: Line[]): Line[] {
  const kept: Line[] = [];
  let room: number = LIMITS.textServiceCharacters;
  for (const line of lines) {
    const text = clipped(line.text, Math.max(0, room)).trimEnd();
    if (text === '') break;
    kept.push({ ...line, text });
    room -= line.text.length + 1;
  }
  return kept;
}

function sourceIn(doc: Node, selected?: Span): SourceText | null {
  const all = linesIn(textByPosition(doc), selected);
  const lines = withinLimit(all);
  const [first, last] = [lines[0], lines[lines.length - 1]];
  if (!first || !last) return null;
  const span: Span = [first.start, endOf(last)];
  return {
    text: textsOf(lines).join('\n'),
    span,
    body: withBlocksChanged(doc.cut(...span), (block) => (block.isTextblock ? block : null))?.toJSON(),
    isSelection: selected !== undefined,
    isTrimmed: all.some((line) => endOf(line) > span[1]),
  };
}

export function sourceCalls(editor: Editor): SourceCalls {
  const { view } = editor;

  /** Makes the change an undo step of its own, and shows where its text starts. */
  const commit = (change: Transaction, start: number): EditObstacle => {
    change.setSelection(Selection.near(change.doc.resolve(start)));
    const obstacle = attempt(editor, closeHistory(change));
    if (!obstacle) reveal(view, view.state.selection.from);
    return obstacle;
  };

  return {
    readSource: () => {
      const { doc, selection } = view.state;
      return (selection.empty ? null : sourceIn(doc, [selection.from, selection.to])) ?? sourceIn(doc);
    },
    replaceSource: ({ source, text }) => {
      const { doc, tr } = view.state;
      const oldLines = linesIn(textByPosition(doc), source.span);
      if (textsOf(oldLines).join('\n') !== source.text) return 'sourceChanged';
      const { content } = withLinesSwapped(doc, oldLines, textsOf(linesIn(text)));
      // One step for all the lines, since each step keeps a copy of the note's list of blocks.
      const [start, end] = source.span;
      const [from, to] = [doc.resolve(start).before(1), doc.resolve(end).after(1)];
      return commit(tr.replaceWith(from, to, content.cut(from, to + content.size - doc.content.size)), start);
    },
    insertBelow: ({ position, blocks }) => {
      const { doc, schema, tr } = view.state;
      const below = doc.resolve(Math.min(position, doc.content.size)).after(1);
      return commit(tr.insert(below, Fragment.fromJSON(schema, blocks)), below);
    },
  };
}

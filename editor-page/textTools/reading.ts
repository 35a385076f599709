import type { Editor } from '@tiptap/core';
import { Plugin, PluginKey } from '@tiptap/pm/state';
import { Mapping } from '@tiptap/pm/transform';
import { Decoration, DecorationSet } from '@tiptap/pm/view';
import type { ReadingCalls } from '../../src/document/bridge/textTools';
import { textByPosition } from '../positions';
import { keepInView } from './keepInView';

const spokenKey = new PluginKey<DecorationSet>('spoken');

/** The sentence that is being read is a decoration, so it is never saved. */
const spokenMark = new Plugin<DecorationSet>({
  key: spokenKey,
  state: {
    init: () => DecorationSet.empty,
    apply: (change, mark) => change.getMeta(spokenKey) ?? mark.map(change.mapping, change.doc),
  },
  props: { decorations: (state) => spokenKey.getState(state) },
});

export function readingCalls(editor: Editor): ReadingCalls {
  const { view } = editor;
  /** The edits made since the reading began. */
  let edits: Mapping | undefined;
  editor.registerPlugin(spokenMark);
  editor.on('update', ({ transaction, appendedTransactions }) =>
    [transaction, ...appendedTransactions].forEach(({ mapping }) => edits?.appendMapping(mapping)),
  );

  const draw = (marks: Decoration[]): void =>
    view.dispatch(view.state.tr.setMeta(spokenKey, DecorationSet.create(view.state.doc, marks)));

  return {
    beginReading: () => {
      edits = new Mapping();
      return textByPosition(view.state.doc);
    },
    markSpoken: (span) => {
      if (!span) edits = undefined;
      if (!span || !edits) return draw([]);
      // Redrawing the word that a keyboard is still composing would break it off.
      if (view.composing) return;
      const [from, to] = [edits.map(span[0]), edits.map(span[1], -1)];
      if (from >= to) return draw([]);
      draw([Decoration.inline(from, to, { nodeName: 'mark', class: 'spoken' })]);
      keepInView(view, from, to);
    },
  };
}

import { Extension, type Editor } from '@tiptap/core';
import { Plugin, PluginKey } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';
import { debounce } from 'es-toolkit/function';
import type { FindCalls } from '../src/document/bridge/find';
import { marksIn } from '../src/search/highlight';
import type { Span } from '../src/search/request';
import { tellHost } from './host';
import { scroller } from './look';
import { reveal, textByPosition } from './positions';

/** Drawing marks costs their number times the note's blocks, so only those around the view are drawn. */
const DRAWN_EACH_WAY = 400;
const REFRESH_AFTER_MS = 120;

interface Finding {
  query: string;
  marks: DecorationSet;
}

const NOT_FINDING: Finding = { query: '', marks: DecorationSet.empty };
const findingKey = new PluginKey<Finding>('finding');

/** Search marks are decorations, so they are never saved. */
export const FindMarks = Extension.create({
  name: 'findMarks',
  addProseMirrorPlugins: () => [
    new Plugin<Finding>({
      key: findingKey,
      state: {
        init: () => NOT_FINDING,
        apply: (change, { query, marks }) =>
          change.getMeta(findingKey) ?? { query, marks: marks.map(change.mapping, change.doc) },
      },
      props: { decorations: (state) => findingKey.getState(state)?.marks },
    }),
  ],
});

export function findCalls(editor: Editor): FindCalls {
  const { view } = editor;
  let matches: Span[] = [];
  let current = 0;

  const activeQuery = (): string => findingKey.getState(view.state)?.query ?? '';

  const draw = (query: string, middle: number): void => {
    const first = Math.max(0, middle - DRAWN_EACH_WAY);
    const drawn = matches
      .slice(first, middle + DRAWN_EACH_WAY)
      .map(([from, to], offset) =>
        Decoration.inline(from, to, { nodeName: 'mark', class: first + offset === current ? 'current' : '' }),
      );
    view.dispatch(
      view.state.tr.setMeta(findingKey, { query, marks: DecorationSet.create(view.state.doc, drawn) }),
    );
    tellHost('matches', { position: current + 1, total: matches.length });
  };

  const goTo = (query: string, index: number): void => {
    current = index;
    draw(query, current);
    const [start] = matches[current] ?? [];
    if (start !== undefined) reveal(view, start);
  };

  let scanned = view.state.doc;
  const scan = (query: string): void => {
    scanned = view.state.doc;
    matches = query === '' ? [] : marksIn(textByPosition(scanned), query);
    current = Math.max(0, Math.min(current, matches.length - 1));
  };

  const refresh = debounce(() => {
    const query = activeQuery();
    if (query === '') return;
    // Redrawing the word that a keyboard is still composing would break it off.
    if (view.composing) return refresh();
    if (scanned !== view.state.doc) scan(query);
    const inView =
      view.posAtCoords({ left: scroller.clientWidth / 2, top: scroller.clientHeight / 2 })?.pos ?? 0;
    draw(query, matches.filter(([start]) => start < inView).length);
  }, REFRESH_AFTER_MS);

  editor.on('update', () => activeQuery() !== '' && refresh());
  scroller.addEventListener('scroll', () => matches.length > DRAWN_EACH_WAY && refresh());

  return {
    find: (query) => {
      scan(query);
      goTo(query, 0);
    },
    stepMatch: (step) => {
      if (scanned !== view.state.doc) scan(activeQuery());
      if (matches.length > 0) goTo(activeQuery(), (current + step + matches.length) % matches.length);
    },
  };
}

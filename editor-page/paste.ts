import { Extension } from '@tiptap/core';
import { Fragment, Slice } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { paragraphsOf } from '../src/document/nodes';
import { withWordsKeptApart } from './pastedHtml';

/** Keeps a paste's lines, blank ones too, and never fuses its words. */
export const FaithfulPaste = Extension.create({
  name: 'faithfulPaste',
  addProseMirrorPlugins: () => [
    new Plugin({
      props: {
        transformPastedHTML: withWordsKeptApart,
        clipboardTextParser: (text, _context, _isPlain, { state }) =>
          Slice.maxOpen(Fragment.fromJSON(state.schema, paragraphsOf(text))),
        handleDOMEvents: {
          // A keyboard's clipboard strip types its text instead of pasting it.
          beforeinput: (view, event) => {
            if (event.inputType !== 'insertText' || !event.cancelable || !/.\n|\n./s.test(event.data ?? ''))
              return false;
            event.preventDefault();
            return view.pasteText(event.data ?? '');
          },
        },
      },
    }),
  ],
});

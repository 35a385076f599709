import { Extension } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { plainTextOf } from '../src/document/plainText';
import { LIMITS } from '../src/model/limits';
import { tellHost } from './host';

const lengthOf = (doc: Node): number => plainTextOf(doc.toJSON()).length;

function growsPastLimit(before: Node, after: Node): boolean {
  // A document's size is known at once, and is never less than the length of its text.
  if (after.content.size <= LIMITS.noteCharacters) return false;
  const length = lengthOf(after);
  return length > LIMITS.noteCharacters && length > lengthOf(before);
}

/** Refuses, whole, an edit that would make the note too long. */
export const LengthLimit = Extension.create({
  name: 'lengthLimit',
  addProseMirrorPlugins: () => [
    new Plugin({
      filterTransaction: ({ docChanged, before, doc }) => {
        const isRefused = docChanged && growsPastLimit(before, doc);
        if (isRefused) tellHost('tooLong', null);
        return !isRefused;
      },
      props: {
        handleDOMEvents: {
          // Text far past the limit would take seconds to parse.
          paste: (_view, event) => {
            if ((event.clipboardData?.getData('text/plain').length ?? 0) <= 2 * LIMITS.noteCharacters)
              return false;
            event.preventDefault();
            tellHost('tooLong', null);
            return true;
          },
        },
      },
    }),
  ],
});

import type { Editor } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin, PluginKey, TextSelection, type Transaction } from '@tiptap/pm/state';
import type { DictationCalls } from '../../src/document/bridge/textTools';
import { attempt } from './attempt';
import { keepInView } from './keepInView';

/** The phrase that was written last, which the recognizer may still correct. */
interface Phrase {
  number: number;
  from: number;
  to: number;
  written: string;
  /** Given to each correction too, which makes the phrase one undo step. */
  time: number;
  /** How many words the recognizer has given for it, and how many of those came before `from`. */
  heardWords: number;
  earlierWords: number;
  /** No correction overwrites a phrase that the user has edited. Its later words go in at the cursor. */
  isEdited?: boolean;
}

const phraseKey = new PluginKey<Phrase | null>('phrase');

const lastPhrase = new Plugin<Phrase | null>({
  key: phraseKey,
  state: {
    init: () => null,
    apply: (change, phrase) => change.getMeta(phraseKey) ?? (phrase && followed(phrase, change)),
  },
});

function followed(phrase: Phrase, { mapping, doc }: Transaction): Phrase {
  if (phrase.isEdited) return phrase;
  const [from, to] = [mapping.map(phrase.from), mapping.map(phrase.to, -1)];
  const isIntact = to - from === phrase.written.length && doc.textBetween(from, to) === phrase.written;
  return isIntact ? { ...phrase, from, to } : { ...phrase, isEdited: true };
}

/** An empty phrase after the selection, in a new paragraph if the cursor is beside a media block. */
function begun(number: number, earlierWords: number, change: Transaction): Phrase {
  const { $to } = change.selection;
  const isInText = $to.parent.isTextblock;
  if (!isInText) change.insert($to.pos, change.doc.type.schema.node('paragraph'));
  const from = isInText ? $to.pos : $to.pos + 1;
  change.setSelection(TextSelection.create(change.doc, from));
  return { number, from, to: from, written: '', time: change.time, heardWords: earlierWords, earlierWords };
}

/** Two characters that want a space between them. Chinese and Japanese never do. */
const WORD_GAP = /^[^\s([“‘¿¡\u3000-\u9fff\uff00-\uffef][^\s.,;:!?)\]”’\u3000-\u9fff\uff00-\uffef]$/;

/** In those two, each character counts as one. */
const WORD = /[\u3000-\u9fff]|[^\s\u3000-\u9fff]+/g;

function spacedOut(text: string, doc: Node, { from, to }: Phrase): string {
  const gap = (pair: string): string => (WORD_GAP.test(pair) ? ' ' : '');
  const [before, after] = [doc.textBetween(from - 1, from), doc.textBetween(to, to + 1)];
  return gap(before + text.slice(0, 1)) + text + gap(text.slice(-1) + after);
}

/** Words go into the note as they are heard, so leaving in mid-sentence loses none of them. */
export function dictationCalls(editor: Editor): DictationCalls {
  editor.registerPlugin(lastPhrase);
  return {
    writePhrase: ({ number, text }) => {
      const { state } = editor.view;
      const change = state.tr;
      const last = phraseKey.getState(state);
      const current = last?.number === number ? last : undefined;
      const phrase = current && !current.isEdited ? current : begun(number, current?.heardWords ?? 0, change);
      const words = [...text.matchAll(WORD)];
      const firstWord = words[phrase.earlierWords];
      if (!firstWord) return null;
      const written = spacedOut(text.slice(firstWord.index), change.doc, phrase);
      change
        .insertText(written, phrase.from, phrase.to)
        .setTime(phrase.time)
        .setMeta(phraseKey, {
          ...phrase,
          to: phrase.from + written.length,
          written,
          heardWords: words.length,
        });
      const obstacle = attempt(editor, change.scrollIntoView());
      // ProseMirror scrolls only while it has the focus.
      keepInView(editor.view, editor.view.state.selection.to);
      return obstacle;
    },
  };
}

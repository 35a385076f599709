import type { Editor } from '@tiptap/core';
import type { TextToolCalls } from '../../src/document/bridge/textTools';
import { dictationCalls } from './dictation';
import { readingCalls } from './reading';
import { sourceCalls } from './source';

export function textToolCalls(editor: Editor): TextToolCalls {
  return { ...sourceCalls(editor), ...readingCalls(editor), ...dictationCalls(editor) };
}

import type { Editor } from '@tiptap/core';
import type { TextToolCalls } from '../../src/document/bridge/textTools';

export function textToolCalls(_editor: Editor): TextToolCalls {
  return {};
}

import type { Editor } from '@tiptap/core';
import type { MediaCalls } from '../../src/document/bridge/media';

export function mediaCalls(_editor: Editor): MediaCalls {
  return {};
}

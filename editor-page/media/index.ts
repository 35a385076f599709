import type { Editor } from '@tiptap/core';
import { undoDepth } from '@tiptap/pm/history';
import type { MediaCalls } from '../../src/document/bridge/media';
import { revealCursor } from '../insert';
import { scroller } from '../look';
import { mediaBlocks } from './block';
import { showPreview } from './previews';
import { reportVideoPlace } from './video';

const matchTop = (): number => document.querySelector('mark.current')?.getBoundingClientRect().top ?? 0;

export function mediaCalls(editor: Editor): MediaCalls {
  scroller.addEventListener('scroll', reportVideoPlace);
  window.addEventListener('resize', reportVideoPlace);
  editor.on('update', reportVideoPlace);

  return {
    describeMedia: ({ ids, facts, labels }) => {
      const wanted = new Set(ids);
      const factsById = new Map(facts.map((known) => [known.id, known]));
      const blocks = [...mediaBlocks].filter(({ id }) => wanted.has(id));
      const wereJustAdded = undoDepth(editor.state) > 0 && blocks.some(({ face }) => !face);
      const matchWasAt = matchTop();
      blocks.forEach((block) => block.describe(factsById.get(block.id), labels));
      // The blocks have grown, which may have pushed the cursor or a search match out of view.
      if (wereJustAdded) revealCursor(editor);
      else if (matchWasAt !== 0) scroller.scrollBy(0, matchTop() - matchWasAt);
      reportVideoPlace();
    },
    showPreview,
    showPlayback: (playback) =>
      mediaBlocks.forEach(({ id, face }) => id === playback.id && face?.showPlayback?.(playback)),
  };
}

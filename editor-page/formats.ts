import type { ChainedCommands, Editor } from '@tiptap/core';
import { redoDepth, undoDepth } from '@tiptap/pm/history';
import { debounce } from 'es-toolkit/function';
import { FORMATS, type Format, type ToolbarState, type WritingCalls } from '../src/document/bridge/writing';
import { tellHost } from './host';

type Step = (chain: ChainedCommands) => ChainedCommands;

const TOGGLES: Record<Format, Step> = {
  bold: (chain) => chain.toggleBold(),
  italic: (chain) => chain.toggleItalic(),
  heading1: (chain) => chain.toggleHeading({ level: 1 }),
  heading2: (chain) => chain.toggleHeading({ level: 2 }),
  heading3: (chain) => chain.toggleHeading({ level: 3 }),
  bulletList: (chain) => chain.toggleBulletList(),
  orderedList: (chain) => chain.toggleOrderedList(),
  taskList: (chain) => chain.toggleTaskList(),
  codeBlock: (chain) => chain.toggleCodeBlock(),
  blockquote: (chain) => chain.toggleBlockquote(),
};

let lastReport = '';

function sendToolbarIfChanged(editor: Editor): void {
  const isActive = (format: Format): boolean =>
    format.startsWith('heading')
      ? editor.isActive('heading', { level: Number(format.slice(-1)) })
      : editor.isActive(format);
  const toolbar: ToolbarState = {
    active: FORMATS.filter(isActive),
    canUndo: undoDepth(editor.state) > 0,
    canRedo: redoDepth(editor.state) > 0,
  };
  const report = JSON.stringify(toolbar);
  if (report !== lastReport) tellHost('toolbar', toolbar);
  lastReport = report;
}

/** Tells the app what its toolbar should show, once the key or tap that changed it has been handled. */
export const reportToolbar = debounce(sendToolbarIfChanged, 0);

export function formatCalls(editor: Editor): Pick<WritingCalls, 'toggle' | 'undo' | 'redo'> {
  const run = (step: Step): void => {
    editor.view.focus();
    step(editor.chain()).scrollIntoView().run();
  };
  editor.on('transaction', () => reportToolbar(editor));
  return {
    toggle: (format) => run(TOGGLES[format]),
    undo: () => run((chain) => chain.undo()),
    redo: () => run((chain) => chain.redo()),
  };
}

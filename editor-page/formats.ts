import type { ChainedCommands, Editor } from '@tiptap/core';
import { redoDepth, undoDepth } from '@tiptap/pm/history';
import { debounce } from 'es-toolkit/function';
import { FORMATS, type Format, type ToolbarState, type WritingCalls } from '../src/document/bridge/writing';
import { tellHost } from './host';
import { wideBlock, wideList, wideMark, type WideToggle } from './wideFormats';

type Step = (chain: ChainedCommands) => ChainedCommands;

/** A selection of more characters than this may hold more lines than tiptap formats quickly. */
const WIDE_SELECTION = 3000;

const heading = (level: 1 | 2 | 3): [Step, WideToggle] => [
  (chain) => chain.toggleHeading({ level }),
  wideBlock('heading', { level }),
];

const TOGGLES: Record<Format, [usual: Step, wide?: WideToggle]> = {
  bold: [(chain) => chain.toggleBold(), wideMark('bold')],
  italic: [(chain) => chain.toggleItalic(), wideMark('italic')],
  heading1: heading(1),
  heading2: heading(2),
  heading3: heading(3),
  bulletList: [(chain) => chain.toggleBulletList(), wideList('bulletList')],
  orderedList: [(chain) => chain.toggleOrderedList(), wideList('orderedList')],
  taskList: [(chain) => chain.toggleTaskList(), wideList('taskList')],
  codeBlock: [(chain) => chain.toggleCodeBlock(), wideBlock('codeBlock')],
  blockquote: [(chain) => chain.toggleBlockquote()],
};

function isActive(editor: Editor, format: Format): boolean {
  return format.startsWith('heading')
    ? editor.isActive('heading', { level: Number(format.slice(-1)) })
    : editor.isActive(format);
}

function toggle(chain: ChainedCommands, format: Format): ChainedCommands {
  const [usual, wide] = TOGGLES[format];
  return chain.command(({ editor, tr, chain: further }) => {
    if (tr.selection.to - tr.selection.from > WIDE_SELECTION) wide?.(tr, isActive(editor, format));
    return tr.docChanged || usual(further()).run();
  });
}

let lastReport = '';

function sendToolbarIfChanged(editor: Editor): void {
  const toolbar: ToolbarState = {
    active: FORMATS.filter((format) => isActive(editor, format)),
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
    // Formatting types no address, and the search for one compares every changed line with every other.
    step(editor.chain()).setMeta('preventAutolink', true).scrollIntoView().run();
  };
  editor.on('transaction', () => reportToolbar(editor));
  return {
    toggle: (format) => run((chain) => toggle(chain, format)),
    undo: () => run((chain) => chain.undo()),
    redo: () => run((chain) => chain.redo()),
  };
}

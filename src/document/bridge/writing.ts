import type { DocNode } from '../nodes';
import type { Splice } from '../splice';

export const FORMATS = [
  'bold',
  'italic',
  'bulletList',
  'orderedList',
  'taskList',
  'heading1',
  'heading2',
  'heading3',
  'codeBlock',
  'blockquote',
] as const;
export type Format = (typeof FORMATS)[number];

export interface ToolbarState {
  active: Format[];
  canUndo: boolean;
  canRedo: boolean;
}

export interface PageLook {
  /** Values of the stylesheet's custom properties, by name. */
  properties: Record<string, string>;
  bodyLabel: string;
  checkboxLabel: string;
}

interface NoteLoad {
  /** Tags the page's edits, so that none reaches another note. */
  load: number;
  body: DocNode;
  isEditable: boolean;
  takesFocus: boolean;
  /** Where the cursor was when the page last reported it. Without one it goes to the end. */
  cursor?: number;
}

export interface WritingCalls {
  restyle(look: PageLook): void;
  /** False, with nothing shown, when the body holds something that the editor does not know. */
  load(note: NoteLoad): boolean;
  unload(): void;
  /** Reports any edit still on its way, and returns how many this load has had. */
  settle(options: { dropsFocus: boolean }): number;
  /** Asks for a `wholeBody` event. */
  resend(): void;
  focus(): void;
  toggle(format: Format): void;
  undo(): void;
  redo(): void;
  /** Adds blocks at the cursor, after anything that is selected. False when the note would grow too long. */
  insert(blocks: DocNode[]): boolean;
}

export interface WritingEvents {
  /** `edits` counts from the load, this one included. */
  edit: { load: number; edits: number; splice: Splice; cursor: number };
  wholeBody: { load: number; edits: number; body: DocNode };
  cursor: { load: number; cursor: number };
  toolbar: ToolbarState;
  tooLong: null;
}

import { attempt } from 'es-toolkit/util';
import type { Size } from './media';
import { Refusal } from './refusal';

export const TOOLS = ['pen', 'marker', 'eraser'] as const;
export type Tool = (typeof TOOLS)[number];

/** In pixels of the saved picture, for a pen. */
export const STROKE_WIDTHS = { thin: 5, medium: 10, thick: 20 } as const;

export const SHEETS = {
  drawing: { width: 1080, height: 1620 },
  signature: { width: 1080, height: 540 },
} satisfies Record<string, Size>;

export interface Brush {
  tool: Tool;
  colour: string;
  width: number;
}

export interface Stroke extends Brush {
  /** In pixels of the saved picture. A single point is a dot. */
  points: [x: number, y: number][];
}

/** What `strokesJson` holds. */
export interface Sketch extends Size {
  strokes: Stroke[];
}

const LARGEST_SIDE = 4096;

const isSide = (side: number): boolean => Number.isInteger(side) && side > 0 && side <= LARGEST_SIDE;

const isStroke = ({ tool, colour, width, points }: Stroke): boolean =>
  TOOLS.includes(tool) &&
  /^#[\da-f]{6}$/i.test(colour) &&
  Number.isFinite(width) &&
  points.every(([x, y]) => Number.isFinite(x) && Number.isFinite(y));

/** Refuses strokes that are absent, or that another program wrote in a form of its own. */
export function parseSketch(strokesJson: string | null): Sketch {
  const [, sketch] = attempt(() => {
    const parsed: Sketch = JSON.parse(strokesJson ?? '');
    return isSide(parsed.width) && isSide(parsed.height) && parsed.strokes.every(isStroke) && parsed;
  });
  if (!sketch) throw new Refusal('strokesUnreadable');
  return sketch;
}

export const hasInk = (strokes: Stroke[]): boolean => strokes.some(({ tool }) => tool !== 'eraser');

/** What was done on the board, in order. Those from `done` on have been undone. */
interface SketchHistory {
  steps: (Stroke | 'clear')[];
  done: number;
}

export const NO_HISTORY: SketchHistory = { steps: [], done: 0 };

export function historyAfter(
  { steps, done }: SketchHistory,
  act: Stroke | 'clear' | 'undo' | 'redo',
): SketchHistory {
  if (act === 'undo') return { steps, done: Math.max(0, done - 1) };
  if (act === 'redo') return { steps, done: Math.min(steps.length, done + 1) };
  return { steps: [...steps.slice(0, done), act], done: done + 1 };
}

/** The strokes on a board that opened with `saved`. */
export function strokesAfter(saved: Stroke[], { steps, done }: SketchHistory): Stroke[] {
  const all = [...saved, ...steps.slice(0, done)];
  return all.slice(all.lastIndexOf('clear') + 1) as Stroke[];
}

import type { Span } from '../../search/request';
import type { DocNode } from '../nodes';

/** The text that Translate or Summarize works on. */
export interface SourceText {
  /** Its lines, without blank ones, up to the service's limit. */
  text: string;
  /** Where that text lies in the page's document. */
  span: Span;
  /** The same text as a body of its own, with its formatting and links and without media. */
  body: DocNode;
  isSelection: boolean;
  isTrimmed: boolean;
}

/** Why an edit was not made, as the reason of a `Refusal`. Null when it was made. */
export type EditObstacle = 'noteReadOnly' | 'noteTooLong' | 'sourceChanged' | null;

export interface SourceCalls {
  /** The selection if it holds text, else the whole note. Null when that holds none either. */
  readSource(): SourceText | null;
  /** Swaps the source's lines for those of `text`, in one undo step. */
  replaceSource(change: { source: SourceText; text: string }): EditObstacle;
  /** Adds blocks under the top-level block that holds a position, or for position 0 at the top. */
  insertBelow(change: { position: number; blocks: DocNode[] }): EditObstacle;
}

export interface ReadingCalls {
  /** The note's text. Spans of it stay good for `markSpoken` through later edits. */
  beginReading(): string;
  markSpoken(span: Span | null): void;
}

export interface DictationCalls {
  /** Writes a phrase at the cursor. A phrase with the number of the last one corrects it. */
  writePhrase(phrase: { number: number; text: string }): EditObstacle;
}

export type TextToolCalls = SourceCalls & ReadingCalls & DictationCalls;

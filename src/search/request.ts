import type { AttachmentKind, Day } from '../model/entities';

/** `[start, end)` in UTF-16 offsets. */
export type Span = [start: number, end: number];

/** An absent field does not filter. */
export interface SearchFilters {
  /** `null` is Unfiled. */
  folderId?: string | null;
  categoryId?: string;
  /** `false` does not filter either. */
  hasMedia?: boolean;
  /** On the note's day, inclusive. */
  from?: Day;
  to?: Day;
}

export interface SearchRequest extends SearchFilters {
  text: string;
}

export interface SearchHit {
  id: string;
  /** The shown title, without its start when that would push the best mark off a card's one line. */
  title: string;
  titleMarks: Span[];
  /** The shown title, uncut, for screen readers and the shell. */
  fullTitle: string;
  fullTitleMarks: Span[];
  snippet: string;
  snippetMarks: Span[];
  folderId: string | null;
  day: Day;
  mediaKinds: AttachmentKind[];
}

export const HITS_PER_PAGE = 30;

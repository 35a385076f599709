import type { AttachmentKind, Day } from '../model/entities';

/** `[start, end)` in UTF-16 offsets. */
export type Span = [start: number, end: number];

/** An absent field does not filter. */
export interface SearchFilters {
  /** `null` is Unfiled. */
  folderId?: string | null;
  categoryId?: string;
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
  title: string;
  titleMarks: Span[];
  snippet: string;
  snippetMarks: Span[];
  folderId: string | null;
  day: Day;
  mediaKinds: AttachmentKind[];
}

export const HITS_PER_PAGE = 30;

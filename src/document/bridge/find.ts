export interface MatchPosition {
  /** Counts from 1. */
  position: number;
  total: number;
}

export interface FindCalls {
  /** Marks the query's matches and scrolls to the first. An empty query removes the marks. */
  find(query: string): void;
  stepMatch(step: 1 | -1): void;
}

export interface FindEvents {
  matches: MatchPosition;
}

import type { FindCalls, FindEvents } from './find';
import type { MediaCalls, MediaEvents } from './media';
import type { TextToolCalls } from './textTools';
import type { WritingCalls, WritingEvents } from './writing';

/** What the app can ask of the editor page. Each call takes one argument at most, and all values are JSON. */
export type PageCalls = WritingCalls & FindCalls & MediaCalls & TextToolCalls;

/** What the page tells the app, by the name of the event. */
export type PageEvents = WritingEvents &
  FindEvents &
  MediaEvents & {
    /** The page has booted, perhaps not for the first time, and holds no note. */
    ready: null;
    answer: { serial: number; result?: unknown; failure?: string };
  };

export interface PageCall {
  /** Rises with each call. */
  serial: number;
  name: keyof PageCalls;
  argument: unknown;
}

export interface PageEvent<Type extends keyof PageEvents = keyof PageEvents> {
  type: Type;
  payload: PageEvents[Type];
}

export type MediaCalls = Record<never, never>;
export type MediaEvents = Record<never, never>;

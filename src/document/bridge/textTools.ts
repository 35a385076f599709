export type TextToolCalls = Record<never, never>;

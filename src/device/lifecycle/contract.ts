/**
 * Calls `save` whenever the app may be about to stop. Where a write cannot finish by then, what `unsaved` returns is
 * left behind for the next start. Returns a function that stops watching.
 */
export type WatchAppExit = (save: () => void, unsaved: () => string | undefined) => () => void;

/** Hands over what the last run left behind, if anything. It is forgotten once `store` has resolved. */
export type TakeLeftBehind = (store: (unsaved: string) => Promise<void>) => Promise<void>;

/** Has a browser ask before it closes or reloads the tab. Returns a function that stops that. */
export type AskBeforeExit = (hasUnsaved: () => boolean) => () => void;

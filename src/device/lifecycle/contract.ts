/** Calls `save` whenever the app may be about to stop. Returns a function that stops watching. */
export type WatchAppExit = (save: () => void, hasUnsaved: () => boolean) => () => void;

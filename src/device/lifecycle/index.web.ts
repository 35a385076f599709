import type { WatchAppExit } from './contract';

export const watchAppExit: WatchAppExit = (save, hasUnsaved) => {
  const watching = new AbortController();
  const { signal } = watching;
  document.addEventListener('visibilitychange', () => document.visibilityState === 'hidden' && save(), {
    signal,
  });
  // A closing tab does not wait for a write. The browser's "Leave site?" question gives it the time.
  const askIfUnsaved = (event: Event): void => {
    if (hasUnsaved()) event.preventDefault();
    save();
  };
  window.addEventListener('beforeunload', askIfUnsaved, { signal });
  return () => watching.abort();
};

import type { AskBeforeExit, TakeLeftBehind, WatchAppExit } from './contract';

const LEFT_BEHIND = 'unsavedNote';

export const watchAppExit: WatchAppExit = (save, unsaved) => {
  const watching = new AbortController();
  const { signal } = watching;
  document.addEventListener('visibilitychange', () => document.visibilityState === 'hidden' && save(), {
    signal,
  });
  // A closing tab does not wait for the database. If this storage is full too, the browser asks before leaving.
  const leaveBehind = (event: Event): void => {
    try {
      const text = unsaved();
      if (text) localStorage.setItem(LEFT_BEHIND, text);
    } catch {
      event.preventDefault();
    }
  };
  window.addEventListener('beforeunload', leaveBehind, { signal });
  window.addEventListener('pagehide', leaveBehind, { signal });
  return () => watching.abort();
};

export const takeLeftBehind: TakeLeftBehind = async (store) => {
  const text = localStorage.getItem(LEFT_BEHIND);
  if (text === null) return;
  await store(text);
  localStorage.removeItem(LEFT_BEHIND);
};

export const askBeforeExit: AskBeforeExit = (hasUnsaved) => {
  const ask = (event: Event): void => {
    if (hasUnsaved()) event.preventDefault();
  };
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};

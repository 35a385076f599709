import { notifyManager, QueryClient } from '@tanstack/react-query';

// By default a result waits for a timer, which on a phone means the next frame.
notifyManager.setScheduler(queueMicrotask);

/** A cache of database reads. Only our own writes change the data, and they need no network. */
export function createReadCache(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

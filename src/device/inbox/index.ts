import { ShareIntentModule, useShareIntent } from 'expo-share-intent';
import { useEffect, useRef, useState } from 'react';
import type { UseInbox } from './contract';
import { removeCopiesOf, sharedFilesOf, type NativeShare } from './sharedFiles';

/** By default a share is forgotten as soon as the app turns inactive. */
const OPTIONS = { resetOnBackground: false };

/** iOS repeats a share until it is reset, and a repeat may be on its way even then. */
const LAST_REPEAT_MS = 1000;

export const useInbox: UseInbox = (receive) => {
  const { shareIntent, error, resetShareIntent } = useShareIntent(OPTIONS);
  const latest = useRef({ receive, resetShareIntent });
  const unparsed = useRef<NativeShare>({});
  const [recent] = useState(() => new Set<string>());
  useEffect(() => {
    latest.current = { receive, resetShareIntent };
  });

  useEffect(() => {
    const listening = ShareIntentModule?.addListener('onChange', ({ value }) => (unparsed.current = value));
    return () => listening?.remove();
  }, []);

  useEffect(() => {
    const { type, meta, text } = shareIntent;
    if (type === null) return;
    const native = unparsed.current;
    const share = { title: meta?.title ?? '', text: text ?? '', files: sharedFilesOf(native) };
    const key = JSON.stringify(share);
    if (recent.has(key)) return;
    recent.add(key);
    void latest.current.receive(share).finally(() => {
      latest.current.resetShareIntent();
      removeCopiesOf(native);
      setTimeout(() => recent.delete(key), LAST_REPEAT_MS);
    });
  }, [shareIntent, recent]);

  useEffect(() => {
    if (error) void latest.current.receive(null).finally(() => latest.current.resetShareIntent());
  }, [error]);
};

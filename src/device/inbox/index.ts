import { ShareIntentModule, useShareIntent } from 'expo-share-intent';
import { useEffect, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';
import type { UseInbox } from './contract';
import { removeCopiesOf, sharedFilesOf, type NativeShare } from './sharedFiles';

/** By default a share is forgotten as soon as the app turns inactive. */
const OPTIONS = { resetOnBackground: false };

/**
 * iOS repeats a share until it is reset, and a repeat may be on its way even then. To share the same thing on purpose,
 * the user has to leave the app first.
 */
function whenRepeatsAreOver(forget: () => void): void {
  if (Platform.OS !== 'ios' || AppState.currentState === 'background') return forget();
  const watching = AppState.addEventListener('change', (state) => {
    if (state === 'active') return;
    watching.remove();
    forget();
  });
}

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
      whenRepeatsAreOver(() => recent.delete(key));
    });
  }, [shareIntent, recent]);

  useEffect(() => {
    if (error) void latest.current.receive(null).finally(() => latest.current.resetShareIntent());
  }, [error]);
};

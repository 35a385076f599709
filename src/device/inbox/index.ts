import { useLinkingURL } from 'expo-linking';
import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { useEffect, useRef, type RefObject } from 'react';
import { Platform } from 'react-native';
import type { Receive, UseInbox } from './contract';
import type { NativeShare } from './nativeShare';

/** Null is a share that could not be read. */
const waiting: (NativeShare | null)[] = [];
/** Android mounts a second app for a moment when a sender opens it inside its own task. The older one stays. */
const receivers = new Set<RefObject<Receive>>();
let isDelivering = false;
let lastLink = '';

async function deliver(native: NativeShare | null, receive: Receive): Promise<void> {
  if (!native) return receive(null);
  const { removeCopiesOf, shareOf } = await import('./nativeShare');
  await receive(shareOf(native));
  removeCopiesOf(native);
}

function deliverNext(): void {
  const [receiver] = receivers;
  if (isDelivering || !receiver) return;
  const native = waiting.shift();
  if (native === undefined) return;
  isDelivering = true;
  void deliver(native, receiver.current).finally(() => {
    isDelivering = false;
    deliverNext();
  });
}

// The library's hook would miss a share that comes while the notebook opens, and the first of two in a row.
ShareIntentModule?.addListener('onChange', ({ value }) => {
  waiting.push(typeof value === 'string' ? JSON.parse(value) : value);
  // iOS keeps one share until it is cleared. To clear it after saving could wipe the next.
  if (Platform.OS === 'ios') void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
  deliverNext();
});

ShareIntentModule?.addListener('onError', ({ value }) => {
  // Android could not copy a file. The share still follows, with the sender's own URI.
  if (value.includes('absoluteFilePath')) return;
  waiting.push(null);
  deliverNext();
});

/** iOS opens the app with a new link for each share. Android holds the share that started an activity. */
function askForShare(link: string): void {
  const isNewShare = link !== lastLink && link.includes('://dataUrl=');
  lastLink = link;
  if (isNewShare || Platform.OS === 'android') ShareIntentModule?.getShareIntent(link);
}

export const useInbox: UseInbox = (receive) => {
  const receiver = useRef(receive);
  useEffect(() => {
    receiver.current = receive;
  });
  useEffect(() => {
    receivers.add(receiver);
    deliverNext();
    return () => void receivers.delete(receiver);
  }, []);

  const link = useLinkingURL();
  useEffect(() => askForShare(link ?? ''), [link]);
};

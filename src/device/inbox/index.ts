import { useLinkingURL } from 'expo-linking';
import { getScheme, getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { useEffect, useRef, type RefObject } from 'react';
import { AppState, Platform } from 'react-native';
import { oneAtATime } from '../../model/oneAtATime';
import type { Receive, UseInbox } from './contract';
import type { Payload } from './nativeShare';

/** Null is a share that could not be read. */
const waiting: (Payload | null)[] = [];
/** Android mounts a second app for a moment when a sender opens it inside its own task. The older one stays. */
const receivers = new Set<RefObject<Receive>>();
let isDelivering = false;
/** iOS would answer two questions at once with the same share. */
const inTurn = oneAtATime();

async function deliver(payload: Payload | null, receive: Receive): Promise<void> {
  if (!payload) return receive(null);
  const { removeAndroidCopies, removeIosCopies, shareOf } = await import('./nativeShare');
  const native = typeof payload === 'string' ? JSON.parse(payload) : payload;
  await receive(shareOf(native));
  if (Platform.OS === 'ios') removeIosCopies(native);
  else if (!waiting.some(Boolean)) removeAndroidCopies();
}

function deliverNext(): void {
  const [receiver] = receivers;
  if (isDelivering || !receiver) return;
  const payload = waiting.shift();
  if (payload === undefined) return;
  isDelivering = true;
  void deliver(payload, receiver.current)
    .catch(() => receiver.current(null))
    .finally(() => {
      isDelivering = false;
      deliverNext();
    });
}

function enqueue(payload: Payload | null): void {
  waiting.push(payload);
  deliverNext();
}

const clearHeldShare = (): void => void ShareIntentModule?.clearShareIntent(getShareExtensionKey());

// The library's hook would miss a share that comes while the notebook opens, and the first of two in a row.
ShareIntentModule?.addListener('onChange', ({ value }) => {
  enqueue(value);
  // iOS keeps one share until it is cleared. To clear it after saving could wipe the next.
  if (Platform.OS === 'ios') clearHeldShare();
});

ShareIntentModule?.addListener('onError', ({ value }) => {
  // When Android cannot copy a file, the share still follows, with the sender's own URI.
  if (!value.includes('absoluteFilePath')) enqueue(null);
});

/** The link that opened the app is not passed on: a share may have outlived it, and any web page can make one. */
function askForHeldShare(): void {
  const link = `${getScheme()}://dataUrl=${getShareExtensionKey()}#text`;
  inTurn(async () => ShareIntentModule?.getShareIntent(link)).catch(() => {
    clearHeldShare();
    enqueue(null);
  });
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

  // After each share, iOS opens the app with a new link, and Android resumes it.
  const link = useLinkingURL();
  useEffect(() => askForHeldShare(), [link]);
  useEffect(() => {
    const resumes = AppState.addEventListener('change', (state) => {
      if (state === 'active' && Platform.OS === 'android') askForHeldShare();
    });
    return () => resumes.remove();
  }, []);
};

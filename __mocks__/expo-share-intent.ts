import { EventEmitter } from 'node:events';

const events = new EventEmitter();

/** iOS's share extension: it keeps one share, and repeats it whenever it is asked, until that is cleared. */
export const shareExtension = {
  kept: null as object | null,
  /** Sends the native form of a share. Before the app has started, that is a cold start. */
  send(share: object) {
    shareExtension.kept = share;
    shareExtension.repeat();
  },
  repeat() {
    const { kept } = shareExtension;
    if (kept) setImmediate(() => events.emit('onChange', { value: JSON.stringify(kept) }));
  },
  fail: () => events.emit('onError', { value: 'empty uri for file sharing' }),
};

/** Android sends each share once, as an object. */
export const sendIntent = (value: object) => events.emit('onChange', { value });

// Only the native side is faked. The library's own hook and parser run.
jest.doMock('expo-share-intent/build/ExpoShareIntentModule', () => ({
  getShareIntent: shareExtension.repeat,
  clearShareIntent: () => (shareExtension.kept = null),
  addListener: (name: string, listener: () => void) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
}));
jest.doMock('expo-linking', () => ({
  createURL: (path: string) => `allonenote://${path}`,
  useLinkingURL: () => 'allonenote://dataUrl=allonenoteShareKey',
}));

export const { ShareIntentModule, useShareIntent } = jest.requireActual('expo-share-intent');

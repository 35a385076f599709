// The native side of expo-share-intent, from its Kotlin and Swift, with what plugins/withEachShareOnce.js adds.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { extname } from 'node:path';
import { openLink } from 'expo-linking';
import { phoneDisk } from '../__tests__/support/phoneDisk';

interface SentFile {
  fileName: string;
  mimeType: string;
  content: Uint8Array | string;
  /** Android: a provider that does not tell the size, and one whose files the library does not copy. */
  hidesSize?: boolean;
  place?: 'cloud' | 'unknown';
}

interface Intent {
  text?: string | string[];
  subject?: string;
  title?: string;
  files?: SentFile[];
}

const KEY = 'allonenoteShareKey';
const events = new EventEmitter();
const emit = (name: string, value: unknown) => void setImmediate(() => events.emit(name, { value }));

/** Each platform has room for one share. */
const kept = { json: null as string | null, intent: null as Intent | null, isPending: true };

export function forgetShares() {
  Object.assign(kept, { json: null, intent: null, isPending: true });
  openLink(null);
}

/** The share extension stores all the parts, then opens the app with a new link. */
export function shareOnIos(parts: { text?: string; weburls?: object[]; files?: SentFile[] }) {
  const put = (name: string, content: SentFile['content']) =>
    phoneDisk.put('Shared/AppGroup/notes', name, content);
  const files = parts.files?.map(({ fileName, mimeType, content }) => {
    if (fileName.startsWith('screenshot_')) put(fileName, content);
    const path = put(randomUUID() + extname(fileName), content);
    const thumbnail = mimeType.startsWith('video/') ? put(`${randomUUID()}.jpg`, '') : undefined;
    return { path, thumbnail, fileName, mimeType, fileSize: Buffer.byteLength(content) };
  });
  kept.json = JSON.stringify({ ...parts, files });
  openLink(`allonenote://dataUrl=${KEY}?nonce=${randomUUID()}#text`);
}

function fileInfo({ fileName, mimeType, content, hidesSize, place }: SentFile) {
  const contentUri = phoneDisk.put('provider', randomUUID(), content);
  if (place === 'unknown') emit('onError', `cannot retreive absoluteFilePath for ${contentUri}: null`);
  const filePath = place
    ? { cloud: '/document/acc=1;doc=7', unknown: null }[place]
    : phoneDisk.pathOf(phoneDisk.put(`cache/expo-share-intent/${randomUUID()}`, fileName, content));
  const fileSize = hidesSize ? null : String(Buffer.byteLength(content));
  return { contentUri, filePath, fileName, mimeType, fileSize };
}

function handle({ text = '', subject, title, files }: Intent) {
  const joined = [text].flat().join('\n');
  if (!files && !joined.trim()) return emit('onError', 'No content found for sharing');
  emit('onChange', {
    files: files?.map(fileInfo) ?? null,
    text: joined.trim() ? joined : null,
    meta: { title: [subject, title].filter((part) => part !== undefined).join('\n') },
  });
}

/** An intent waits until JavaScript has asked once. After that it is sent whether or not anything listens. */
export function shareOnAndroid(intent: Intent) {
  if (kept.isPending && !kept.intent) kept.intent = intent;
  else handle(intent);
}

jest.doMock('expo-share-intent/build/ExpoShareIntentModule', () => ({
  getShareIntent(link: string) {
    if (kept.json && link.includes(KEY)) emit('onChange', kept.json);
    if (kept.intent) handle(kept.intent);
    Object.assign(kept, { intent: null, isPending: false });
  },
  clearShareIntent(key: string) {
    if (key === KEY) kept.json = null;
    kept.intent = null;
  },
  addListener: (name: string, listener: () => void) => void events.on(name, listener),
}));

export const { ShareIntentModule, getShareExtensionKey } = jest.requireActual('expo-share-intent');

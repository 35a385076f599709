// The native side of expo-share-intent, from its Kotlin and Swift, with what plugins/ adds.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { extname } from 'node:path';
import { openLink } from 'expo-linking';
import { AppState } from 'react-native';
import { phoneDisk } from '../__tests__/support/phoneDisk';

interface SentFile {
  fileName: string;
  mimeType: string;
  content: Uint8Array | string;
  /** Android leaves what it had written. iOS skips the file. */
  failsToCopy?: boolean;
  /** Android: a provider that does not tell the size. */
  hidesSize?: boolean;
  /** Android: the path of a file: URI or of a cloud drive's, which the library passes on in place of a copy. */
  ownPath?: string;
}

interface Intent {
  text?: string | string[];
  subject?: string;
  title?: string;
  files?: SentFile[];
  makesLibraryThrow?: boolean;
}

const KEY = 'allonenoteShareKey';
const events = new EventEmitter();
const emit = (name: string, value: unknown) => void setImmediate(() => events.emit(name, { value }));

/** Each platform has room for one share. */
const kept = { json: null as string | null, intent: null as Intent | null };

export function forgetShares() {
  Object.assign(kept, { json: null, intent: null });
  openLink(null);
}

/** The share extension stores all the parts, then opens the app with a new link. */
export function shareOnIos(parts: { text?: string; weburls?: object[]; files?: SentFile[] }) {
  const put = (name: string, content: SentFile['content']) =>
    phoneDisk.put('Shared/AppGroup/notes', name, content);
  const copied = parts.files?.filter(({ failsToCopy }) => !failsToCopy);
  const isPartial = copied?.length !== parts.files?.length;
  const weburls = isPartial ? [...(parts.weburls ?? []), { url: '', meta: '' }] : parts.weburls;
  const files = copied?.map(({ fileName, mimeType, content }) => {
    if (fileName.startsWith('screenshot_')) put(fileName, content);
    const path = put(randomUUID() + extname(fileName), content);
    const thumbnail = mimeType.startsWith('video/') ? put(`${randomUUID()}.jpg`, '') : undefined;
    return { path, thumbnail, fileName, mimeType, fileSize: Buffer.byteLength(content) };
  });
  kept.json = JSON.stringify({ text: parts.text, weburls, files: files?.length ? files : undefined });
  openLink(`allonenote://dataUrl=${KEY}?nonce=${randomUUID()}#text`);
}

function fileInfo({ fileName, mimeType, content, failsToCopy, hidesSize, ownPath }: SentFile) {
  const contentUri = phoneDisk.put('provider', randomUUID(), content);
  const written = failsToCopy ? content.slice(0, 1) : content;
  const path =
    ownPath ?? phoneDisk.pathOf(phoneDisk.put(`cache/expo-share-intent/${randomUUID()}`, fileName, written));
  if (failsToCopy) emit('onError', `cannot retreive absoluteFilePath for ${contentUri}: write failed`);
  const filePath = failsToCopy ? null : path;
  const fileSize = hidesSize ? null : String(Buffer.byteLength(content));
  return { contentUri, filePath, fileName, mimeType, fileSize };
}

function handle({ text = '', subject, title, files, makesLibraryThrow }: Intent) {
  if (makesLibraryThrow) throw new Error('java.lang.SecurityException');
  const joined = [text].flat().join('\n');
  if (!files && !joined.trim()) return emit('onError', 'No content found for sharing');
  emit('onChange', {
    files: files?.map(fileInfo) ?? null,
    text: joined.trim() ? joined : null,
    meta: { title: [subject, title].filter((part) => part !== undefined).join('\n') },
  });
}

/** An intent waits for JavaScript to ask, unless another already does. Then the activity resumes. */
export function shareOnAndroid(intent: Intent) {
  if (kept.intent) handle(intent);
  else kept.intent = intent;
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  calls
    .filter(([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0)
    .forEach(([, listener]) => listener('active'));
}

jest.doMock('expo-share-intent/build/ExpoShareIntentModule', () => ({
  async getShareIntent(link: string) {
    if (!kept.json && !kept.intent) return;
    if (kept.json && new RegExp(`=${KEY}.*#(media|file|weburl|text)$`).test(link))
      emit('onChange', kept.json);
    if (kept.intent) handle(kept.intent);
    kept.intent = null;
    await new Promise(setImmediate);
  },
  clearShareIntent(key: string) {
    if (key === KEY) kept.json = null;
    kept.intent = null;
  },
  addListener: (name: string, listener: () => void) => void events.on(name, listener),
}));

export const { ShareIntentModule, getScheme, getShareExtensionKey } = jest.requireActual('expo-share-intent');

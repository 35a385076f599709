import { compact, uniq } from 'es-toolkit/array';
import { attempt } from 'es-toolkit/util';
import { Directory, File, Paths } from 'expo-file-system';
import type { IncomingShare, SharedFile } from './contract';

const ANDROID_COPIES = 'expo-share-intent';

interface NativeFile {
  fileName: string;
  mimeType: string;
  fileSize?: string | number | null;
  /** iOS: the URIs of the share extension's copy, and of a frame of a video. */
  path?: string;
  thumbnail?: string;
  /** Android: the sender's file, which can be read only for a while. */
  contentUri?: string;
  /** Android: the library's copy, or any path that the sender names. */
  filePath?: string | null;
}

/** As expo-share-intent's native side sends it. Its own parser keeps only one link, and trusts any `filePath`. */
interface NativeShare {
  text?: string | null;
  files?: NativeFile[] | null;
  /** iOS. `meta` is empty, or a `Page` as JSON. For an empty `url`, see plugins/withWholeIosShares.js. */
  weburls?: { url: string; meta: string }[];
  /** Android: the subject and the title, a line each. See plugins/withEachShareOnce.js. */
  meta?: { title: string | null };
}

/** iOS sends JSON. */
export type Payload = NativeShare | string;

interface Page {
  title?: string;
  /** From `preprocessorInjectJS` in app.json. The library gives a page's `<base>`, often the site's front page. */
  pageUrl: string;
}

function androidCopyOf({ filePath }: NativeFile): File | undefined {
  if (!filePath?.includes(`/${ANDROID_COPIES}/`)) return undefined;
  const copy = new File(`file://${filePath.split('/').map(encodeURIComponent).join('/')}`);
  // One that was still being written may have gone with the copies of the share before.
  return copy.exists ? copy : undefined;
}

function sharedFileOf(file: NativeFile): SharedFile {
  const copy = androidCopyOf(file);
  return {
    uri: file.path ?? copy?.uri ?? file.contentUri ?? '',
    name: file.fileName,
    mimeType: file.mimeType,
    sizeBytes: copy?.size ?? Number(file.fileSize ?? 0),
  };
}

export function shareOf({ text, files, weburls = [], meta }: NativeShare): IncomingShare {
  const pages = weburls.map((link): Page => ({ pageUrl: link.url, ...JSON.parse(link.meta || '{}') }));
  const links = pages.map(({ pageUrl }) => pageUrl).filter((url) => !text?.includes(url));
  const pageTitles = pages.map(({ title }) => title);
  // Safari sends a page's title as a caption too.
  const caption = pageTitles.includes(text ?? '') ? '' : text;
  return {
    title: uniq(compact(meta?.title?.split('\n') ?? pageTitles)).join('\n'),
    text: uniq(compact([caption, ...links])).join('\n'),
    files: (files ?? []).map(sharedFileOf),
    isPartial: weburls.some(({ url }) => url === ''),
  };
}

/** Takes the library's whole folder, since it never names a copy that a full disk or a kill cut short. */
export function removeAndroidCopies(): void {
  attempt(() => new Directory(Paths.cache, ANDROID_COPIES).delete());
}

/** The share extension names only its own copies, never a sender's file. */
export function removeIosCopies({ files }: NativeShare): void {
  for (const { fileName, path, thumbnail } of files ?? []) {
    // It writes a picture that came without a file twice.
    const firstCopy = /^screenshot_[\w-]+\.png$/.test(fileName) && path?.replace(/[^/]+$/, fileName);
    for (const uri of compact([path, thumbnail, firstCopy])) attempt(() => new File(uri).delete());
  }
}

import { compact, uniq } from 'es-toolkit/array';
import { attempt } from 'es-toolkit/util';
import { File, Paths } from 'expo-file-system';
import type { IncomingShare, SharedFile } from './contract';

interface NativeFile {
  fileName: string;
  mimeType: string;
  fileSize?: string | number | null;
  /** iOS: the URIs of the share extension's copy, and of a video's first frame. */
  path?: string;
  thumbnail?: string;
  /** Android: the sender's file, which can be read only for a while. */
  contentUri?: string;
  /** Android: the library's copy, or a place that the app may not read. */
  filePath?: string | null;
}

/** As expo-share-intent's native side sends it. Its own parser keeps only one link, and trusts any `filePath`. */
export interface NativeShare {
  text?: string | null;
  files?: NativeFile[] | null;
  /** iOS. `meta` is empty, or JSON about the page. */
  weburls?: { url: string; meta: string }[];
  /** Android: the subject and the title, a line each. See plugins/withEachShareOnce.js. */
  meta?: { title: string | null };
}

function androidCopyOf({ filePath }: NativeFile): string | undefined {
  const uri = `file://${filePath?.split('/').map(encodeURIComponent).join('/')}`;
  return uri.startsWith(`${Paths.cache.uri}expo-share-intent/`) ? uri : undefined;
}

const sharedFileOf = (file: NativeFile): SharedFile => ({
  uri: file.path ?? androidCopyOf(file) ?? file.contentUri ?? '',
  name: file.fileName,
  mimeType: file.mimeType,
  sizeBytes: Number(file.fileSize ?? 0),
});

export function shareOf({ text, files, weburls = [], meta }: NativeShare): IncomingShare {
  const pageTitles = weburls.map((link): string | undefined => JSON.parse(link.meta || '{}').title);
  const links = weburls.map(({ url }) => url).filter((url) => !text?.includes(url));
  return {
    title: uniq(compact(meta?.title?.split('\n') ?? pageTitles)).join('\n'),
    text: uniq(compact([text, ...links])).join('\n'),
    files: (files ?? []).map(sharedFileOf).filter(({ uri }) => uri !== ''),
  };
}

/** Removes the copies that the library made, which would outlast the note. The sender's own files stay. */
export function removeCopiesOf({ files }: NativeShare): void {
  for (const file of files ?? []) {
    const copy = androidCopyOf(file);
    if (copy) attempt(() => new File(copy).parentDirectory.delete());
    // iOS writes a picture that came without a file twice.
    const firstCopy =
      /^screenshot_[\w-]+\.png$/.test(file.fileName) && file.path?.replace(/[^/]+$/, file.fileName);
    for (const uri of compact([file.path, file.thumbnail, firstCopy]))
      if (uri.includes('/Shared/AppGroup/')) attempt(() => new File(uri).delete());
  }
}

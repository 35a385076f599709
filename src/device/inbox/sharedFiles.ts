import { attempt } from 'es-toolkit/util';
import { File, Paths } from 'expo-file-system';
import type { SharedFile } from './contract';

/** A file as expo-share-intent's native side describes it. */
interface NativeFile {
  fileName?: string | null;
  mimeType?: string | null;
  fileSize?: string | number | null;
  /** iOS: the URIs of the share extension's copy, and of a video's first frame. */
  path?: string;
  thumbnail?: string;
  /** Android: the sender's file. */
  contentUri?: string;
  /** Android: a place that the app may not read, or a copy that the next file of the same name overwrites. */
  filePath?: string | null;
}

/** JSON on iOS. */
export type NativeShare = string | { files?: NativeFile[] };

const filesIn = (share: NativeShare): NativeFile[] =>
  typeof share === 'string' ? filesIn(JSON.parse(share)) : (share.files ?? []);

/** The library's own parser would choose Android's `filePath`. */
export function sharedFilesOf(share: NativeShare): SharedFile[] {
  return filesIn(share).flatMap(({ contentUri, path, fileName, mimeType, fileSize }) => {
    const uri = contentUri ?? path;
    return uri
      ? { uri, name: fileName ?? '', mimeType: mimeType ?? '', sizeBytes: Number(fileSize ?? 0) }
      : [];
  });
}

const isOwnCopy = (uri: string): boolean =>
  uri.includes('/Shared/AppGroup/') || uri.startsWith(Paths.cache.uri);

/** Removes the copies that the library made, which would outlast the note. The sender's own files stay. */
export function removeCopiesOf(share: NativeShare): void {
  for (const { path, thumbnail, filePath } of filesIn(share)) {
    const cached = filePath && `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
    for (const uri of [path, thumbnail, cached])
      if (uri && isOwnCopy(uri)) attempt(() => new File(uri).delete());
  }
}

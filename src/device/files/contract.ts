export interface ChunkReader {
  size: number;
  /** Fewer bytes come back only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface ChunkWriter {
  write(bytes: Uint8Array): Promise<void>;
  /** The file is whole only once this has resolved. */
  close(): Promise<void>;
}

/**
 * One of the app's own folders. Paths are relative to it, since its place changes between app updates.
 * A call that makes a file also makes its folders and replaces what was there, though not in one step: to swap a
 * file safely, write a new name.
 */
export interface FileArea {
  /** A URI for players, images and other libraries. Never store it. Rejects when there is no such file. */
  address(path: string): Promise<string>;
  /** In bytes, or null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** Brings in a file by its URI without reading it whole. Only a file of the app's own can be moved. */
  takeIn(uri: string, path: string, how: 'move' | 'copy'): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  openReader(path: string): Promise<ChunkReader>;
  openWriter(path: string): Promise<ChunkWriter>;
  copy(from: string, to: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all that it holds. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The paths of the files directly inside a folder, as in `media/a.jpg`; none when there is no such folder. */
  list(folder: string): Promise<string[]>;
}

/** How much more the device can store, or null when it does not say. */
export type FreeBytes = () => Promise<number | null>;

import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import type { FileArea, FreeBytes } from './contract';

/** Expo knows a typed array by its constructor's name, and crashes on a subclass such as `Buffer`. */
const plain = ({ buffer, byteOffset, length }: Uint8Array): Uint8Array =>
  new Uint8Array(buffer, byteOffset, length);

function areaAt(root: () => Directory): FileArea {
  const fileAt = (path: string): File => new File(root(), path);

  function existing(path: string): File {
    const file = fileAt(path);
    if (!file.exists) throw new Error(`There is no file ${path}`);
    return file;
  }

  function target(path: string): File {
    const file = fileAt(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    address: async (path) => existing(path).uri,
    async size(path) {
      const file = fileAt(path);
      return file.exists ? file.size : null;
    },
    async takeIn(uri, path, how) {
      // Another app may serve its file through a pipe, which `File.copy` takes for an empty file.
      if (uri.startsWith('content:')) await copyAsync({ from: uri, to: target(path).uri });
      else await new File(uri)[how](target(path), { overwrite: true });
    },
    writeBytes: async (path, bytes) => target(path).write(plain(bytes)),
    writeBase64: async (path, base64) => target(path).write(base64, { encoding: 'base64' }),
    readBase64: async (path) => fileAt(path).base64(),
    async openReader(path) {
      const file = fileAt(path);
      const handle = file.open(FileMode.ReadOnly);
      return {
        size: file.size,
        async read(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close: async () => handle.close(),
      };
    },
    async openWriter(path) {
      const file = target(path);
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return { write: async (bytes) => handle.writeBytes(plain(bytes)), close: async () => handle.close() };
    },
    copy: async (from, to) => existing(from).copy(target(to), { overwrite: true }),
    move: async (from, to) => existing(from).move(target(to), { overwrite: true }),
    async remove(path) {
      [fileAt(path), new Directory(root(), path)].find((entry) => entry.exists)?.delete();
    },
    async list(folder) {
      const directory = new Directory(root(), folder);
      return (directory.exists ? directory.list() : [])
        .filter((entry) => entry instanceof File)
        .map((file) => `${folder}/${file.name}`);
    },
  };
}

/** Kept until the app removes it. */
export const documents: FileArea = areaAt(() => Paths.document);

/** The system may empty this whenever the app is not running. */
export const cache: FileArea = areaAt(() => Paths.cache);

export const freeBytes: FreeBytes = async () => Paths.availableDiskSpace ?? null;

import { blockReader, blockWriter } from './blocks.web';
import type { FileArea, FreeBytes } from './contract';

/** Every browser with a private file system has `move`, which TypeScript's own types lack. */
interface MovableHandle extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

function dataUriOf(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

const nameOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1);
const isWithin = (path: string, outer: string): boolean => `${path}/`.startsWith(`${outer}/`);
const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

/** An area in the browser's private file system. */
function areaAt(root: string): FileArea {
  const addresses = new Map<string, string>();
  const folders = new Map<string, FileSystemDirectoryHandle>();

  async function folderAt(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
    let folder = folders.get(names.join('/'));
    if (folder) return folder;
    folder = await navigator.storage.getDirectory();
    for (const name of [root, ...names]) folder = await folder.getDirectoryHandle(name, { create });
    folders.set(names.join('/'), folder);
    return folder;
  }

  const parentOf = (path: string, create = false): Promise<FileSystemDirectoryHandle> =>
    folderAt(path.split('/').slice(0, -1), create);
  const handleAt = async (path: string): Promise<FileSystemFileHandle> =>
    (await parentOf(path)).getFileHandle(nameOf(path));
  const fileAt = async (path: string): Promise<File> => (await handleAt(path)).getFile();

  /** Makes a file's folders first, also those that went with the site's data while their handles were kept. */
  async function making<Result>(
    path: string,
    make: (parent: FileSystemDirectoryHandle) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await make(await parentOf(path, true));
    } catch (failure) {
      nullIfMissing(failure);
      folders.clear();
      return make(await parentOf(path, true));
    }
  }

  /** An address stops working once its file has changed. */
  function forget(changed: string): void {
    for (const [path, address] of addresses) {
      if (!isWithin(path, changed)) continue;
      URL.revokeObjectURL(address);
      addresses.delete(path);
    }
  }

  async function streamTo(path: string): Promise<FileSystemWritableFileStream> {
    forget(path);
    const handle = await making(path, (parent) => parent.getFileHandle(nameOf(path), { create: true }));
    return handle.createWritable();
  }

  const store = async (path: string, blob: Blob): Promise<void> => blob.stream().pipeTo(await streamTo(path));

  return {
    async address(path) {
      const file = await fileAt(path);
      const address = addresses.get(path) ?? URL.createObjectURL(file);
      addresses.set(path, address);
      return address;
    },
    size: (path) => fileAt(path).then((file) => file.size, nullIfMissing),
    async takeIn(uri, path, how) {
      if (!/^(blob|data):/.test(uri)) throw new Error('Only a file on this device can be taken in');
      await store(path, await blobAt(uri));
      if (how === 'move') URL.revokeObjectURL(uri);
    },
    writeBytes: (path, bytes) => store(path, new Blob([bytes as BufferSource])),
    writeBase64: async (path, base64) => store(path, await blobAt(`data:;base64,${base64}`)),
    readBase64: async (path) => (await dataUriOf(await fileAt(path))).replace(/^[^,]*,?/, ''),
    openReader: async (path) => blockReader(await fileAt(path)),
    openWriter: async (path) => blockWriter(await streamTo(path)),
    copy: async (from, to) => store(to, await fileAt(from)),
    async move(from, to) {
      const handle = (await handleAt(from)) as MovableHandle;
      await making(to, (parent) => handle.move(parent, nameOf(to)));
      [from, to].forEach(forget);
    },
    async remove(path) {
      forget(path);
      await parentOf(path)
        .then((folder) => folder.removeEntry(nameOf(path), { recursive: true }))
        .catch(nullIfMissing);
      for (const folder of folders.keys()) if (isWithin(folder, path)) folders.delete(folder);
    },
    async list(folder) {
      const files: string[] = [];
      try {
        for await (const [name, entry] of await folderAt(folder.split('/'))) {
          if (entry.kind === 'file') files.push(`${folder}/${name}`);
        }
      } catch (failure) {
        nullIfMissing(failure);
      }
      return files;
    },
  };
}

export const documents: FileArea = areaAt('documents');

export const cache: FileArea = areaAt('cache');

export const freeBytes: FreeBytes = async () => {
  const { quota, usage = 0 } = await navigator.storage.estimate();
  return quota === undefined ? null : Math.max(0, quota - usage);
};

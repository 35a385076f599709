// Each call to a browser's file system crosses to another process, so small reads and writes share a large one.
import type { ChunkReader, ChunkWriter } from './contract';

const BLOCK_BYTES = 1024 * 1024;

export function blockReader(file: Blob): ChunkReader {
  let last = { start: 0, bytes: new Uint8Array() };
  return {
    size: file.size,
    async read(offset, length) {
      const end = Math.min(offset + length, file.size);
      if (offset < last.start || end > last.start + last.bytes.length) {
        const block = file.slice(offset, offset + Math.max(length, BLOCK_BYTES));
        last = { start: offset, bytes: new Uint8Array(await block.arrayBuffer()) };
      }
      return last.bytes.slice(offset - last.start, offset - last.start + length);
    },
    close: async () => undefined,
  };
}

export function blockWriter(stream: FileSystemWritableFileStream): ChunkWriter {
  const held: Uint8Array[] = [];
  let heldBytes = 0;
  const flush = (): Promise<void> => {
    heldBytes = 0;
    return stream.write(new Blob(held.splice(0) as BufferSource[]));
  };
  return {
    async write(bytes) {
      held.push(bytes);
      heldBytes += bytes.length;
      if (heldBytes >= BLOCK_BYTES) await flush();
    },
    close: () => flush().then(() => stream.close()),
  };
}

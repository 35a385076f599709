// Each call to a browser's file system crosses to another process, so small reads and writes share a large one.
import type { ChunkReader, ChunkWriter } from './contract';

const BLOCK_BYTES = 1024 * 1024;
const FIRST_BLOCK_BYTES = 64 * 1024;

/** Its blocks grow only while reading goes onward, so that jumping about in a zip reads little in vain. */
export function blockReader(file: Blob): ChunkReader {
  let last = { start: 0, bytes: new Uint8Array() };
  return {
    size: file.size,
    async read(offset, length) {
      const lastEnd = last.start + last.bytes.length;
      if (offset < last.start || Math.min(offset + length, file.size) > lastEnd) {
        const isOnward = offset >= last.start && offset < lastEnd + FIRST_BLOCK_BYTES;
        const grown = isOnward ? Math.min(2 * last.bytes.length, BLOCK_BYTES) : 0;
        const block = file.slice(offset, offset + Math.max(length, FIRST_BLOCK_BYTES, grown));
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
      // A copy, since the caller may fill its array again.
      held.push(new Uint8Array(bytes));
      heldBytes += bytes.length;
      if (heldBytes >= BLOCK_BYTES) await flush();
    },
    close: () => flush().then(() => stream.close()),
  };
}

import { buf as addToChecksum } from 'crc-32';
import type { Unpacker } from 'jszip/lib/zipEntry';
import type { ChunkReader } from '../../../device/files/contract';
import { Refusal } from '../../../model/refusal';
import { pourRange, type Sink, type Source } from '../chunks';

export interface ZipEntry {
  name: string;
  /** Of the unpacked content, as the zip states them. */
  size: number;
  checksum: number;
  /** Where the packed content lies. */
  file: ChunkReader;
  start: number;
  end: number;
  /** Null for content that is stored as it is. */
  inflater: (() => Unpacker) | null;
}

/** Deflated data can grow a thousand times, so it is unpacked in small steps. */
const STEP_BYTES = 16 * 1024;

export async function checksumOf(source: Source, sink: Sink): Promise<number> {
  let checksum = 0;
  await source((chunk) => {
    checksum = addToChecksum(chunk, checksum);
    return sink(chunk);
  });
  return checksum;
}

async function pourUnpacked({ file, start, end, inflater }: ZipEntry, sink: Sink): Promise<void> {
  if (!inflater) return pourRange(file, start, end, sink);
  const output: Uint8Array[] = [];
  const drain = async (): Promise<void> => {
    for (const chunk of output.splice(0)) await sink(chunk);
  };
  const unpacker = inflater();
  unpacker.on('data', ({ data }) => output.push(data));
  await pourRange(file, start, end, async (packed) => {
    for (let offset = 0; offset < packed.length; offset += STEP_BYTES) {
      unpacker.processChunk({ data: packed.subarray(offset, offset + STEP_BYTES) });
      await drain();
    }
  });
  unpacker.flush();
  await drain();
}

/** Pours out an entry's content. Refuses as soon as it outgrows its stated size, or at its end if it differs. */
export async function pourEntry(entry: ZipEntry, sink: Sink): Promise<void> {
  const damage = (): Refusal => new Refusal('backupDamaged', { name: entry.name });
  let size = 0;
  const checksum = await checksumOf(
    (take) => pourUnpacked(entry, take),
    (chunk) => {
      size += chunk.length;
      return size > entry.size ? Promise.reject(damage()) : sink(chunk);
    },
  );
  if (size !== entry.size || checksum !== entry.checksum) throw damage();
}

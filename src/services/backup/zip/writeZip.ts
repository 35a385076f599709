import './nodeBuffer';
import { Buffer } from 'buffer';
import { chunk as inGroups } from 'es-toolkit/array';
import JSZip from 'jszip';
import type { Sink, Source } from '../chunks';
import { checkZipSize } from '../limits';

export interface ZipFile {
  name: string;
  source: Source;
}

/** jszip holds about 20 KB for each file that it is given. */
const FILES_PER_PART = 50;
const END_RECORD_BYTES = 22;

/** As much of a Node stream as jszip asks for. */
class Feed {
  readonly listeners: Record<string, (chunk?: Uint8Array) => void> = {};

  constructor(readonly resume: () => void) {}

  pause(): void {}

  on(event: string, listener: () => void): this {
    this.listeners[event] = listener;
    return this;
  }
}

/** Pours out a zip of these files up to the end of their content, and returns the rest of it. */
async function writePart(files: ZipFile[], sink: Sink): Promise<Buffer> {
  const zip = new JSZip();
  let start = (): void => undefined;
  const started = new Promise<void>((resolve) => (start = resolve));
  const feeds = files.map(({ name, source }) => {
    const feed = new Feed(start);
    zip.file(name, feed as unknown as NodeJS.ReadableStream, { createFolders: false });
    return { source, listeners: feed.listeners };
  });

  const output: Uint8Array[] = [];
  const stream = zip.generateInternalStream({ type: 'uint8array', streamFiles: true });
  const ended = new Promise<void>((resolve, reject) => stream.on('end', resolve).on('error', reject));
  stream.on('data', (chunk) => output.push(chunk)).resume();

  // Once started, jszip answers each chunk at once, and turns to the next file as soon as one ends.
  await Promise.race([started, ended]);
  for (const { source, listeners } of feeds) {
    await source(async (chunk) => {
      listeners.data?.(chunk);
      for (const piece of output.splice(0)) await sink(piece);
    });
    listeners.end?.();
  }
  await ended;
  return Buffer.concat(output);
}

/** Changes a central directory so that each of its entries points `distance` further on. */
function shiftEntries(directory: Buffer, distance: number): void {
  for (let at = 0; at < directory.length;) {
    directory.writeUInt32LE(directory.readUInt32LE(at + 42) + distance, at + 42);
    // The fixed fields, the name and the extra fields.
    at += 46 + directory.readUInt16LE(at + 28) + directory.readUInt16LE(at + 30);
  }
}

/** Pours out one uncompressed zip. jszip makes it in parts, whose directories are joined at the end. */
export async function writeZip(files: ZipFile[], sink: Sink): Promise<void> {
  let written = 0;
  const write: Sink = (chunk) => {
    written += chunk.length;
    return sink(chunk);
  };
  const directories: Buffer[] = [];
  const endRecord = Buffer.alloc(END_RECORD_BYTES);
  for (const part of inGroups(files, FILES_PER_PART)) {
    const start = written;
    const rest = await writePart(part, write);
    endRecord.set(rest.subarray(-END_RECORD_BYTES));
    const directoryAt = rest.length - END_RECORD_BYTES - endRecord.readUInt32LE(12);
    const directory = Buffer.from(rest.subarray(directoryAt, -END_RECORD_BYTES));
    await write(rest.subarray(0, directoryAt));
    checkZipSize(written);
    shiftEntries(directory, start);
    directories.push(directory);
  }
  const directory = Buffer.concat(directories);
  // The count of entries, twice, and the directory's size and place.
  endRecord.writeUInt16LE(files.length, 8);
  endRecord.writeUInt16LE(files.length, 10);
  endRecord.writeUInt32LE(directory.length, 12);
  endRecord.writeUInt32LE(written, 16);
  await write(Buffer.concat([directory, endRecord]));
}

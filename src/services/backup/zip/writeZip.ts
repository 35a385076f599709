import './nodeBuffer';
import JSZip from 'jszip';
import type { Sink, Source } from '../chunks';

export interface ZipFile {
  name: string;
  source: Source;
}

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

/** Pours out a zip of these files, uncompressed, holding one chunk at a time. */
export async function writeZip(files: ZipFile[], sink: Sink): Promise<void> {
  const zip = new JSZip();
  let start = (): void => undefined;
  const started = new Promise<void>((resolve) => (start = resolve));
  const feeds = files.map(({ name, source }) => {
    const feed = new Feed(start);
    zip.file(name, feed as unknown as NodeJS.ReadableStream, { createFolders: false });
    return { source, listeners: feed.listeners };
  });

  const output: Uint8Array[] = [];
  const drain = async (): Promise<void> => {
    for (const chunk of output.splice(0)) await sink(chunk);
  };
  const stream = zip.generateInternalStream({ type: 'uint8array', streamFiles: true });
  const ended = new Promise<void>((resolve, reject) => stream.on('end', resolve).on('error', reject));
  stream.on('data', (chunk) => output.push(chunk)).resume();

  // Once started, jszip answers each chunk at once, and turns to the next file as soon as one ends.
  await Promise.race([started, ended]);
  for (const { source, listeners } of feeds) {
    await source((chunk) => {
      listeners.data?.(chunk);
      return drain();
    });
    listeners.end?.();
  }
  await ended;
  await drain();
}

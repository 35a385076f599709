import type { ChunkReader, FileArea } from '../../device/files/contract';

const CHUNK_BYTES = 64 * 1024;

export type Sink = (chunk: Uint8Array) => Promise<void>;

/** Content of any size: it hands its chunks to `sink`, and waits for each to be taken. */
export type Source = (sink: Sink) => Promise<void>;

export async function pourRange(reader: ChunkReader, start: number, end: number, sink: Sink): Promise<void> {
  for (let offset = start; offset < end; offset += CHUNK_BYTES) {
    await sink(await reader.read(offset, Math.min(CHUNK_BYTES, end - offset)));
  }
}

export async function withReader<Result>(
  area: FileArea,
  path: string,
  work: (reader: ChunkReader) => Promise<Result>,
): Promise<Result> {
  const reader = await area.openReader(path);
  return work(reader).finally(() => reader.close());
}

export function pourFile(area: FileArea, path: string, sink: Sink): Promise<void> {
  return withReader(area, path, (reader) => pourRange(reader, 0, reader.size, sink));
}

export async function fillFile(area: FileArea, path: string, source: Source): Promise<void> {
  const writer = await area.openWriter(path);
  try {
    await source(writer.write);
  } catch (failure) {
    // A writer that has failed may refuse to close, which would hide the cause.
    await writer.close().catch(() => undefined);
    throw failure;
  }
  await writer.close();
}

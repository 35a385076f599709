import { attempt } from 'es-toolkit/util';
import { cache } from '../../device/files';
import { newId } from '../../device/ids';
import type { SharedFile } from '../../device/inbox/contract';
import { LIMITS } from '../../model/limits';
import { Refusal } from '../../model/refusal';

/** UTF-8 takes up to three bytes for each of a note's characters, and for the mark at its start. */
const MOST_BYTES = 3 * (LIMITS.noteCharacters + 1);

/** UTF-16 and ISO 2022 can pass for UTF-8, but for these. */
// eslint-disable-next-line no-control-regex
const OTHER_ENCODING = /[\0-\x06]|\x1b\$/;

export const isTextFile = ({ mimeType, name }: SharedFile): boolean =>
  mimeType.startsWith('text/plain') || /\.(txt|md)$/i.test(name);

function checkSize(bytes: number): void {
  if (bytes > MOST_BYTES) throw new Refusal('noteTooLong', { limit: LIMITS.noteCharacters });
}

async function bytesOf(file: SharedFile): Promise<Uint8Array> {
  checkSize(file.sizeBytes);
  // A sender may not tell the size, which a copy does.
  const path = `shared-${newId()}`;
  try {
    await cache.takeIn(file.uri, path, 'copy');
    checkSize((await cache.size(path)) ?? 0);
    const reader = await cache.openReader(path);
    return await reader.read(0, reader.size).finally(reader.close);
  } finally {
    await cache.remove(path);
  }
}

export async function readTextFile(file: SharedFile): Promise<string> {
  const bytes = await bytesOf(file);
  const [, text] = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (text === null || OTHER_ENCODING.test(text)) throw new Refusal('shareNotUtf8');
  return text;
}

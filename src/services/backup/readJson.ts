import { JSONParser } from '@streamparser/json';
import { Buffer } from 'buffer';
import { InvalidData } from './checked';
import type { Source } from './chunks';
import { checkItemSize } from './limits';

type Key = string | number | undefined;

/** With a buffer the parser decodes a string once, and not piece by piece. */
const STRING_BUFFER_BYTES = 4_000_000;

/** Passes UTF-8 on as it is, and decodes the UTF-16 that some text editors save, which starts with a mark. */
function transcoder(): (chunk: Uint8Array) => Uint8Array | string {
  let firstByte: number | undefined;
  let rest = new Uint8Array();
  return (chunk) => {
    const markBytes = firstByte === undefined ? 2 : 0;
    firstByte ??= chunk[0];
    if (firstByte !== 0xff && firstByte !== 0xfe) return chunk;
    const bytes = Buffer.concat([rest, chunk]);
    const whole = bytes.length - (bytes.length % 2);
    rest = bytes.subarray(whole);
    const units = Buffer.from(bytes.subarray(markBytes, whole));
    return (firstByte === 0xfe ? units.swap16() : units).toString('utf16le');
  };
}

function complaintAbout({ name, message }: Error): InvalidData {
  return new InvalidData(name === 'TypeError' ? 'Expected text saved as UTF-8' : `Expected JSON. ${message}`);
}

/** Streams JSON, and visits each value that `selector` matches as soon as it is whole. */
export async function readJson(
  source: Source,
  selector: string,
  visit: (value: unknown, key: Key, parentKey: Key) => void,
): Promise<void> {
  const parser = new JSONParser({
    paths: [selector],
    keepStack: false,
    stringBufferSize: STRING_BUFFER_BYTES,
  });
  // The parser's own decoder drops a U+FEFF that begins a string, and no option changes that.
  parser['tokenizer'].bufferedString.decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
  let unfinishedBytes = 0;
  let isVisiting = false;
  parser.onValue = ({ value, key, stack }) => {
    unfinishedBytes = 0;
    isVisiting = true;
    visit(value, key, stack.at(-1)?.key);
    isVisiting = false;
  };
  const transcode = transcoder();
  await source(async (chunk) => {
    unfinishedBytes += chunk.length;
    try {
      parser.write(transcode(chunk));
    } catch (failure) {
      throw isVisiting ? failure : complaintAbout(failure as Error);
    }
    checkItemSize(unfinishedBytes);
  });
  if (!parser.isEnded) throw new InvalidData('Expected JSON. The text ends too early');
}

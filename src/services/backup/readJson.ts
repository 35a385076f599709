import { JSONParser } from '@streamparser/json';
import { Buffer } from 'buffer';
import { InvalidData } from './checked';
import type { Source } from './chunks';
import { checkItemSize } from './limits';

export interface JsonValue {
  /** The keys that lead to it from the top. */
  path: (string | number | undefined)[];
  value: unknown;
}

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

function parsing(step: () => void): void {
  try {
    step();
  } catch (failure) {
    const { name, message } = failure as Error;
    throw new InvalidData(
      name === 'TypeError' ? 'Expected text saved as UTF-8' : `Expected JSON. ${message}`,
    );
  }
}

/** Streams JSON, and visits the values that `selector` matches, a chunk's worth at a time. */
export async function readJson(
  source: Source,
  selector: string,
  visit: (values: JsonValue[]) => Promise<unknown>,
): Promise<void> {
  const parser = new JSONParser({
    paths: [selector],
    keepStack: false,
    stringBufferSize: STRING_BUFFER_BYTES,
  });
  // The parser's own decoder drops a U+FEFF that begins a string, and no option changes that.
  parser['tokenizer'].bufferedString.decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
  const values: JsonValue[] = [];
  parser.onValue = ({ value, key, stack }) => {
    values.push({ value, path: [...stack.slice(1).map((level) => level.key), key] });
  };
  const transcode = transcoder();
  let unfinishedBytes = 0;
  await source(async (chunk) => {
    parsing(() => parser.write(transcode(chunk)));
    unfinishedBytes = values.length > 0 ? 0 : unfinishedBytes + chunk.length;
    checkItemSize(unfinishedBytes);
    await visit(values.splice(0));
  });
  if (!parser.isEnded) throw new InvalidData('Expected JSON. The text ends too early');
}

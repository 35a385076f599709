import ZipEntries from 'jszip/lib/zipEntries';
import Entry from 'jszip/lib/zipEntry';
import type { ChunkReader } from '../../../device/files/contract';
import { Refusal } from '../../../model/refusal';
import type { Job } from '../job';
import { checkZipSize } from '../limits';
import type { ZipEntry } from './pourEntry';

const LOCAL_SIGNATURE = 'PK\x03\x04';
const CENTRAL_SIGNATURE = 'PK\x01\x02';
const LOCAL_HEADER_BYTES = 30;
const CENTRAL_HEADER_BYTES = 46;
const STORED = '\0\0';
/** The end records, with the longest comment that can follow them. */
const END_BYTES = 66_000;
const DIRECTORY_BYTES = 50_000_000;

const decoder = new TextDecoder();
const textOf = (bytes: Uint8Array): string => decoder.decode(bytes);

/** Shows jszip the part of the archive that begins at `start`, as if it had the whole. */
function showPart(parser: ZipEntries, start: number, bytes: Uint8Array): void {
  parser.prepareReader(bytes);
  const { reader } = parser;
  const signed = reader.readInt.bind(reader);
  // jszip's numbers turn negative past 2 GB. Only -1, its sign of a zip64 field, may stay so.
  reader.readInt = (size) => ((signed(size) + 1) >>> 0) - 1;
  reader.zero = -start;
  reader.index = start;
}

/** Runs a step of the parser, and turns its complaint into a refusal. */
function parsing<Result>(step: () => Result): Result {
  try {
    return step();
  } catch (failure) {
    throw new Refusal(
      /Encrypted|compression .* unknown/.test(String(failure)) ? 'backupLocked' : 'backupIncomplete',
    );
  }
}

/** Shows the parser the list of entries, and returns its bytes. */
async function readDirectory(parser: ZipEntries, file: ChunkReader): Promise<Uint8Array> {
  const isZip = textOf(await file.read(0, 2)) === 'PK';
  if (!isZip) throw new Refusal('backupNotZip');
  checkZipSize(file.size);
  const end = Math.max(0, file.size - END_BYTES);
  showPart(parser, end, await file.read(end, END_BYTES));
  parsing(() => parser.readEndOfCentral());

  const start = parser.centralDirOffset;
  if (start < 0 || file.size - start > DIRECTORY_BYTES) throw new Refusal('backupIncomplete');
  const directory = await file.read(start, file.size - start);
  showPart(parser, start, directory);
  return directory;
}

/** Reads the header in front of an entry's data, which holds its name. */
async function locate(parser: ZipEntries, file: ChunkReader, entry: Entry): Promise<ZipEntry> {
  const offset = entry.localHeaderOffset;
  if (offset < 0 || offset + LOCAL_HEADER_BYTES > file.size) throw new Refusal('backupIncomplete');
  // The header ends in the lengths of the name and the extra fields that follow it.
  const header = await file.read(offset, LOCAL_HEADER_BYTES);
  const lengths = new Uint16Array(Uint8Array.from(header.subarray(-4)).buffer);
  const start = lengths.reduce((sum, length) => sum + length, offset + LOCAL_HEADER_BYTES);
  const end = start + entry.compressedSize;
  if (end > file.size) throw new Refusal('backupIncomplete');

  showPart(parser, offset, await file.read(offset, start - offset));
  // jszip steps over the data, which is not at hand.
  parser.reader.checkIndex = () => undefined;
  parsing(() => {
    parser.checkSignature(LOCAL_SIGNATURE);
    entry.readLocalPart(parser.reader);
    entry.handleUTF8();
  });
  const { magic, uncompressWorker } = entry.decompressed.compression;
  const inflater = magic === STORED ? null : uncompressWorker;
  return {
    file,
    name: entry.fileNameStr,
    size: entry.uncompressedSize,
    checksum: entry.crc32 | 0,
    start,
    end,
    inflater,
  };
}

/** A zip's entries, read without loading their data. */
export async function listZip(file: ChunkReader, job: Job): Promise<ZipEntry[]> {
  const parser = new ZipEntries({ decodeFileName: textOf });
  const directory = await readDirectory(parser, file);
  const entries: ZipEntry[] = [];
  let nameAt = CENTRAL_HEADER_BYTES;
  // The parser's entries are large, so only one is made at a time.
  const { reader, zip64, loadOptions } = parser;
  while (parsing(() => reader.readAndCheckSignature(CENTRAL_SIGNATURE))) {
    const entry = new Entry({ zip64 }, loadOptions);
    parsing(() => entry.readCentralPart(reader));
    entries.push(await locate(parser, file, entry));
    // No checksum covers a name, and a damaged one would pass for a missing file. But each is stored twice.
    if (entry.fileName.some((byte, index) => byte !== directory[nameAt + index])) {
      throw new Refusal('backupDamaged', { name: entry.fileNameStr });
    }
    nameAt +=
      entry.fileName.length + entry.extraFieldsLength + entry.fileCommentLength + CENTRAL_HEADER_BYTES;
    await job.advance(0);
  }
  if (entries.length !== parser.centralDirRecords) throw new Refusal('backupIncomplete');
  return entries;
}

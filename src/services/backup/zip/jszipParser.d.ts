/** The parser behind jszip's `loadAsync`, which itself needs the whole archive in memory. */
declare module 'jszip/lib/zipEntries' {
  export interface Reader {
    /** Added to each offset in the archive to find it in the bytes at hand. */
    zero: number;
    index: number;
    readInt(size: number): number;
    checkIndex(index: number): void;
    readAndCheckSignature(signature: string): boolean;
  }

  export interface LoadOptions {
    decodeFileName(bytes: Uint8Array): string;
  }

  export default class ZipEntries {
    constructor(options: LoadOptions);
    loadOptions: LoadOptions;
    reader: Reader;
    zip64: boolean | undefined;
    centralDirOffset: number;
    centralDirRecords: number;
    prepareReader(bytes: Uint8Array): void;
    checkSignature(signature: string): void;
    readEndOfCentral(): void;
  }
}

declare module 'jszip/lib/zipEntry' {
  import type { LoadOptions, Reader } from 'jszip/lib/zipEntries';

  export interface Unpacker {
    on(event: 'data', listener: (chunk: { data: Uint8Array }) => void): void;
    processChunk(chunk: { data: Uint8Array }): void;
    flush(): void;
  }

  export default class Entry {
    constructor(archive: { zip64: boolean | undefined }, options: LoadOptions);
    /** Fills in the numbers below it. */
    readCentralPart(reader: Reader): void;
    crc32: number;
    compressedSize: number;
    uncompressedSize: number;
    localHeaderOffset: number;
    extraFieldsLength: number;
    fileCommentLength: number;
    /** Fills in the members below it, and leaves the reader at the end of the entry's data. */
    readLocalPart(reader: Reader): void;
    handleUTF8(): void;
    fileName: Uint8Array;
    fileNameStr: string;
    decompressed: { compression: { magic: string; uncompressWorker(): Unpacker } };
  }
}

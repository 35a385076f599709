/** The parser behind jszip's `loadAsync`, which itself needs the whole archive in memory. */
declare module 'jszip/lib/zipEntries' {
  export interface Reader {
    /** Added to each offset in the archive to find it in the bytes at hand. */
    zero: number;
    index: number;
    readInt(size: number): number;
    checkIndex(index: number): void;
  }

  export interface Unpacker {
    on(event: 'data', listener: (chunk: { data: Uint8Array }) => void): void;
    processChunk(chunk: { data: Uint8Array }): void;
    flush(): void;
  }

  export interface Entry {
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

  export default class ZipEntries {
    constructor(options: { decodeFileName(bytes: Uint8Array): string });
    reader: Reader;
    files: Entry[];
    centralDirOffset: number;
    centralDirRecords: number;
    prepareReader(bytes: Uint8Array): void;
    checkSignature(signature: string): void;
    readEndOfCentral(): void;
    readCentralDir(): void;
  }
}

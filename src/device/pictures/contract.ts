import type { Size } from '../../model/media';

export type EncodedType = 'image/jpeg' | 'image/png';

/** A picture in memory, turned upright. */
export interface DecodedPicture extends Size {
  /** Writes a temporary file of that size, and returns its URI. */
  encode(size: Size, mimeType: EncodedType): Promise<string>;
  release(): void;
}

/** Rejects when the file is not a picture that the device can read. */
export type DecodePicture = (uri: string) => Promise<DecodedPicture>;

export const JPEG_QUALITY = 0.8;

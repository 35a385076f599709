import { cache, documents } from '../../device/files';
import { newId } from '../../device/ids';
import type { DecodedPicture, EncodedType } from '../../device/pictures/contract';
import { LIMITS } from '../../model/limits';
import { longestSide, readableSide, shrunkTo, type Media, type Size } from '../../model/media';
import { Refusal } from '../../model/refusal';
import type { NameFile } from './files';

/** A preview is as sharp as a phone's screen, and light enough to send to the editor page. */
const PREVIEW = { pixels: 1440, bytes: 500_000 };

/** How the formats that every WebView shows begin. A file's name and stated type are often wrong. */
const SIGNATURES: [RegExp, string][] = [
  [/^\xFF\xD8\xFF/, 'image/jpeg'],
  [/^\x89PNG/, 'image/png'],
  [/^GIF8/, 'image/gif'],
  [/^RIFF.{4}WEBP/s, 'image/webp'],
];

type StoredPicture = Size & Pick<Media, 'localUri' | 'mimeType'>;

async function shownTypeOf(path: string): Promise<string | undefined> {
  const reader = await documents.openReader(path);
  const start = String.fromCharCode(...(await reader.read(0, 12).finally(() => reader.close())));
  return SIGNATURES.find(([signature]) => signature.test(start))?.[1];
}

/** PNG for the formats that may be transparent. */
const encodingFor = (mimeType = ''): EncodedType =>
  /png|gif|webp/.test(mimeType) ? 'image/png' : 'image/jpeg';

const isTooLarge = (bytes: number | null): boolean => (bytes ?? 0) > LIMITS.fullSizeImageBytes;

const previewPixels = (size: Size, pixels = PREVIEW.pixels): number => readableSide(size, pixels);

const isOwnPreview = (size: Size, bytes: number): boolean =>
  bytes <= PREVIEW.bytes && longestSide(size) <= Math.max(LIMITS.downscaledImagePixels, previewPixels(size));

export async function withDecoded<Result>(
  uri: string,
  work: (picture: DecodedPicture) => Promise<Result>,
): Promise<Result> {
  const { decodePicture } = await import('../../device/pictures');
  const picture = await decodePicture(uri).catch(() => Promise.reject(new Refusal('pictureUnreadable')));
  return work(picture).finally(() => picture.release());
}

async function storeShrunk(
  picture: DecodedPicture,
  limit: number,
  mimeType: EncodedType,
  nameFile: NameFile,
): Promise<StoredPicture> {
  const size = shrunkTo(picture, limit);
  const localUri = nameFile(mimeType);
  await documents.takeIn(await picture.encode(size, mimeType), localUri, 'move');
  return { ...size, localUri, mimeType };
}

/** Stores a preview of the picture at `uri`. The size returned is the picture's own. */
export function storePreview(uri: string, nameFile: NameFile): Promise<Size & Pick<Media, 'thumbnailUri'>> {
  return withDecoded(uri, async (picture) => {
    const { localUri } = await storeShrunk(picture, PREVIEW.pixels, 'image/jpeg', nameFile);
    return { width: picture.width, height: picture.height, thumbnailUri: localUri };
  });
}

/** Turns a file that has just arrived into a picture that any WebView shows, within the size limit. */
export async function settlePicture(
  arrival: string,
  nameFile: NameFile,
): Promise<StoredPicture & Pick<Media, 'thumbnailUri'>> {
  const bytes = (await documents.size(arrival)) ?? 0;
  const mimeType = await shownTypeOf(arrival);
  return withDecoded(await documents.address(arrival), async (picture) => {
    const shrunk = (limit: number): Promise<StoredPicture> =>
      storeShrunk(picture, limit, encodingFor(mimeType), nameFile);
    const thumbnailUri = isOwnPreview(picture, bytes)
      ? null
      : (await shrunk(previewPixels(picture))).localUri;
    if (isTooLarge(bytes) || !mimeType) {
      let converted = await shrunk(isTooLarge(bytes) ? LIMITS.downscaledImagePixels : Infinity);
      // A HEIC photo doubles in size as a JPEG.
      if (!isTooLarge(bytes) && isTooLarge(await documents.size(converted.localUri))) {
        await documents.remove(converted.localUri);
        converted = await shrunk(LIMITS.downscaledImagePixels);
      }
      await documents.remove(arrival);
      return { ...converted, thumbnailUri };
    }
    const localUri = nameFile(mimeType);
    await documents.move(arrival, localUri);
    return { width: picture.width, height: picture.height, localUri, mimeType, thumbnailUri };
  });
}

function shrunkDataUri(address: string, mimeType: EncodedType, pixels?: number): Promise<string> {
  return withDecoded(address, async (picture) => {
    const path = `preview-${newId()}`;
    const size = shrunkTo(picture, previewPixels(picture, pixels));
    await cache.takeIn(await picture.encode(size, mimeType), path, 'move');
    return `data:${mimeType};base64,${await cache.readBase64(path).finally(() => cache.remove(path))}`;
  });
}

/** An image, drawing, signature or thumbnail for a page that cannot reach files: screen-sized, or shrunk to `pixels`. */
export async function previewDataUri(
  media: Pick<Media, 'kind' | 'localUri' | 'thumbnailUri'>,
  pixels?: number,
): Promise<string> {
  const { kind, localUri, thumbnailUri } = media;
  const hasPreview = thumbnailUri !== null && (await documents.size(thumbnailUri)) !== null;
  const bytes = hasPreview || kind === 'video' || kind === 'audio' ? null : await documents.size(localUri);
  if (!hasPreview && bytes === null) throw new Refusal('mediaMissing');
  const path = hasPreview ? thumbnailUri : localUri;
  const isLight = !pixels && (bytes ?? 0) <= PREVIEW.bytes;
  const [mimeType, base64] = await Promise.all([shownTypeOf(path), isLight && documents.readBase64(path)]);
  return mimeType && base64
    ? `data:${mimeType};base64,${base64}`
    : shrunkDataUri(await documents.address(path), encodingFor(mimeType), pixels);
}

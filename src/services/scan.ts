import { cache } from '../device/files';
import { newId } from '../device/ids';
import { recognizeText } from '../device/ocr';
import type { Script } from '../device/ocr/contract';
import { readableSide, shrunkTo } from '../model/media';
import { discardFile } from './media/files';
import { withDecoded } from './media/pictures';

/** Enough for the small print of a whole page. */
const SCAN_PIXELS = 4096;

/** The picker names its files by their format. */
const MAY_BE_TRANSPARENT = /\.(png|gif|webp)$/i;

/** Dark letters show on the first, and light ones on the second. */
const PAPERS = ['white', 'black'];

export const CAN_SCAN = recognizeText !== null;

async function scanJpeg(uri: string, script: Script): Promise<string> {
  try {
    return (await recognizeText?.(uri, script))?.trim() ?? '';
  } finally {
    await discardFile(uri);
  }
}

/** A plain conversion to JPEG could fill the transparent parts with the letters' own colour. */
async function scanPng(uri: string, script: Script): Promise<string> {
  const path = `scan-${newId()}.jpg`;
  await cache.takeIn(uri, path, 'move');
  const png = await cache.readBase64(path).finally(() => cache.remove(path));
  const { jpegOf } = await import('../device/ink');
  for (const paper of PAPERS) {
    await cache.writeBase64(path, jpegOf(png, paper));
    const text = await scanJpeg(await cache.address(path), script);
    if (text !== '') return text;
  }
  return '';
}

/** The text in a temporary picture, or an empty string when it has none. No copy of the picture is left. */
export async function scanPicture(uri: string, script: Script): Promise<string> {
  const mimeType = MAY_BE_TRANSPARENT.test(uri) ? 'image/png' : 'image/jpeg';
  // On iOS ML Kit never checks that a file decoded, so it gets a fresh, upright copy.
  const copy = await withDecoded(uri, (picture) =>
    picture.encode(shrunkTo(picture, readableSide(picture, SCAN_PIXELS)), mimeType),
  ).finally(() => discardFile(uri));
  return mimeType === 'image/png' ? scanPng(copy, script) : scanJpeg(copy, script);
}

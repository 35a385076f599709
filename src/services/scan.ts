import { cache } from '../device/files';
import { newId } from '../device/ids';
import { recognizeText } from '../device/ocr';
import type { Script } from '../device/ocr/contract';
import { shrunkTo } from '../model/media';
import { withDecoded } from './media/pictures';

/** Enough for the small print of a whole page. */
const SCAN_PIXELS = 4096;

export const CAN_SCAN = recognizeText !== null;

/** The text in a picture, or an empty string when it has none. */
export async function scanPicture(uri: string, script: Script): Promise<string> {
  // On iOS ML Kit never checks that a file decoded, so it gets a fresh, upright JPEG.
  const jpeg = await withDecoded(uri, (picture) =>
    picture.encode(shrunkTo(picture, SCAN_PIXELS), 'image/jpeg'),
  );
  const path = `scan-${newId()}.jpg`;
  await cache.takeIn(jpeg, path, 'move');
  try {
    return (await recognizeText?.(await cache.address(path), script))?.trim() ?? '';
  } finally {
    await cache.remove(path);
  }
}

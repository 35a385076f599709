import { recognizeText } from '../device/ocr';
import type { Script } from '../device/ocr/contract';
import { shrunkTo } from '../model/media';
import { discardFile } from './media/files';
import { withDecoded } from './media/pictures';

/** Enough for the small print of a whole page. */
const SCAN_PIXELS = 4096;

export const CAN_SCAN = recognizeText !== null;

/** The text in a temporary picture, or an empty string when it has none. No copy of the picture is left. */
export async function scanPicture(uri: string, script: Script): Promise<string> {
  // On iOS ML Kit never checks that a file decoded, so it gets a fresh, upright JPEG.
  const jpeg = await withDecoded(uri, (picture) =>
    picture.encode(shrunkTo(picture, SCAN_PIXELS), 'image/jpeg'),
  ).finally(() => discardFile(uri));
  try {
    return (await recognizeText?.(jpeg, script))?.trim() ?? '';
  } finally {
    await discardFile(jpeg);
  }
}

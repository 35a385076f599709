import type { Size } from '../../model/media';
import { JPEG_QUALITY, type EncodedType } from './contract';

const URI_LIFETIME_MS = 60_000;

/** Draws a picture or a video's frame at that size, and returns a temporary URI for it. */
export async function encodeFrame(source: CanvasImageSource, size: Size, type: EncodedType): Promise<string> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, size.width, size.height);
  const uri = URL.createObjectURL(await canvas.convertToBlob({ type, quality: JPEG_QUALITY }));
  setTimeout(() => URL.revokeObjectURL(uri), URI_LIFETIME_MS);
  return uri;
}

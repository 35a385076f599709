import type { Size } from '../../model/media';
import { Refusal } from '../../model/refusal';
import { JPEG_QUALITY, type EncodedType } from './contract';

/** Draws a picture or a video's frame at that size, and returns it as a URI. */
export async function encodeFrame(source: CanvasImageSource, size: Size, type: EncodedType): Promise<string> {
  const { width, height } = size;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  // Chromium makes a blob only in idle time, which a busy page may not have for seconds.
  const uri = canvas.toDataURL(type, JPEG_QUALITY);
  if (!uri.startsWith(`data:${type}`)) throw new Refusal('pictureTooLarge');
  return uri;
}

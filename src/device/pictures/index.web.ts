import type { DecodePicture } from './contract';
import { encodeFrame } from './encode.web';

// In a browser expo-image-manipulator resamples in JavaScript, which freezes the page for each photo.
export const decodePicture: DecodePicture = async (uri) => {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  return {
    width: bitmap.width,
    height: bitmap.height,
    encode: (size, mimeType) => encodeFrame(bitmap, size, mimeType),
    release: () => bitmap.close(),
  };
};

import { contentAt, fakeFile } from '../__tests__/support/phoneMedia';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** The decoded pictures that still take memory. */
export const heldImages = new Set<object>();

function imageOf({ width, height }: { width?: number; height?: number }) {
  const image = {
    width,
    height,
    saveAsync: async ({ format }) => ({
      uri: fakeFile({ format, width, height, bytes: 1000 + Math.round((width * height) / 4) }),
      width,
      height,
    }),
    release: () => heldImages.delete(image),
  };
  heldImages.add(image);
  return image;
}

export const ImageManipulator = {
  manipulate(source: string | object) {
    if (typeof source !== 'string' && !heldImages.has(source)) throw new Error('The image was released');
    let resized: object | undefined;
    return {
      // It enlarges and distorts as readily as it shrinks.
      resize(size: object) {
        resized = size;
        return this;
      },
      renderAsync: async () =>
        imageOf({ ...(typeof source === 'string' ? contentAt(source) : source), ...resized }),
      release: () => undefined,
    };
  },
};

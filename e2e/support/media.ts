import type { Page } from '@playwright/test';

interface PictureOptions {
  width: number;
  height: number;
  type?: string;
  /** From 0 to 255. Grain makes a file as hard to compress as a photo's. */
  grain?: number;
  hue?: number;
}

/** A picture of hills under a sun, drawn in the browser, as a file for the picker. */
export async function drawnPicture(page: Page, options: PictureOptions) {
  const { type: mimeType = 'image/jpeg' } = options;
  const dataUri = await page.evaluate(({ width, height, type = 'image/jpeg', grain = 0, hue = 200 }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const pen = canvas.getContext('2d')!;
    pen.fillStyle = `hsl(${hue} 70% 80%)`;
    pen.fillRect(0, 0, width, height);
    const discs = [
      ['#fbbf24', 0.75, 0.3, 0.09],
      ['#4d7c0f', 0.2, 1.3, 0.55],
      ['#65a30d', 0.85, 1.4, 0.55],
    ] as const;
    for (const [colour, x, y, radius] of discs) {
      pen.fillStyle = colour;
      pen.beginPath();
      pen.arc(x * width, y * height, radius * width, 0, 7);
      pen.fill();
    }
    const pixels = pen.getImageData(0, 0, width, height);
    for (let at = 0, seed = hue + 1; grain > 0 && at < pixels.data.length; at++) {
      seed = (Math.imul(seed, 1664525) + 1013904223) | 0;
      if (at % 4 !== 3) pixels.data[at]! += (seed / 2 ** 32) * grain;
    }
    pen.putImageData(pixels, 0, 0);
    return canvas.toDataURL(type);
  }, options);
  return { name: 'picture', mimeType, buffer: Buffer.from(dataUri.split(',')[1]!, 'base64') };
}

/** The names of the files in the app's media folder. With `removes`, they are then deleted behind its back. */
export function mediaFiles(page: Page, { removes = false } = {}) {
  return page.evaluate(async (isRemoving) => {
    const root = await navigator.storage.getDirectory();
    const documents = await root.getDirectoryHandle('documents', { create: true });
    const folder = await documents.getDirectoryHandle('media', { create: true });
    const names = await Array.fromAsync(folder.keys());
    if (isRemoving) await Promise.all(names.map((name) => folder.removeEntry(name)));
    return names;
  }, removes);
}

/** Writes a small file into the app's media folder. */
export function putMediaFile(page: Page, name: string, content: Buffer) {
  return page.evaluate(
    async (file) => {
      let folder = await navigator.storage.getDirectory();
      for (const step of ['documents', 'media'])
        folder = await folder.getDirectoryHandle(step, { create: true });
      const handle = await folder.getFileHandle(file.name, { create: true });
      await new Blob([Uint8Array.from(file.bytes)]).stream().pipeTo(await handle.createWritable());
    },
    { name, bytes: [...content] },
  );
}

/** A stored picture's size, and its RGBA at each spot. A spot is given in fractions of the width and height. */
export function readPicture(page: Page, name: string, spots: [number, number][] = []) {
  return page.evaluate(
    async (wanted) => {
      const documents = await (await navigator.storage.getDirectory()).getDirectoryHandle('documents');
      const handle = await (await documents.getDirectoryHandle('media')).getFileHandle(wanted.name);
      const bitmap = await createImageBitmap(await handle.getFile());
      const { width, height } = bitmap;
      const pen = new OffscreenCanvas(width, height).getContext('2d')!;
      pen.drawImage(bitmap, 0, 0);
      const colours = wanted.spots.map(([x, y]) => [...pen.getImageData(x * width, y * height, 1, 1).data]);
      return { width, height, colours };
    },
    { name, spots },
  );
}

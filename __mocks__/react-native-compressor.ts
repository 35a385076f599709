import { contentAt, fakeFile, phoneMedia } from '../__tests__/support/phoneMedia';

/** The size is the stored one, before any turn. iOS never answers for a file without video. */
export async function getVideoMetaData(uri: string) {
  const { width, height, seconds } = contentAt(uri);
  if (!width) return new Promise(() => undefined);
  return { width, height, duration: seconds };
}

export const Video = {
  /** `maxSize` limits the longer side. */
  async compress(uri: string, { maxSize = 640 }, onProgress: (fraction: number) => void) {
    const { compression } = phoneMedia;
    const clip = contentAt(uri);
    onProgress(0.4);
    if (compression === 'hangs') return new Promise(() => undefined);
    if (compression === 'fails') throw new Error('Compression failed');
    if (compression === 'returnsInput') return uri;
    const scale = Math.min(1, maxSize / Math.max(clip.width, clip.height));
    const even = (side: number) => Math.round((side * scale) / 2) * 2;
    return fakeFile({
      ...clip,
      format: 'mp4',
      width: even(clip.width),
      height: even(clip.height),
      seconds: compression === 'cutsShort' ? clip.seconds / 2 : clip.seconds,
      bytes: clip.bytes * (compression === 'grows' ? 2 : 0.5),
    });
  },
};

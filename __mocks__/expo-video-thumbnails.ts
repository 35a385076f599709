import { contentAt, fakeFile, phoneMedia } from '../__tests__/support/phoneMedia';

export async function getThumbnailAsync(uri: string) {
  if (!phoneMedia.makesThumbnails) throw new Error('Could not generate thumbnail');
  const clip = contentAt(uri);
  const [width, height] = clip.isTurned ? [clip.height, clip.width] : [clip.width, clip.height];
  return { uri: fakeFile({ format: 'jpeg', width, height }), width, height };
}

import type { PictureSource } from '../device/picturePicker';
import { isPermitted } from './permissions';

/** The URIs of the pictures that the user takes or picks. None after a cancel, or a denial, which is explained. */
export async function choosePictures(source: PictureSource, count: 'one' | 'many'): Promise<string[]> {
  const { launchPicker, mayTakePictures } = await import('../device/picturePicker');
  if (source === 'camera' && !(await isPermitted('camera', mayTakePictures()))) return [];
  return launchPicker(source, count === 'many');
}

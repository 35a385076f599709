import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { JPEG_QUALITY, type DecodePicture } from './contract';

const rendered = (context: ImageManipulatorContext): Promise<ImageRef> =>
  context.renderAsync().finally(() => context.release());

export const decodePicture: DecodePicture = async (uri) => {
  const original = await rendered(ImageManipulator.manipulate(uri));
  return {
    width: original.width,
    height: original.height,
    async encode(size, mimeType) {
      const resized = await rendered(ImageManipulator.manipulate(original).resize(size));
      const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
      const saved = await resized
        .saveAsync({ format, compress: JPEG_QUALITY })
        .finally(() => resized.release());
      return saved.uri;
    },
    release: () => original.release(),
  };
};

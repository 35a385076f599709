import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

export type PictureSource = 'camera' | 'gallery';

const urisOf = ({ assets }: ImagePickerResult): string[] => assets?.map(({ uri }) => uri) ?? [];

export const mayTakePictures = async (): Promise<boolean> => (await requestCameraPermissionsAsync()).granted;

/** Temporary files of the app's own, or none after a cancel. The system's gallery needs no permission. */
export async function launchPicker(
  source: PictureSource,
  allowsMultipleSelection: boolean,
): Promise<string[]> {
  return urisOf(
    await (source === 'camera' ? launchCameraAsync() : launchImageLibraryAsync({ allowsMultipleSelection })),
  );
}

/** What was picked while Android had killed the app to make room for the camera. */
export async function picturesPickedBeforeRestart(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? urisOf(result) : [];
}

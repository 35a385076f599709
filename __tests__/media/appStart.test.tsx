import { screen } from '@testing-library/react-native';
import { launchApp, loadedEditor, tap } from '../support/app';

function mockLoading(name: string) {
  (globalThis.loadedLibraries ??= []).push(name);
  return { RecordingPresets: {}, requestRecordingPermissionsAsync: async () => ({ granted: false }) };
}

jest.mock('@shopify/react-native-skia', () => mockLoading('Skia'));
jest.mock('expo-audio', () => mockLoading('expo-audio'));
jest.mock('expo-camera', () => mockLoading('expo-camera'));
jest.mock('expo-image-manipulator', () => mockLoading('expo-image-manipulator'));
jest.mock('expo-image-picker', () => mockLoading('expo-image-picker'));
jest.mock('expo-video', () => mockLoading('expo-video'));
jest.mock('expo-video-thumbnails', () => mockLoading('expo-video-thumbnails'));
jest.mock('react-native-compressor', () => mockLoading('react-native-compressor'));

it('loads no camera, player or canvas code until it is used', async () => {
  await launchApp();
  await tap('Add');
  await tap('New note');
  await loadedEditor();
  await tap('Insert');
  expect(globalThis.loadedLibraries).toBeUndefined();
  await tap('Audio recording');
  await screen.findByLabelText('Open settings');
  expect(globalThis.loadedLibraries).toEqual(['expo-audio']);
});

/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup';
import { readdirSync, readFileSync } from 'node:fs';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';
import { ImageManipulator } from 'expo-image-manipulator';
import { pngOf } from '../../src/device/ink';
import { scanPicture } from '../../src/services/scan';
import { phoneDisk } from '../support/phoneDisk';

const SIZE = { width: 40, height: 40 };

const imageAt = (uri: string) =>
  Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(readFileSync(phoneDisk.pathOf(uri))));

// The usual fakes hold no pixels. These convert real ones, and find a letter wherever there is contrast.
jest.spyOn(ImageManipulator, 'manipulate').mockImplementation((source) => {
  const image = source.image ?? imageAt(source);
  const saveAsync = async ({ format }) => ({
    uri: phoneDisk.put('cache', `copy.${format}`, image.encodeToBytes(ImageFormat[format.toUpperCase()])),
  });
  return {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ ...SIZE, image, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
});
jest.spyOn(TextRecognition, 'recognize').mockImplementation(async (uri) => {
  const layout = { ...SIZE, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const reds = imageAt(uri)
    .readPixels(0, 0, layout)
    .filter((_value, index) => index % 4 === 0);
  return { text: Math.max(...reds) - Math.min(...reds) > 128 ? 'o' : '', blocks: [] };
});

it.each([
  ['dark letters', ['#000000'], 'o'],
  ['light letters', ['#ffffff'], 'o'],
  ['no letters', [], ''],
])('scans a transparent PNG with %s, and leaves no copy', async (_letters, colours, text) => {
  const strokes = colours.map((colour) => ({ tool: 'pen', colour, width: 16, points: [[20, 20]] }));
  const uri = phoneDisk.put('cache', 'picked.png', Buffer.from(pngOf({ ...SIZE, strokes }), 'base64'));
  expect(await scanPicture(uri, 'Latin')).toBe(text);
  expect(readdirSync(phoneDisk.folder('cache'))).toEqual([]);
});

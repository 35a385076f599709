/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup';
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DryInk } from '../../src/device/dryInk';
import { pngOf } from '../../src/device/ink';
import {
  historyAfter,
  NO_HISTORY,
  parseSketch,
  strokesAfter,
  TOOLS,
  type Stroke,
} from '../../src/model/sketch';
import { launchApp, onPhoneNotebook, tap } from '../support/app';
import { phoneDisk } from '../support/phoneDisk';
import { storedFiles } from '../support/phoneMedia';

const line = (y: number, change: Partial<Stroke> = {}): Stroke => ({
  tool: 'pen',
  colour: '#000000',
  width: 4,
  points: [
    [10, y],
    [90, y],
  ],
  ...change,
});
const [saved, first, second] = [line(10), line(20), line(30)];
const sheetOf = (strokes: unknown[]) => ({ width: 100, height: 100, strokes });

it.each([
  [
    [first, second, 'undo'],
    [saved, first],
  ],
  [[first, 'undo', 'undo', 'undo'], [saved]],
  [
    [first, 'undo', 'redo', 'redo'],
    [saved, first],
  ],
  [
    [first, 'undo', second, 'redo'],
    [saved, second],
  ],
  [[first, 'clear', second], [second]],
  [
    [first, 'clear', 'undo'],
    [saved, first],
  ],
])('undoes, redoes and clears: case %#', (acts, strokes) => {
  expect(strokesAfter([saved], acts.reduce(historyAfter, NO_HISTORY))).toEqual(strokes);
});

it('reads back the strokes that it saved', () => {
  expect(parseSketch(JSON.stringify(sheetOf([first])))).toEqual(sheetOf([first]));
});

it.each(
  [
    null,
    [],
    { paths: [] },
    sheetOf([null]),
    sheetOf([line(1, { tool: 'spray' })]),
    { ...sheetOf([]), width: 1e6 },
  ].map((form) => [form]),
)('refuses %j as strokes', (form) =>
  expect(() => parseSketch(form && JSON.stringify(form))).toThrow('strokesUnreadable'),
);

it.each([
  ['transparent', undefined, [0, 0, 0, 0], [0, 0, 0, 102]],
  ['on paper', '#ffffff', [255, 255, 255, 255], [153, 153, 153, 255]],
])('makes a PNG that is %s, where the eraser takes only ink', (_name, paper, blank, marked) => {
  const strokes = [line(20), line(20, { tool: 'eraser', points: [[70, 20]] }), line(70, { tool: 'marker' })];
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(pngOf(sheetOf(strokes), paper)));
  const onePixel = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const at = (x: number, y: number) => [...image.readPixels(x, y, onePixel)];
  expect([at(30, 20), at(70, 20), at(50, 45), at(50, 70)]).toEqual([[0, 0, 0, 255], blank, blank, marked]);
});

it('makes the same picture from dried ink as from the strokes, through any undo, redo and clear', () => {
  const stroke = fc.tuple(fc.nat(100), fc.constantFrom(...TOOLS)).map(([y, tool]) => line(y, { tool }));
  const bursts = fc.oneof(
    fc.array(stroke, { maxLength: 40, size: 'max' }),
    fc.tuple(fc.nat(20), fc.constantFrom('undo', 'redo')).map(([times, act]) => Array(times).fill(act)),
    fc.constant(['clear']),
  );
  const check = (work) => {
    const dryInk = new DryInk();
    let history = NO_HISTORY;
    const sketch = () => sheetOf(strokesAfter([saved], history));
    for (const burst of work) {
      for (const step of burst) {
        history = historyAfter(history, step);
        dryInk.inkOf(sketch());
      }
      expect(pngOf(dryInk.inkOf(sketch()))).toBe(pngOf(sketch()));
    }
    dryInk.release();
  };
  fc.assert(fc.property(fc.array(bursts), check), { seed: 1, numRuns: 20 });
});

it('draws only the latest strokes of a full sheet for a new stroke or an Undo', () => {
  const strokes = Array.from({ length: 550 }, (_, index) => line(index % 100));
  const dryInk = new DryInk();
  dryInk.inkOf(sheetOf(strokes.slice(0, 500)));
  const traced = jest.spyOn(Skia.PathBuilder, 'Make');
  for (let count = 501; count <= 550; count++) {
    for (const shown of [count, count - 5, count])
      expect(dryInk.inkOf(sheetOf(strokes.slice(0, shown))).strokes.length).toBeLessThanOrEqual(16);
  }
  expect(traced).toHaveBeenCalledTimes(45);
  traced.mockRestore();
});

it('keeps the strokes on the board when the disk is full, and saves them once there is room', async () => {
  await launchApp();
  await tap('Add');
  await tap('Drawing');
  const halfSize = { nativeEvent: { layout: { width: 540, height: 810 } } };
  fireEvent(await screen.findByTestId('ink-sheet'), 'layout', halfSize);
  act(() =>
    fireGestureHandler(getByGestureTestId('ink'), [
      { x: 10, y: 20 },
      { x: 50, y: 60 },
    ]),
  );
  phoneDisk.beforeChange = (action) => {
    if (action === 'write') throw new Error('ENOSPC');
  };
  await tap('Save');
  await screen.findByText(/Storage is full/);

  phoneDisk.beforeChange = () => undefined;
  await tap('Save');
  await waitFor(() => expect(screen.queryAllByTestId('ink-sheet').length).toBe(0));
  const [{ localUri, strokesJson }] = await onPhoneNotebook((db) => db.all('SELECT * FROM attachments'));
  expect(storedFiles()).toEqual([localUri]);
  expect(parseSketch(strokesJson).strokes[0].points.at(-1)).toEqual([100, 120]);
});

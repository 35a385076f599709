import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Appearance, AppState, BackHandler } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { App } from '../App';
import { trashNote } from '../src/db/noteFiling';
import { listNotes } from '../src/db/noteReads';
import { listTrash } from '../src/db/trashTable';
import { launchApp, loadedEditor, onPhoneNotebook, tap } from './support/app';
import { phoneDisk } from './support/phoneDisk';
import { writeTextNote } from './support/textNote';

const DAY = 86_400_000;
const storedTitles = async () => (await onPhoneNotebook(listNotes)).map(({ shownTitle }) => shownTitle);

async function typeInNewNote(text: string) {
  await launchApp();
  await tap('Add');
  await tap('New note');
  const editor = await loadedEditor();
  editor.commands.insertContent(text);
  return editor;
}

describe('the editor saves and closes on', () => {
  const backListeners = jest.spyOn(BackHandler, 'addEventListener');
  const swipe = [{ state: State.BEGAN }, { state: State.ACTIVE }, { state: State.END, translationX: 120 }];
  it.each([
    ['its Back button', () => tap('Back')],
    ["Android's back button", () => act(() => backListeners.mock.lastCall![1]())],
    ["iOS's edge swipe", () => fireGestureHandler(getByGestureTestId('edge-swipe'), swipe)],
  ])('%s', async (_way, goBack) => {
    await typeInNewNote('room 214');
    await goBack();
    expect(await screen.findByText('room 214')).toBeVisible();
    expect(await storedTitles()).toEqual(['room 214']);
  });
});

it('saves at once when the app leaves the foreground', async () => {
  await typeInNewNote('call back');
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([type]) => type === 'change');
  const timers = jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => 0);
  listeners.forEach(([, listener]) => listener('inactive'));
  for (let turn = 0; turn < 10; turn++) await new Promise(setImmediate);
  timers.mockRestore();
  expect(await storedTitles()).toEqual(['call back']);
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'brings the text back after %s',
  async (death) => {
    const first = await typeInNewNote('survivor');
    await waitFor(() => expect(screen.getByLabelText('Undo')).toBeEnabled());
    fireEvent(screen.getByTestId('web-view'), death);
    await waitFor(async () => expect((await loadedEditor()) === first).toBe(false));
    expect((await loadedEditor()).getText()).toBe('survivor');
  },
);

it('purges at start only what is past the retention', async () => {
  await onPhoneNotebook(async (db) => {
    for (const days of [29, 31]) {
      await writeTextNote(db, `${days} days`);
      await trashNote(db, `${days} days`, Date.now() - days * DAY);
    }
  });
  await launchApp();
  await tap('Menu');
  await tap('Trash');
  expect(await screen.findByText('1 day left')).toBeVisible();
  expect(await onPhoneNotebook(listTrash)).toMatchObject([{ title: '29 days' }]);
});

describe('a database that will not open', () => {
  const fromNewerRelease = (file: Buffer) => Buffer.from(file).fill(99, 63, 64);
  it.each([
    ['emptied', () => Buffer.alloc(0), /is damaged/],
    ['zeroed', (file: Buffer) => Buffer.alloc(file.length), /is damaged/],
    ['cut short', (file: Buffer) => file.subarray(0, file.length / 2), /is damaged/],
    ['overwritten after its first page', (file: Buffer) => Buffer.from(file).fill(7, 4096), /is damaged/],
    ['from a newer release', fromNewerRelease, /newer version/],
  ])('because it is %s gets the retry screen, and is not written to', async (_name, damage, cause) => {
    await onPhoneNotebook((db) => writeTextNote(db, 'Lab'));
    const path = join(phoneDisk.folder('document/SQLite'), 'notebook.db');
    const whole = readFileSync(path);
    writeFileSync(path, damage(whole));

    render(<App />);
    expect(await screen.findByText(cause)).toBeVisible();
    expect(readFileSync(path).equals(damage(whole))).toBe(true);

    writeFileSync(path, whole);
    await tap('Retry');
    expect(await screen.findByText('Lab')).toBeVisible();
  });
});

it("gives the chosen theme to the phone's own pickers and keyboard", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchApp();
  for (const label of ['Menu', 'Settings', 'Dark']) await tap(label);
  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
  await tap('System');
  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('unspecified'));
});

import { existsSync, readdirSync } from 'node:fs';
import { act, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { openLink } from 'expo-linking';
import { forgetShares, shareOnAndroid, shareOnIos } from 'expo-share-intent';
import { Platform } from 'react-native';
import { App } from '../../App';
import { listNotes, readContent } from '../../src/db/noteReads';
import { useInbox } from '../../src/device/inbox';
import { hideNotice } from '../../src/store/notices';
import { launchApp, loadedEditor, onPhoneNotebook, tap } from '../support/app';
import { openLabNote } from '../support/openNote';
import { phoneDisk } from '../support/phoneDisk';
import { fakeBytes, storedFiles } from '../support/phoneMedia';

const picture = (width: number, fileName = 'image.png') => ({
  fileName,
  mimeType: 'image/png',
  content: fakeBytes({ format: 'png', width, height: 10 }),
});
const textFile = (content: string | Uint8Array) => ({ fileName: 'a.txt', mimeType: 'text/plain', content });

const storedNotes = () =>
  onPhoneNotebook(async (db) => {
    const notes = await Promise.all((await listNotes(db)).map(({ id }) => readContent(db, id)));
    return notes.map(({ title, plainText }) => [title, plainText]).sort();
  });
const storedWidths = async () =>
  (await onPhoneNotebook((db) => db.all('SELECT width FROM attachments ORDER BY width'))).map(
    ({ width }) => width,
  );
const emptied = (folder: string) => waitFor(() => expect(readdirSync(phoneDisk.folder(folder))).toEqual([]));

function failAsFullDisk() {
  throw new Error('database or disk is full');
}

afterEach(() => {
  forgetShares();
  hideNotice();
});

describe.each([
  ['android', shareOnAndroid, 'cache/expo-share-intent'],
  ['ios', shareOnIos, 'Shared/AppGroup/notes'],
])('a share on %s', (platform, share, copies) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  it('at a cold start becomes one note, with its caption, text file and picture', async () => {
    share({ text: 'From the market', files: [picture(1), textFile('\uFEFFŁódź café')] });
    render(<App />);
    expect((await loadedEditor()).getText()).toContain('From the market');
    await emptied(copies);
    expect(await storedNotes()).toEqual([['', 'From the market\nŁódź café']]);
    expect(await storedWidths()).toEqual([1]);
  });

  it('during editing loses neither note, and one that cannot be taken gets a message', async () => {
    const editor = await openLabNote('room');
    for (const [parts, message] of [
      [{ text: 'word '.repeat(250_000) }, /holds up to 1,000,000 characters/],
      [{ files: [{ fileName: 'a.pdf', mimeType: 'application/pdf', content: '%PDF' }] }, /Only text, links/],
      [{ files: [textFile(Buffer.from('café', 'latin1'))] }, /not saved as UTF-8/],
      [{ files: [textFile('')] }, /is empty/],
    ]) {
      share(parts);
      await screen.findByText(message);
    }
    editor.commands.insertContent(' 214');
    share({ text: 'Address\n1 Main Street' });
    await waitFor(() => expect(editor.getText()).toContain('Main Street'));
    expect(await storedNotes()).toEqual([
      ['', 'Address\n1 Main Street'],
      ['Lab', 'room 214'],
    ]);
    await emptied(copies);
  });

  it('waits while the notebook will not open', async () => {
    phoneDisk.beforeStatement = failAsFullDisk;
    share({ text: 'Milk' });
    render(<App />);
    await screen.findByLabelText('Retry');
    phoneDisk.beforeStatement = () => undefined;
    await tap('Retry');
    expect((await loadedEditor()).getText()).toContain('Milk');
  });

  it('that the disk has no room to save gets a message, and leaves no file', async () => {
    await launchApp();
    phoneDisk.beforeStatement = (statement) =>
      /INTO notes\b/.test(statement) ? failAsFullDisk() : undefined;
    act(() => share({ files: [picture(1)] }));
    await screen.findByText(/Storage is full/);
    await emptied(copies);
    expect(storedFiles()).toEqual([]);
  });

  it('is passed on once with its own caption, through a slow save, a second app and a remount', async () => {
    let finishSaving;
    const saving = new Promise<void>((resolve) => (finishSaving = resolve));
    const receive = jest.fn(() => saving);
    const mount = () => renderHook(() => useInbox(receive));
    const send = async (parts: object) => {
      act(() => share(parts));
      await new Promise(setImmediate);
      await new Promise(setImmediate);
    };
    const first = mount();
    await send({ text: 'One', files: [picture(1, '1.png')] });
    await send({ files: [picture(2, '2.png')] });
    mount();
    await send({ text: 'Milk' });
    first.unmount();
    mount();
    finishSaving();
    await send({ text: 'Milk' });
    await send({ text: 'Last' });
    await waitFor(() => expect(receive).toHaveBeenLastCalledWith(expect.objectContaining({ text: 'Last' })));
    expect(receive.mock.calls.map(([{ text, files }]) => [text, ...files.map(({ name }) => name)])).toEqual([
      ['One', '1.png'],
      ['', '2.png'],
      ['Milk'],
      ['Milk'],
      ['Last'],
    ]);
  });
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('shares that come while the notebook opens are all kept, with subject and title', async () => {
    shareOnAndroid({ subject: 'Soup', title: 'Soup', text: 'https://example.com/soup' });
    shareOnAndroid({ subject: 'Trip', title: 'Day 2', text: ['Pier', 'Fort'], files: [picture(1)] });
    await new Promise(setImmediate);
    render(<App />);
    await screen.findByDisplayValue('Soup');
    expect(await storedNotes()).toEqual([
      ['Soup', 'https://example.com/soup'],
      ['Trip Day 2', 'Pier\nFort'],
    ]);
    shareOnAndroid({});
    await screen.findByText(/could not be read/);
  });

  it("every file is kept, whatever its name and place, and only the sender's stay behind", async () => {
    await launchApp();
    const elsewhere = [
      { ...picture(4), ownPath: '/document/acc=1;doc=7' },
      { ...picture(5), failsToCopy: true, hidesSize: true },
    ];
    shareOnAndroid({ files: [picture(1), picture(2), picture(3, 'Bill #7, 100% [paid].png'), ...elsewhere] });
    await screen.findByText('Saved as a new note');
    await emptied('cache/expo-share-intent');
    expect(await storedWidths()).toEqual([1, 2, 3, 4, 5]);
    expect(readdirSync(phoneDisk.folder('provider'))).toHaveLength(5);
  });

  it('a file that filled the disk gets a message, and its half-written copy goes', async () => {
    await launchApp();
    phoneDisk.freeBytes = 0;
    shareOnAndroid({ files: [{ ...picture(1), failsToCopy: true }] });
    await screen.findByText(/too large/);
    await emptied('cache/expo-share-intent');
  });

  it('nothing is deleted at a path that the sender names', async () => {
    const own = phoneDisk.pathOf(phoneDisk.put('document/mine', 'a.png', picture(1).content));
    const ownPath = `${phoneDisk.folder('cache/expo-share-intent')}/../../document/mine/a.png`;
    shareOnAndroid({ files: [{ ...picture(1), ownPath }, picture(2)] });
    render(<App />);
    await screen.findByText('Saved as a new note');
    await emptied('cache/expo-share-intent');
    expect(existsSync(own)).toBe(true);
  });

  it('a share that the library fails on gets one message, and does not block the next', async () => {
    const receive = jest.fn(async () => undefined);
    shareOnAndroid({ makesLibraryThrow: true });
    renderHook(() => useInbox(receive));
    await waitFor(() => expect(receive).toHaveBeenCalled());
    shareOnAndroid({ text: 'Milk' });
    await waitFor(() => expect(receive.mock.calls).toMatchObject([[null], [{ text: 'Milk' }]]));
  });
});

describe('on iOS', () => {
  const received = async (afterMount = () => undefined) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const receive = jest.fn(async () => undefined);
    renderHook(() => useInbox(receive));
    act(afterMount);
    await waitFor(() => expect(receive).toHaveBeenCalled());
    return receive.mock.calls.flat();
  };

  it.each([
    ['never comes', null],
    ['comes late', 'allonenote://dataUrl=allonenoteShareKey?nonce=1#text'],
  ])('a share whose link %s arrives once', async (_, link) => {
    shareOnIos({ text: 'Milk' });
    openLink(null);
    expect(await received(() => openLink(link))).toMatchObject([{ text: 'Milk' }]);
  });

  it('a page is saved under its own address, not its <base>, with its title once', async () => {
    const meta = JSON.stringify({ title: 'Soup', pageUrl: 'https://example.com/soup' });
    shareOnIos({ text: 'Soup', weburls: [{ url: 'https://example.com/', meta }] });
    expect(await received()).toMatchObject([{ title: 'Soup', text: 'https://example.com/soup' }]);
  });

  it('a share that cannot be parsed is reported', async () => {
    shareOnIos({ weburls: [{ url: 'https://example.com/', meta: '{' }] });
    expect(await received()).toEqual([null]);
  });

  it('a part that the extension skipped gets a message, and the rest is kept', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    shareOnIos({ text: 'Pier', files: [{ ...picture(1), failsToCopy: true }] });
    render(<App />);
    await screen.findByText(/Part of what was shared could not be read/);
    expect(await storedNotes()).toEqual([['', 'Pier']]);
  });
});

it('on iOS keeps text, every link and files together, and leaves no copy', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const content = fakeBytes({ format: 'mov', width: 640, height: 360, seconds: 2, bytes: 4000 });
  shareOnIos({
    text: 'See https://example.com/a',
    weburls: [
      { url: 'https://example.com/a', meta: '' },
      { url: 'https://example.com/b', meta: '{"title":"Soup"}' },
      { url: 'https://example.com/c', meta: '' },
    ],
    files: [{ fileName: 'a.mov', mimeType: 'video/quicktime', content }, picture(1, 'screenshot_1F-2.png')],
  });
  render(<App />);
  await emptied('Shared/AppGroup/notes');
  await waitFor(() => expect(storedFiles().join()).not.toContain('.mov'));
  expect(await storedWidths()).toEqual([1, 640]);
  expect(await storedNotes()).toEqual([
    ['Soup', 'See https://example.com/a\nhttps://example.com/b\nhttps://example.com/c'],
  ]);
});

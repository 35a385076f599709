import { readdirSync } from 'node:fs';
import { network } from '@react-native-community/netinfo';
import { mlKit } from '@react-native-ml-kit/text-recognition';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { shareOnIos } from 'expo-share-intent';
import { listNotes, readContent } from '../../src/db/noteReads';
import { launchApp, onPhoneNotebook, tap } from '../support/app';
import { block, doc, p } from '../support/bodies';
import { openLabNote, pressButton, storedLabNote } from '../support/openNote';
import { phoneDisk } from '../support/phoneDisk';
import { fakeFile, phoneMedia, resetPhoneMedia } from '../support/phoneMedia';
import { writeTextNote } from '../support/textNote';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const offerPage = () => (phoneMedia.picks = [fakeFile({ format: 'heic', width: 400, height: 300 })]);

beforeEach(() => {
  resetPhoneMedia();
  offerPage();
  mlKit.textByScript = { Latin: 'Total 12.40\nThank you' };
});

const result = () => screen.findByLabelText('Recognized text');
const closed = () =>
  waitFor(() => expect(screen.queryAllByText(/^(Scan text|Choose a note)$/)).toHaveLength(0));

async function scanFromHome(source = 'Gallery') {
  await launchApp();
  await tap('Add');
  await tap('Scan text');
  await pressButton(source);
}

it('acceptance check 5: OCR offline', async () => {
  network.isConnected = false;
  await openLabNote('Receipt');
  await tap('Insert');
  await tap('OCR text');
  await pressButton('Camera');
  expect(await result()).toHaveDisplayValue('Total 12.40\nThank you');
  fireEvent.changeText(await result(), 'Total 12.48\nThank you');
  // A share that arrives meanwhile must not take the open note's place.
  shareOnIos({ text: 'shared' });
  await screen.findByText('Saved as a new note');
  await tap('Insert into note');
  await closed();
  expect((await storedLabNote()).plainText).toBe('Receipt\nTotal 12.48\nThank you');
  expect(readdirSync(phoneDisk.folder('cache'))).toEqual([]);
});

it.each([
  ['Insert into note', ['Receipt\nTotal 12.40\nThank you']],
  ['New note', ['Receipt', 'Total 12.40\nThank you']],
])(
  '%s hands the text over once when the save fails, and the editor saves it on Retry',
  async (choice, texts) => {
    await openLabNote('Receipt');
    await tap('Insert');
    await tap('OCR text');
    await pressButton('Gallery');
    await result();
    phoneDisk.beforeStatement = () => {
      throw new Error('database or disk is full');
    };
    await tap(choice);
    await closed();
    await screen.findByText('Not saved');
    phoneDisk.beforeStatement = () => undefined;
    await pressButton('Retry');
    await waitFor(() => expect(screen.queryAllByText('Not saved')).toHaveLength(0));
    const stored = await onPhoneNotebook(async (db) =>
      Promise.all((await listNotes(db)).map(({ id }) => readContent(db, id))),
    );
    expect(stored.map(({ plainText }) => plainText).sort()).toEqual(texts);
  },
);

it('says when it finds no text, reads another script, copies, and makes a new note', async () => {
  mlKit.textByScript = { Chinese: '预算会议' };
  await scanFromHome();
  expect(await screen.findByText('No text found in this image')).toBeVisible();
  expect(screen.queryByLabelText('Insert into note')).toBeNull();
  await tap(/^Script: Latin/);
  await tap('Chinese');
  offerPage();
  await pressButton('Gallery');
  await pressButton('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('预算会议');
  await tap('New note');
  await closed();
  expect(await onPhoneNotebook(listNotes)).toMatchObject([{ shownTitle: '预算会议' }]);
});

it('from Home inserts into a chosen note, and keeps the text when that one is read-only', async () => {
  await onPhoneNotebook(async (db) => {
    await writeTextNote(db, 'Lab', 'Receipt');
    await writeTextNote(db, 'Locked', '', { body: doc(block('table')(p('cell'))) });
  });
  await scanFromHome();
  await tap('Insert into note');
  fireEvent.press(await screen.findByText('Locked'));
  await screen.findByText('This note is read-only');
  fireEvent.press(await screen.findByText('Lab'));
  await closed();
  expect((await storedLabNote()).plainText).toBe('Receipt\nTotal 12.40\nThank you');
});

it('keeps corrections through a denied camera and a damaged picture, and asks before Back drops them', async () => {
  await scanFromHome();
  fireEvent.changeText(await result(), 'corrected');
  phoneMedia.allows.camera = false;
  await pressButton('Camera');
  await pressButton('Discard');
  await screen.findByLabelText('Open settings');
  await tap('Cancel');
  phoneMedia.picks = ['file:///gone.jpg'];
  await pressButton('Gallery');
  await pressButton('Discard');
  await screen.findByText(/could not be read/);
  expect(await result()).toHaveDisplayValue('corrected');
  await tap('Back');
  await tap('Discard');
  await closed();
  expect(await onPhoneNotebook(listNotes)).toEqual([]);
});

import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { audioSession } from 'expo-audio';
import { camera } from 'expo-camera';
import { videoPlayers } from 'expo-video';
import { Linking, Platform } from 'react-native';
import { webView } from 'react-native-webview';
import { App } from '../../App';
import { listNotes } from '../../src/db/noteReads';
import { writeNote } from '../../src/db/noteWrites';
import { documents } from '../../src/device/files';
import { noteWithMedia, takeInMedia } from '../../src/services/media/intake';
import { pickingFor, placeSurely } from '../../src/services/media/interruptions';
import { hideNotice } from '../../src/store/notices';
import { launchApp, loadedEditor, onPhoneNotebook, tap } from '../support/app';
import { phoneDisk } from '../support/phoneDisk';
import { fakeFile, phoneMedia, resetPhoneMedia, storedFiles } from '../support/phoneMedia';
import { writeTextNote } from '../support/textNote';

const PHOTO = { format: 'jpeg', width: 4000, height: 3000 };

const rows = () => onPhoneNotebook((db) => db.all('SELECT * FROM attachments'));
const until = (isSo: () => unknown) => waitFor(() => expect(Boolean(isSo())).toBe(true));
const inPage = (selector: string) => [...(webView.page?.window.document?.querySelectorAll(selector) ?? [])];

async function tapInPage(label: string, index = 0) {
  await until(() => inPage(`[aria-label="${label}"]`)[index]);
  inPage(`[aria-label="${label}"]`)[index].click();
}

async function addFromHome(choice: string) {
  await launchApp();
  await tap('Add');
  await tap(choice);
}

async function expectNothingKept() {
  expect([await onPhoneNotebook(listNotes), storedFiles()]).toEqual([[], []]);
}

/** Opens a note with two voice memos and a video. */
async function openRecordings() {
  const take = (kind: string) =>
    takeInMedia(
      { uri: fakeFile({ format: 'mp4', seconds: 20, width: 640, height: 360 }), how: 'move' },
      { kind, mimeType: `${kind}/mp4` },
    );
  const media = [await take('audio'), await take('audio'), await take('video')];
  await onPhoneNotebook((db) => writeNote(db, { title: 'Lecture', ...noteWithMedia(media) }, Date.now()));
  await launchApp();
  fireEvent.press(await screen.findByText('Lecture'));
  return media;
}

beforeEach(hideNotice);
afterEach(resetPhoneMedia);

describe('a voice memo', () => {
  it('acceptance check 3: audio recording', async () => {
    await addFromHome('Voice memo');
    await screen.findByText('Recording');
    audioSession.recorder.startedAt = Date.now() - 5000;
    fireEvent.press(screen.getByLabelText('Stop'));
    await tapInPage('Play');
    expect(inPage('.media')[0].textContent).toMatch(/0:0[56]/);
    await until(() => [...audioSession.players][0]?.playing);
    expect(await rows()).toMatchObject([
      { kind: 'audio', mimeType: 'audio/mp4', localUri: storedFiles()[0] },
    ]);
    expect([...phoneMedia.asked]).toEqual(['microphone']);
  });

  it("goes in at the cursor on Android, where the page must answer from under the recorder's screen", async () => {
    const android = jest.replaceProperty(Platform, 'OS', 'android');
    await addFromHome('New note');
    const editor = await loadedEditor();
    editor.chain().insertContent('<p>before</p><p>after</p>').setTextSelection(7).run();
    for (const label of ['Insert', 'Audio recording']) await tap(label);
    await screen.findByText('Recording');
    await tap('Stop');
    await until(() => inPage('[aria-label="Play"]')[0]);
    expect(inPage('.ProseMirror')[0].textContent).toMatch(/^before.+after$/);
    android.restore();
  });

  it('can outlast a locked screen on a new Android phone, which first has to allow its notification', async () => {
    const android = jest.replaceProperty(Platform, 'OS', 'android');
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
    phoneMedia.allows.backgroundRecording = false;
    await addFromHome('Voice memo');
    await screen.findByText('Recording');
    expect(audioSession.mode.allowsBackgroundRecording).toBe(true);
    await tap('Stop');
    await until(() => inPage('[aria-label="Play"]')[0]);
    android.restore();
    version.mockRestore();
  });

  it('acceptance check 4: microphone denied', async () => {
    phoneMedia.allows.microphone = false;
    await addFromHome('Voice memo');
    await screen.findByText(/needs the microphone/);
    await tap('Open settings');
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
    await expectNothingKept();
  });

  it('reaches its note at the next start, once, when the app was killed between its file and its row', async () => {
    await onPhoneNotebook((db) => writeTextNote(db, 'Lecture'));
    const taken = await takeInMedia(
      { base64: 'AAAA' },
      { kind: 'audio', mimeType: 'audio/mp4', durationMs: 3_600_000 },
    );
    const media = { ...taken, localUri: 'media/from-the-last-run.m4a' };
    await documents.move(taken.localUri, media.localUri);
    for (let start = 0; start < 2; start++) {
      await new Promise((killed) => {
        const editor = { open: () => new Promise(killed) };
        void placeSurely({ editor }, { media, place: { noteId: 'Lecture', folderId: null } });
      });
      render(<App />);
      await waitFor(async () => expect(await documents.list('placing')).toEqual([]));
      screen.unmount();
    }
    const [{ bodyJson }] = await onPhoneNotebook((db) => db.all('SELECT bodyJson FROM noteBodies'));
    expect(bodyJson.match(/"attachment"/g)).toHaveLength(1);
    expect(await rows()).toMatchObject([{ noteId: 'Lecture', localUri: storedFiles()[0], removedAt: null }]);
  });

  it('leaves no note and no file after Discard', async () => {
    await addFromHome('Voice memo');
    await screen.findByText('Recording');
    await tap('Discard');
    fireEvent.press(
      within(await screen.findByLabelText('Discard this recording?')).getByLabelText('Discard'),
    );
    await until(() => !screen.queryByText('Voice memo', { includeHiddenElements: true }));
    await expectNothingKept();
    expect(readdirSync(phoneDisk.folder('document/Audio'))).toEqual([]);
  });
});

it.each(['Voice memo', 'Video'])('%s is refused under 100 MB of free storage', async (choice) => {
  phoneDisk.freeBytes = 99e6;
  await addFromHome(choice);
  expect(await screen.findByText(/Less than 100 MB/)).toBeOnTheScreen();
  expect(phoneMedia.asked.size).toBe(0);
});

describe('a video', () => {
  async function startFilming() {
    await addFromHome('Video');
    await waitFor(() => expect(screen.getByLabelText('Record')).toBeEnabled());
    const record = screen.getByLabelText('Record');
    act(() => [1, 2].forEach(() => fireEvent.press(record)));
    // A slower second tap would land on Stop.
    expect(await screen.findByLabelText('Stop')).toBeDisabled();
    await until(() => camera.recording);
  }

  it('ends at its limit, and is in the note before it is compressed', async () => {
    phoneMedia.compression = 'hangs';
    phoneDisk.freeBytes = 150e6;
    await startFilming();
    expect(camera.recording.options).toEqual({ maxDuration: 600, maxFileSize: 60e6, codec: 'avc1' });
    camera.recording.end();
    await waitFor(() => expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 }));
    expect(await rows()).toMatchObject([
      { mimeType: 'video/quicktime', width: 720, height: 1280, durationMs: 12_000 },
    ]);
    await tap('Back');
    expect(await screen.findByLabelText('Insert')).toBeOnTheScreen();
  });

  it('is kept on Back, and says so when it could not be compressed', async () => {
    phoneMedia.compression = 'fails';
    await startFilming();
    await tap('Back');
    expect(await screen.findByText(/The original is kept/)).toBeOnTheScreen();
    await tapInPage('Full screen');
    await until(() => [...videoPlayers].some(({ playing, isFullScreen }) => playing && isFullScreen));
  });

  it('leaves nothing when the camera does not start', async () => {
    await addFromHome('Video');
    fireEvent(await screen.findByTestId('camera'), 'mountError');
    expect(await screen.findByText(/camera could not be started/)).toBeOnTheScreen();
    expect(screen.queryByTestId('camera')).toBeNull();
    await expectNothingKept();
  });
});

describe('playing', () => {
  const sounding = () => [...audioSession.players, ...videoPlayers];

  it('is one block at a time, resumes where a call paused it, and ends with the note', async () => {
    await openRecordings();
    await tapInPage('Play');
    await until(() => sounding()[0]?.playing);
    sounding()[0].report({ playing: false, currentTime: 7 });
    await until(() => inPage('.media')[0].textContent.includes('0:07 / 0:20'));
    await tapInPage('2×');
    await tapInPage('Play');
    await waitFor(() =>
      expect(sounding()).toMatchObject([{ playing: true, currentTime: 7, playbackRate: 2 }]),
    );

    await tapInPage('Play');
    await waitFor(() =>
      expect(sounding()).toMatchObject([{ playing: true, currentTime: 0, playbackRate: 1 }]),
    );
    await tapInPage('Play video');
    await waitFor(() => expect(sounding()).toMatchObject([{ playing: true, isFullScreen: false }]));
    await until(() => inPage('[aria-label="Pause"]').length === 0);
    await tap('Back');
    await until(() => sounding().length === 0);
  });

  it("lets another app's music go on after a memo, unless a video takes over", async () => {
    await openRecordings();
    const endings = [
      () => sounding()[0].report({ playing: false, didJustFinish: true }),
      () => tapInPage('Pause'),
      () => tapInPage('Play video'),
    ];
    const keptSilent = [];
    for (const end of endings) {
      await tapInPage('Play');
      await until(() => sounding()[0]?.playing);
      await end();
      await until(() => audioSession.players.size === 0);
      keptSilent.push(audioSession.isActive);
    }
    expect(keptSilent).toEqual([false, false, true]);
  });

  it.each([
    ['Play', 0],
    ['Play video', 2],
  ])('a damaged file with %s says so', async (control, index) => {
    const media = await openRecordings();
    writeFileSync(join(phoneDisk.folder('document'), media[index].localUri), 'damaged');
    await tapInPage(control);
    expect(await screen.findByText(/cannot be played/)).toBeOnTheScreen();
    await until(() => sounding().length === 0 && inPage('[aria-label="Play"]').length === 2);
  });
});

describe('a picture', () => {
  async function insertFrom(source: string) {
    for (const label of ['Insert', 'Image', source]) await tap(label);
  }

  it('is added after a denial and a cancel added nothing, and only its id goes into the body', async () => {
    phoneMedia.allows.camera = false;
    await addFromHome('New note');
    await loadedEditor();
    await insertFrom('Gallery');
    await insertFrom('Camera');
    await screen.findByText(/needs the camera/);
    await tap('Cancel');
    await expectNothingKept();

    phoneMedia.picks = [fakeFile(PHOTO)];
    await insertFrom('Gallery');
    await until(() => inPage('img[src^="data:image/jpeg"]')[0]);
    const [{ id }] = await rows();
    const [{ bodyJson }] = await onPhoneNotebook((db) => db.all('SELECT bodyJson FROM noteBodies'));
    expect(JSON.parse(bodyJson).content).toEqual([
      { type: 'attachment', attrs: { id } },
      { type: 'paragraph' },
    ]);
  });

  it.each([
    ['its note', 'Site', 'Site'],
    ['a new note, if its own was still empty,', 'never stored', 'Image'],
  ])('reaches %s after Android killed the app behind the camera', async (_name, noteId, shownTitle) => {
    await onPhoneNotebook((db) => writeTextNote(db, 'Site'));
    await new Promise((opened) => pickingFor(noteId, () => new Promise(opened)));
    phoneMedia.pendingPicks = [fakeFile(PHOTO)];
    render(<App />);
    await until(() => inPage('img[src]')[0]);
    expect((await onPhoneNotebook(listNotes))[0]).toMatchObject({ shownTitle, mediaKinds: ['image'] });
  });
});

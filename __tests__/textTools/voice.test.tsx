import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { speechEngine } from 'expo-speech';
import { phoneRecognizer } from 'expo-speech-recognition';
import { AppState, Linking } from 'react-native';
import { readSettings, writeSettings } from '../../src/db/settingsTable';
import { launchApp, onPhoneNotebook, tap } from '../support/app';
import { chooseFromMore, openLabNote, storedLabNote } from '../support/openNote';

beforeEach(() => {
  speechEngine.spoken = [];
  phoneRecognizer.reset();
});

const stopped = () => waitFor(() => expect(screen.queryAllByLabelText('Stop')).toHaveLength(0));

describe('Read aloud', () => {
  const speaking = (text: string) => waitFor(() => expect(speechEngine.spoken.at(-1)?.text).toBe(text));

  it("marks each sentence to the end, at the saved speed, though the saved voice is another phone's", async () => {
    await onPhoneNotebook((db) => writeSettings(db, { ttsVoice: 'gone', ttsRate: 1.5 }));
    const { view } = await openLabNote('One. Two.\nThree');
    const before = await storedLabNote();
    await chooseFromMore('Read aloud');
    for (const sentence of ['One.', 'Two.', 'Three']) {
      await waitFor(() => expect(view.dom.querySelector('mark')?.textContent).toBe(sentence));
      expect(speechEngine.spoken.at(-1)).toMatchObject({ text: sentence, rate: 1.5, voice: undefined });
      speechEngine.end('onDone');
    }
    await stopped();
    await waitFor(() => expect(view.dom.querySelector('mark')).toBeNull());
    expect(await storedLabNote()).toEqual(before);
  });

  it('ends on Stop, on Dictate, on a failure and on leaving the note', async () => {
    await onPhoneNotebook((db) => writeSettings(db, { ttsVoice: 'en-gb-x-rjs-local' }));
    await openLabNote('One. Two.');
    const fail = () => {
      speechEngine.end('onError');
      return screen.findByText(/could not be read aloud/);
    };
    for (const end of [() => tap('Stop'), () => chooseFromMore('Dictate'), fail, () => tap('Back')]) {
      speechEngine.spoken = [];
      await chooseFromMore('Read aloud');
      await speaking('One.');
      await end();
      await waitFor(() => expect(speechEngine.current).toBeUndefined());
      expect(speechEngine.spoken).toMatchObject([{ voice: 'en-gb-x-rjs-local' }]);
    }
  });

  it('has its voice and speed in Settings, without the voices that need the network', async () => {
    await launchApp();
    await tap('Menu');
    await tap('Settings');
    await tap('Voice: System default');
    await screen.findByLabelText('German (de-DE)');
    expect(screen.getAllByLabelText(/\(..-..\)$/).map(({ props }) => props.accessibilityLabel)).toEqual([
      'British (en-GB)',
      'German (de-DE)',
    ]);
    await act(async () => fireEvent.press(screen.getByLabelText('German (de-DE)')));
    await screen.findByLabelText('Voice: German (de-DE)');
    await tap('Speed: 1×');
    const slowest = await screen.findByLabelText('0.5×');
    await act(async () => fireEvent.press(slowest));
    await screen.findByLabelText('Speed: 0.5×');
    expect(await onPhoneNotebook(readSettings)).toMatchObject({
      ttsVoice: 'de-de-x-nfh-local',
      ttsRate: 0.5,
    });
  });
});

describe('Dictate', () => {
  it('is in the menu only while there is a recognizer', async () => {
    await openLabNote('Buy');
    for (const isAvailable of [false, true]) {
      phoneRecognizer.isAvailable = isAvailable;
      await tap('More');
      await screen.findByLabelText('Read aloud');
      expect(screen.queryAllByLabelText('Dictate')).toHaveLength(Number(isAvailable));
      await tap('Close');
    }
  });

  it('stays on the device, and writes each phrase once, the one after Stop too', async () => {
    const editor = await openLabNote('Buy');
    await chooseFromMore('Dictate');
    await screen.findByText('Listening…');
    expect(phoneRecognizer.listening).toMatchObject({ lang: 'en-US', requiresOnDeviceRecognition: true });
    phoneRecognizer.hear('mill');
    phoneRecognizer.hear('milk.', true);
    phoneRecognizer.hear(' And ex');
    phoneRecognizer.lastWords = ' And eggs.';
    await tap('Stop');
    await waitFor(() => expect(editor.getText()).toBe('Buy milk. And eggs.'));
  });

  it('keeps the words so far when the recognizer fails or the note is left', async () => {
    await openLabNote('Buy');
    await chooseFromMore('Dictate');
    await screen.findByText('Listening…');
    phoneRecognizer.hear('milk');
    phoneRecognizer.end('interrupted');
    await screen.findByText('Dictation stopped. Try again.');
    await chooseFromMore('Dictate');
    await screen.findByText('Listening…');
    phoneRecognizer.hear('and eggs');
    await tap('Back');
    await waitFor(() => expect(phoneRecognizer.listening).toBeUndefined());
    expect((await storedLabNote()).plainText).toBe('Buy milk and eggs');
  });

  it('ends when the app goes to the background', async () => {
    await openLabNote('Buy');
    await chooseFromMore('Dictate');
    await screen.findByText('Listening…');
    const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
    await act(async () => onAppState('background'));
    await waitFor(() => expect(phoneRecognizer.listening).toBeUndefined());
  });

  it('asks before any audio leaves the phone', async () => {
    phoneRecognizer.installedLocales = [];
    await openLabNote('Buy');
    await chooseFromMore('Dictate');
    await tap('Cancel');
    await chooseFromMore('Dictate');
    await screen.findByText('Dictate over the internet?');
    expect(phoneRecognizer.listening).toBeUndefined();
    await tap('Continue');
    await waitFor(() =>
      expect(phoneRecognizer.listening).toMatchObject({ requiresOnDeviceRecognition: false }),
    );
  });

  it('explains a denied permission, and leaves the note unchanged', async () => {
    phoneRecognizer.isPermitted = false;
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const editor = await openLabNote('Buy');
    await chooseFromMore('Dictate');
    await tap('Open settings');
    await waitFor(() => expect(openSettings).toHaveBeenCalled());
    expect(phoneRecognizer.listening).toBeUndefined();
    expect(editor.getText()).toBe('Buy');
  });
});

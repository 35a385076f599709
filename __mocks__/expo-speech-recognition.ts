import { EventEmitter } from 'node:events';

const events = new EventEmitter();

const newPhone = () => ({
  isAvailable: true,
  installedLocales: ['en-US'],
  isPermitted: true,
  /** The options of the recognition that is running. */
  listening: undefined as object | undefined,
  /** The final result that follows Stop. */
  lastWords: '',
});

export const phoneRecognizer = {
  ...newPhone(),
  reset: () => Object.assign(phoneRecognizer, newPhone()),
  hear: (transcript: string, isFinal = false) =>
    events.emit('result', { isFinal, results: [{ transcript }] }),
  end(error?: string) {
    if (error) events.emit('error', { error });
    phoneRecognizer.listening = undefined;
    events.emit('end', null);
  },
};

const permission = async () => ({ granted: phoneRecognizer.isPermitted });

export const ExpoSpeechRecognitionModule = {
  isRecognitionAvailable: () => phoneRecognizer.isAvailable,
  supportsOnDeviceRecognition: () => true,
  getSupportedLocales: async () => ({
    locales: ['de-DE', 'en-US'],
    installedLocales: phoneRecognizer.installedLocales,
  }),
  requestPermissionsAsync: permission,
  requestMicrophonePermissionsAsync: permission,
  start: (options: object) => void (phoneRecognizer.listening = options),
  stop: () =>
    setImmediate(() => {
      if (phoneRecognizer.lastWords) phoneRecognizer.hear(phoneRecognizer.lastWords, true);
      phoneRecognizer.end();
    }),
  addListener: (name: string, listener: () => void) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
};

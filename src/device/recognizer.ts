import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Refusal } from '../model/refusal';

interface Recognition {
  language: string;
  /** False when the audio may go to Apple's or Google's servers. */
  isOnDevice: boolean;
}

const REASONS: Partial<Record<ExpoSpeechRecognitionErrorCode, string>> = {
  'not-allowed': 'dictationDenied',
  'service-not-allowed': 'dictationOff',
  'language-not-supported': 'dictationLanguage',
  'no-speech': 'nothingHeard',
  'speech-timeout': 'nothingHeard',
  network: 'offline',
};

/** The answer can change from one moment to the next. */
export function hasRecognizer(): boolean {
  return recognizer.isRecognitionAvailable();
}

/** How the device would recognize its own language. */
export async function availableRecognition(): Promise<Recognition> {
  const { languageCode, languageTag } = getLocales()[0];
  const none: string[] = [];
  const { locales, installedLocales } = await recognizer
    .getSupportedLocales({})
    .catch(() => ({ locales: none, installedLocales: none }));
  // iOS vouches only for the device's own locale, and for another would go online without saying so.
  const isOnDevice = recognizer.supportsOnDeviceRecognition() && installedLocales.includes(languageTag);
  const nearest = locales.includes(languageTag)
    ? languageTag
    : locales.find((tag) => tag.startsWith(`${languageCode}-`));
  return { language: nearest ?? languageTag, isOnDevice };
}

/** On iOS, going online needs a second permission besides the microphone. */
export async function mayListen({ isOnDevice }: Recognition): Promise<boolean> {
  const asking = isOnDevice
    ? recognizer.requestMicrophonePermissionsAsync()
    : recognizer.requestPermissionsAsync();
  return (await asking).granted;
}

/** Resolves when the recognizer has ended. Each text corrects the one before it, until one is final. */
export function listen(
  { language, isOnDevice }: Recognition,
  onHeard: (text: string, isFinal: boolean) => void,
  stopping: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let failure: Refusal | undefined;
    const stop = (): void => recognizer.stop();
    const subscriptions = [
      recognizer.addListener('result', ({ results, isFinal }) =>
        onHeard(results[0]?.transcript ?? '', isFinal),
      ),
      recognizer.addListener('error', ({ error }) => {
        if (!stopping.aborted) failure = new Refusal(REASONS[error] ?? 'dictationFailed');
      }),
      recognizer.addListener('end', () => {
        stopping.removeEventListener('abort', stop);
        subscriptions.forEach((subscription) => subscription.remove());
        if (failure) reject(failure);
        else resolve();
      }),
    ];
    stopping.addEventListener('abort', stop);
    recognizer.start({
      lang: language,
      requiresOnDeviceRecognition: isOnDevice,
      interimResults: true,
      continuous: true,
      addsPunctuation: true,
    });
  });
}

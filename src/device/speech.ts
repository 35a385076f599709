import { withTimeout } from 'es-toolkit/promise';
import { getAvailableVoicesAsync, speak, stop, type Voice, type WebVoice } from 'expo-speech';
import { Refusal } from '../model/refusal';

/** A browser that has no voices never answers. */
const VOICES_PATIENCE_MS = 5000;

interface Delivery {
  /** One of `installedVoices`: iOS stays silent for any other. Without one the system chooses. */
  voice?: string;
  rate: number;
}

/** Android and browsers also list voices that send the text to a server. */
const staysOnDevice = (voice: Voice): boolean =>
  (voice as WebVoice).localService !== false && !voice.identifier.endsWith('-network');

export async function installedVoices(): Promise<Voice[]> {
  const voices = await withTimeout(getAvailableVoicesAsync, VOICES_PATIENCE_MS).catch(() => []);
  return voices.filter(staysOnDevice);
}

/** Resolves to whether the text was spoken to its end. */
export function say(text: string, delivery: Delivery, onStart: () => void): Promise<boolean> {
  return new Promise((resolve, reject) =>
    speak(text, {
      ...delivery,
      // The app's iOS audio session may be muted by the silent switch, or still set up for recording.
      useApplicationAudioSession: false,
      onStart,
      onDone: () => resolve(true),
      onStopped: () => resolve(false),
      onError: () => reject(new Refusal('speechFailed')),
    }),
  );
}

export function hush(): void {
  stop().catch(() => undefined);
}

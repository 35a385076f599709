import type { SpeechOptions } from 'expo-speech';

const VOICES = [
  { identifier: 'de-de-x-nfh-local', name: 'German', language: 'de-DE' },
  { identifier: 'en-us-x-sfg-network', name: 'Online', language: 'en-US' },
  { identifier: 'en-gb-x-rjs-local', name: 'British', language: 'en-GB' },
];

export const speechEngine = {
  spoken: [] as (SpeechOptions & { text: string })[],
  current: undefined as SpeechOptions | undefined,
  end(how: 'onDone' | 'onStopped' | 'onError') {
    const { current } = speechEngine;
    speechEngine.current = undefined;
    setImmediate(() => current?.[how]?.(new Error()));
  },
};

/** Android drops overlong text, and iOS an unknown voice, without calling back. */
export function speak(text: string, options: SpeechOptions) {
  const isKnown =
    options.voice === undefined || VOICES.some(({ identifier }) => identifier === options.voice);
  if (text.length > 4000 || !isKnown) return;
  speechEngine.spoken.push({ text, ...options });
  speechEngine.current = options;
  setImmediate(() => options.onStart?.());
}

export const stop = async () => speechEngine.end('onStopped');
export const getAvailableVoicesAsync = jest.fn(async () => VOICES);

import type { Page } from '@playwright/test';

interface FakeUtterance extends Pick<SpeechSynthesisUtterance, 'text' | 'rate' | 'voice'> {
  onstart(): void;
  onend(): void;
  onerror(event: { error: string }): void;
}

declare const window: Window & { fakeSpeech: { utterances: FakeUtterance[]; recognition?: EventTarget } };

/** Headless Chromium has no voices, and its recognizer needs Google's servers. These stand in for both. */
export async function fakeSpeech(page: Page) {
  await page.addInitScript(() => {
    window.fakeSpeech = { utterances: [] };
    const fake = window.fakeSpeech;
    Object.assign(speechSynthesis, {
      getVoices: () => [
        { voiceURI: 'de-one', name: 'German', lang: 'de-DE', localService: true },
        { voiceURI: 'en-cloud', name: 'Cloud', lang: 'en-US', localService: false },
        { voiceURI: 'en-one', name: 'British', lang: 'en-GB', localService: true },
      ],
      speak: (utterance: FakeUtterance) => {
        fake.utterances.push(utterance);
        setTimeout(utterance.onstart);
      },
      cancel: () => fake.utterances.at(-1)?.onerror({ error: 'interrupted' }),
    });
    class Recognition extends EventTarget {
      start = () => (fake.recognition = this);
      stop = () => this.dispatchEvent(new Event('end'));
    }
    Object.assign(window, {
      SpeechSynthesisUtterance: class {},
      SpeechRecognition: Recognition,
      webkitSpeechRecognition: Recognition,
    });
  });
  return {
    spoken: () =>
      page.evaluate(() =>
        window.fakeSpeech.utterances.map(({ text, rate, voice }) => ({ text, rate, voice: voice?.voiceURI })),
      ),
    finishSentence: () => page.evaluate(() => window.fakeSpeech.utterances.at(-1)?.onend()),
    hear: (transcript: string, isFinal: boolean) =>
      page.evaluate(
        (result) => {
          const event = Object.assign(new Event('result'), { resultIndex: 0, results: [result] });
          window.fakeSpeech.recognition?.dispatchEvent(event);
        },
        { 0: { transcript }, length: 1, isFinal },
      ),
  };
}

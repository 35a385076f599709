import type { Page } from '@playwright/test';

/** Headless Chromium has no voices, and its recognizer needs Google's servers. These stand in for both. */
export async function fakeSpeech(page: Page) {
  await page.addInitScript(() => {
    const fake = (window.fakeSpeech = { utterances: [], recognition: null });
    window.SpeechSynthesisUtterance = class {};
    Object.assign(speechSynthesis, {
      getVoices: () => [
        { voiceURI: 'de-one', name: 'German', lang: 'de-DE', localService: true },
        { voiceURI: 'en-cloud', name: 'Cloud', lang: 'en-US', localService: false },
        { voiceURI: 'en-one', name: 'British', lang: 'en-GB', localService: true },
      ],
      speak: (utterance) => {
        fake.utterances.push(utterance);
        setTimeout(utterance.onstart);
      },
      cancel: () => fake.utterances.at(-1)?.onerror({ error: 'interrupted' }),
    });
    window.webkitSpeechRecognition = window.SpeechRecognition = class extends EventTarget {
      start = () => (fake.recognition = this);
      stop = () => this.dispatchEvent(new Event('end'));
    };
  });
  return {
    spoken: () =>
      page.evaluate(() =>
        window.fakeSpeech.utterances.map(({ text, rate, voice }) => ({ text, rate, voice: voice?.voiceURI })),
      ),
    finishSentence: () => page.evaluate(() => window.fakeSpeech.utterances.at(-1).onend()),
    hear: (transcript: string, isFinal: boolean) =>
      page.evaluate(
        (result) => {
          const event = Object.assign(new Event('result'), { resultIndex: 0, results: [result] });
          window.fakeSpeech.recognition.dispatchEvent(event);
        },
        { 0: { transcript }, length: 1, isFinal },
      ),
  };
}

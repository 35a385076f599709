import { standIn } from '../../src/services/text/standIn';

/** The test stand-in for `TextService`. A request waits until it is answered or refused, or else times out. */
export function scriptedTextService() {
  const requests: { text: string; option: unknown; answer(result: unknown): void; refuse(): void }[] = [];
  const wait = (text: string, option: unknown) =>
    new Promise<never>((answer, reject) =>
      requests.push({ text, option, answer, refuse: () => reject(new Error('HTTP 429')) }),
    );
  jest.spyOn(standIn, 'translate').mockImplementation(wait);
  jest.spyOn(standIn, 'summarize').mockImplementation(wait);
  return requests;
}

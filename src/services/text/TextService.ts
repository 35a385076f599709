/** The languages that Translate offers, as BCP 47 codes. */
export const TARGET_LANGUAGES = [
  'ar',
  'zh',
  'en',
  'fr',
  'de',
  'hi',
  'it',
  'ja',
  'ko',
  'pt',
  'ru',
  'es',
] as const;
export type TargetLanguage = (typeof TARGET_LANGUAGES)[number];

export const SUMMARY_LENGTHS = [3, 5, 8] as const;
export type SummaryLength = (typeof SUMMARY_LENGTHS)[number];

/** The language service. It refuses by rejecting. The offline check, the limit and the timeout are not its job. */
export interface TextService {
  /** An answer with one line for each line of `text` keeps the note's headings and lists in place. */
  translate(text: string, target: TargetLanguage): Promise<string>;
  /** One string for each point, without bullets. */
  summarize(text: string, points: SummaryLength): Promise<string[]>;
}

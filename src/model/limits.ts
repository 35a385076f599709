const MINUTE = 60_000;
const MEGABYTE = 1_000_000;

export const LIMITS = {
  noteCharacters: 1_000_000,
  titleCharacters: 500,
  folderNameCharacters: 40,
  categoryNameCharacters: 30,
  todoCharacters: 500,
  textServiceCharacters: 20_000,
  textServiceTimeoutMs: 15_000,
  slowestSpeech: 0.5,
  fastestSpeech: 2,
  audioMs: 60 * MINUTE,
  videoMs: 10 * MINUTE,
  fullSizeImageBytes: 10 * MEGABYTE,
  downscaledImagePixels: 2048,
  freeBytesToRecord: 100 * MEGABYTE,
} as const;

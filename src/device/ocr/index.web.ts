import type { RecognizeText } from './contract';

export const recognizeText: RecognizeText = null;

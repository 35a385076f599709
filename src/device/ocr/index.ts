import TextRecognition, { type TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import type { RecognizeText } from './contract';

export const recognizeText: RecognizeText = async (fileUri, script) =>
  (await TextRecognition.recognize(fileUri, script as TextRecognitionScript)).text;

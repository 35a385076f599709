import { openLabNote } from '../support/openNote';

const mockLoaded: string[] = [];

jest.mock('@react-native-community/netinfo', () => mockLoaded.push('netinfo'));
jest.mock('@react-native-ml-kit/text-recognition', () => mockLoaded.push('ML Kit'));
jest.mock('expo-print', () => mockLoaded.push('print'));
jest.mock('expo-sharing', () => mockLoaded.push('sharing'));
jest.mock('expo-speech', () => mockLoaded.push('speech'));
jest.mock('expo-speech-recognition', () => mockLoaded.push('recognition'));
jest.mock('../../src/document/html', () => mockLoaded.push('html'));
jest.mock('../../src/document/sentences', () => mockLoaded.push('sentences'));
jest.mock('../../src/services/sharing/receive', () => mockLoaded.push('receive'));

it('starting the app and opening a note loads no text tool', async () => {
  await openLabNote('text');
  expect(mockLoaded).toEqual([]);
});

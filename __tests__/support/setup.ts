import 'react-native-gesture-handler/jestSetup';
import { timeoutManager } from '@tanstack/react-query';
import { phoneDisk } from './phoneDisk';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// jest-expo's own stub would hide the fake.
jest.mock('expo-file-system/legacy', () => jest.requireActual('../../__mocks__/expo-file-system/legacy'));

// The read cache forgets unused results after minutes, which must not keep Jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// Real SQLite and the real editor page answer in their own time, so updates do arrive outside `act`.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

afterEach(() => phoneDisk.wipe());

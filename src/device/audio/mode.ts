import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** Every field is given each time, since one that is left out is reset. */
export function setAudioMode(use: 'playing' | 'recording' | 'recordingInBackground'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: use !== 'playing',
    allowsBackgroundRecording: use === 'recordingInBackground',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}

/** Android does this by itself, and there the call would switch playing off. */
export function letOtherAppsPlay(): void {
  if (Platform.OS === 'ios') setIsAudioActiveAsync(false).catch(() => undefined);
}

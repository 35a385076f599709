import { setAudioModeAsync } from 'expo-audio';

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

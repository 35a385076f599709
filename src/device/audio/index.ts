// Reach this file only by `import()`. Metro loads a module at the app's start once two lazy chunks share it.
export { useAudioRecorder } from 'expo-audio';
export { setAudioMode } from './mode';
export { audioLengthMs, closePlayer, openPlayer } from './player';
export { mayUseMicrophone, MEMO_OPTIONS, MemoRecording } from './recording';

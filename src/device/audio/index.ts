// This loads expo-audio, so code that runs at the app's start reaches it by `import()`.
export { letOtherAppsPlay, setAudioMode } from './mode';
export { audioLengthMs, closePlayer, openPlayer } from './player';
export { askToRecordInBackground, mayUseMicrophone, MEMO_OPTIONS, MemoRecording } from './recording';

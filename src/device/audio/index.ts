// These load expo-audio, so whatever runs at the app's start reaches them by `import()`.
export { setAudioMode } from './mode';
export { audioLengthMs, closePlayer, openPlayer } from './player';
export { mayUseMicrophone } from './recording';

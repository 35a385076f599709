// The one way to expo-audio, so that `import()` of this file is all it takes to keep it out of the app's start.
export { setAudioMode } from './mode';
export { audioLengthMs, closePlayer, openPlayer } from './player';

// Loaded as one piece, when a backup or a restore begins.
export { backUp } from './pack';
export { recover } from './recover';
export { restore } from './restore';

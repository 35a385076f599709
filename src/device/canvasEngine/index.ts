import type { LoadCanvasEngine } from './contract';

/** On a phone, Skia is part of the app's binary. */
export const loadCanvasEngine: LoadCanvasEngine = () => Promise.resolve();

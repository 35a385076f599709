/** Resolves once Skia may be imported. */
export type LoadCanvasEngine = () => Promise<void>;

import type { Size } from '../../model/media';

/** A phone may give the size before rotation, so only the long and short side can be relied on. */
interface ClipMeasures extends Size {
  durationMs: number;
}

/** Work on video files, by URI. */
export interface Clips {
  measure(uri: string): Promise<ClipMeasures>;
  /** The URI of a temporary, upright picture of the first frame. */
  firstFrame(uri: string): Promise<string>;
  /** The URI of a temporary MP4, or `uri` itself when nothing was done. Progress runs from 0 to 1. */
  compress(uri: string, longestSide: number, onProgress: (fraction: number) => void): Promise<string>;
}

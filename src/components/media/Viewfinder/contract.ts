import type { Ref } from 'react';

export const VIDEO_BITS_PER_SECOND = 2_500_000;

export interface Camcorder {
  /** Resolves when `stop`, a limit or the system ends the recording: with no clip, if nothing was caught. */
  record(limits: { ms: number; bytes: number }): Promise<{ uri: string; mimeType: string } | undefined>;
  stop(): void;
}

/** The back camera's picture, filling its parent. Both permissions must be granted before it is mounted. */
export interface ViewfinderProps {
  ref: Ref<Camcorder>;
  onReady: () => void;
  onFailure: () => void;
}

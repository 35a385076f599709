import type { Attachment, AttachmentKind } from '../../model/entities';

export const PLAYBACK_RATES = [1, 1.5, 2] as const;

export type BlockFacts = Pick<Attachment, 'id' | 'kind' | 'durationMs' | 'width' | 'height'> & {
  /** Known only of audio and video. A picture's file is looked for with its preview. */
  isMissing: boolean;
};

type Control = 'editDrawing' | 'fullScreen' | 'pause' | 'play' | 'playVideo' | 'remove' | 'seek';

export type BlockLabels = Record<Control | 'missing' | 'unreadable', string> & {
  kinds: Record<AttachmentKind, string>;
};

/** A place on the page's visible area. */
export interface Frame {
  top: number;
  left: number;
  width: number;
  height: number;
}

export interface Playback {
  id: string;
  isPlaying: boolean;
  /** Absent when the block should stay where it is. */
  positionMs?: number;
}

export interface MediaCalls {
  /** Fills the blocks with these ids. One without facts has no row. */
  describeMedia(description: { ids: string[]; facts: BlockFacts[]; labels: BlockLabels }): void;
  /** The answer to `previewWanted`, without which no other is asked for. */
  showPreview(preview: { id: string } & ({ dataUri: string } | { trouble: string })): void;
  showPlayback(playback: Playback): void;
}

export interface MediaEvents {
  /** These blocks have appeared, and are blank until described. */
  mediaWanted: string[];
  /** A block has come near the view. */
  previewWanted: string;
  /** A pasted block has been given an id of its own. This comes before the edit that adds it. */
  blockCopied: { originalId: string; id: string };
  /** Each picture's file, in base64. */
  picturesPasted: string[];
  editDrawing: string;
  /** Starts a block, or with the one that is playing, seeks. */
  playAudio: { id: string; fromMs: number; rate: number };
  audioRate: number;
  pauseAudio: null;
  /** The page cannot reach files, so the app lays its own player over `frame`. */
  playVideo: { id: string; frame: Frame; isFullScreen: boolean };
  /** Null once the block that was last played is out of view, or gone. */
  videoMoved: Frame | null;
}

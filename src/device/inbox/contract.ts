export interface SharedFile {
  /** To be copied, since it may be the user's original. */
  uri: string;
  name: string;
  /** Empty when the sender did not say. */
  mimeType: string;
  /** 0 when the sender did not say. */
  sizeBytes: number;
}

export interface IncomingShare {
  title: string;
  text: string;
  files: SharedFile[];
}

/**
 * Passes on each share from another app once, the one that started the app included, and null for one that could
 * not be read. The system keeps a share until `receive` has settled.
 */
export type UseInbox = (receive: (share: IncomingShare | null) => Promise<void>) => void;

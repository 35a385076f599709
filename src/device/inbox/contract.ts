export interface SharedFile {
  /** To be copied, since it may be the user's original. */
  uri: string;
  name: string;
  mimeType: string;
  /** 0 when the sender did not say. */
  sizeBytes: number;
}

export interface IncomingShare {
  title: string;
  text: string;
  files: SharedFile[];
  /** The sender gave more, which the phone could not read. */
  isPartial: boolean;
}

/** Gets null for a share that could not be read. Its files can be read until the promise resolves. */
export type Receive = (share: IncomingShare | null) => Promise<void>;

/** Passes on each share from another app once, and one at a time, the one that started the app included. */
export type UseInbox = (receive: Receive) => void;

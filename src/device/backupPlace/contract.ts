/** Puts a copy of the app's file at the chosen place, under `name`. Rejects unless all of it arrived. */
export type SaveBackup = (address: string, name: string) => Promise<void>;

/** Where a backup goes. */
export interface BackupPlace {
  /** Lets the user choose. Null when they cancel. */
  pick(): Promise<SaveBackup | null>;
  /** Null in a browser, which downloads the file and has no share sheet. */
  share: ((address: string) => Promise<void>) | null;
}

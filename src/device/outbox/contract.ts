/** Hands things to other apps. No call can tell whether the user went through with it. */
export interface Outbox {
  /** False where there is no share sheet. `fileStem` names the file, if the text is too long to go without one. */
  sendText(text: string, fileStem: string): Promise<boolean>;
  /** Sends a file of the document directory. */
  sendFile(path: string, mimeType: string): Promise<void>;
  sendAsPdf(html: string, fileStem: string): Promise<void>;
}

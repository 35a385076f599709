/** ML Kit bundles one model for each, and cannot tell which one a picture needs. */
export const SCRIPTS = ['Latin', 'Chinese', 'Devanagari', 'Japanese', 'Korean'] as const;
export type Script = (typeof SCRIPTS)[number];

/** The text in a JPEG file, found on the device. Null where the device cannot do that. */
export type RecognizeText = ((fileUri: string, script: Script) => Promise<string>) | null;

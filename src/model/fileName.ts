import { clipped, storable } from './text';

/** At three bytes for each, this stays under the 255 bytes that a name may have. */
const LONGEST_STEM = 80;

/** What a file system or a URI gives a meaning to, and marks that would hide or reorder part of a name. */
const UNSAFE = /[\s\p{Cc}\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#^`{}[\]]+/gu;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** A title as the part of a file's name before the extension, valid on phones and on the computers that it is sent to. */
export function fileStemOf(title: string, fallback: string): string {
  const words = storable(title)
    .replace(UNSAFE, ' ')
    .replace(/^[. ]+/, '');
  const stem = clipped(words, LONGEST_STEM).replace(/[. ]+$/, '');
  return stem.replace(RESERVED_ON_WINDOWS, '$1_') || fallback;
}

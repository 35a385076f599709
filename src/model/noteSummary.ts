import type { AttachmentKind, Instant, Note } from './entities';
import { clipped } from './text';

const STAND_IN_TITLE_LENGTH = 200;
const SNIPPET_LENGTH = 240;

const MEDIA_TITLES: Record<AttachmentKind, string> = {
  image: 'Image',
  audio: 'Voice memo',
  video: 'Video',
  drawing: 'Drawing',
  signature: 'Signature',
};

export interface NoteHeadline {
  /** The title, else the first line of text, else the name of the first media block. */
  shownTitle: string;
  /** The start of the text, without a first line that already stands in for the title. */
  snippet: string;
}

/** What a list shows of a note. It is stored apart from the body, so no list loads one. */
export interface NoteSummary
  extends
    NoteHeadline,
    Pick<Note, 'id' | 'folderId' | 'pinned' | 'calendarDate' | 'createdAt' | 'updatedAt' | 'deletedAt'> {
  /** Each kind of media in the body, once, in the body's order. */
  mediaKinds: AttachmentKind[];
  /** The next time that its reminder rings. */
  remindAt: Instant | null;
}

export function headlineOf(title: string, plainText: string, [firstMedia]: AttachmentKind[]): NoteHeadline {
  const text = plainText.trimStart();
  const snippetFrom = (start: number): string =>
    clipped(text.slice(start).trimStart(), SNIPPET_LENGTH).trimEnd();
  if (title.trim() !== '') return { shownTitle: title.trim(), snippet: snippetFrom(0) };
  if (text === '') return { shownTitle: firstMedia ? MEDIA_TITLES[firstMedia] : '', snippet: '' };

  const [firstLine = ''] = clipped(text, STAND_IN_TITLE_LENGTH).split('\n', 1);
  // A card shows one line of a title, so a long first line is repeated in the snippet.
  const fitsOnCard = firstLine.length <= 40;
  return { shownTitle: firstLine.trimEnd(), snippet: snippetFrom(fitsOnCard ? firstLine.length : 0) };
}

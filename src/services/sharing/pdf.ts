import { printPageOf, type Figure } from '../../document/printPage';
import type { Attachment, AttachmentKind } from '../../model/entities';
import { clockOf } from '../../model/media';
import { previewDataUri } from '../media/pictures';
import type { OutgoingNote } from './outgoing';

type FigureLabels = Record<AttachmentKind | 'missing', string>;

/** The page reaches the system as one string, so its pictures share about this many characters. */
const ROOM_FOR_PICTURES = 10_000_000;
const SMALLER_SIDES = [1024, 720, 480, 320, 160];
const TALL_RATIO = 3;

const isPicture = ({ kind }: Attachment): boolean => kind !== 'audio' && kind !== 'video';

function shapeOf({ kind, width, height }: Attachment): Figure['shape'] {
  if (kind === 'signature') return 'small';
  return width && height && height > TALL_RATIO * width ? 'tall' : undefined;
}

async function pictureWithin(room: number, media: Attachment): Promise<string> {
  let picture = await previewDataUri(media);
  for (const pixels of SMALLER_SIDES)
    if (picture.length > room) picture = await previewDataUri(media, pixels);
  return picture;
}

async function figureOf(media: Attachment, room: number, labels: FigureLabels): Promise<Figure> {
  const { kind, durationMs } = media;
  const label = labels[kind];
  if (!isPicture(media)) return { label: durationMs === null ? label : `${label} · ${clockOf(durationMs)}` };
  return pictureWithin(room, media).then(
    (picture) => ({ label, picture, shape: shapeOf(media) }),
    () => ({ label: `${label} · ${labels.missing}` }),
  );
}

/** The page that becomes a note's PDF. Its pictures are inside it, since the printer cannot reach the app's files. */
export async function pdfHtmlOf(note: OutgoingNote, labels: FigureLabels): Promise<string> {
  const room = ROOM_FOR_PICTURES / note.media.filter(isPicture).length;
  const figures = new Map<string, Figure>();
  for (const media of note.media) figures.set(media.id, await figureOf(media, room, labels));
  return printPageOf({
    title: note.shownTitle,
    showsTitle: note.title.trim() !== '',
    body: note.body,
    figureOf: (id) => figures.get(id) ?? { label: labels.missing },
  });
}

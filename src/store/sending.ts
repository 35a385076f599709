import { documents } from '../device/files';
import { outbox } from '../device/outbox';
import { noteAsText } from '../document/plainText';
import { i18n } from '../i18n';
import type { Attachment } from '../model/entities';
import { fileStemOf } from '../model/fileName';
import { Refusal } from '../model/refusal';
import { outgoingNote, type OutgoingNote } from '../services/sharing/outgoing';
import { pdfHtmlOf } from '../services/sharing/pdf';
import { copyText } from './clipboard';
import type { Notebook } from './notebook';
import { hideNotice, showNotice } from './notices';

const stemOf = ({ shownTitle }: OutgoingNote): string => fileStemOf(shownTitle, i18n.t('note.untitled'));

export async function exportPdf({ db, editor }: Notebook): Promise<void> {
  const note = await outgoingNote(db, editor);
  showNotice(i18n.t('pdf.preparing'));
  const labels = {
    ...i18n.t('media.kinds', { returnObjects: true }),
    ...i18n.t('pdf.labels', { returnObjects: true }),
  };
  await outbox.sendAsPdf(await pdfHtmlOf(note, labels), stemOf(note));
  hideNotice();
}

/** Where there is no share sheet, the clipboard takes the text. */
export async function shareText(note: OutgoingNote): Promise<void> {
  const text = noteAsText(note);
  if (!(await outbox.sendText(text, stemOf(note)))) copyText(text);
}

export async function shareMedia({ localUri, mimeType }: Attachment): Promise<void> {
  if ((await documents.size(localUri)) === null) throw new Refusal('mediaMissing');
  await outbox.sendFile(localUri, mimeType);
}

/** A note without media goes at once. For any other, the user first chooses what to send. */
export async function shareOpenNote(
  { db, editor }: Notebook,
  offerChoice: (note: OutgoingNote) => void,
): Promise<void> {
  const note = await outgoingNote(db, editor);
  return note.media.length > 0 ? offerChoice(note) : shareText(note);
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { noteAsText } from '../../document/plainText';
import type { Attachment } from '../../model/entities';
import { clockOf } from '../../model/media';
import type { OutgoingNote } from '../../services/sharing/outgoing';
import { showFailure } from '../../store/notices';
import { shareMedia, shareText } from '../../store/sending';
import { MenuSheet, type MenuEntry } from '../MenuSheet';
import { MEDIA_ICONS } from '../notes/NotePreview';

/** For a note with media: its text, or one of its files. */
export default function ShareChoice({
  note,
  onClose,
}: {
  note: OutgoingNote;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const entryFor = (media: Attachment): MenuEntry => {
    const alike = note.media.filter(({ kind }) => kind === media.kind);
    const rank = alike.length > 1 ? ` ${alike.indexOf(media) + 1}` : '';
    const length = media.durationMs === null ? '' : ` · ${clockOf(media.durationMs)}`;
    return {
      icon: MEDIA_ICONS[media.kind],
      label: t(`media.kinds.${media.kind}`) + rank + length,
      onPress: () => shareMedia(media).catch(showFailure),
    };
  };
  const text: MenuEntry = {
    icon: 'text',
    label: t('share.text'),
    onPress: () => shareText(note).catch(showFailure),
  };
  const entries = [...(noteAsText(note).trim() === '' ? [] : [text]), ...note.media.map(entryFor)];
  return <MenuSheet title={t('share.title')} entries={entries} onClose={onClose} />;
}

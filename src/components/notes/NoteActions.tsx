import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoving, usePinning, useTrashing } from '../../hooks/useFiling';
import type { NoteSummary } from '../../model/noteSummary';
import { FolderChoice } from '../filing/FolderChoice';
import { MenuSheet } from '../MenuSheet';

interface NoteActionsProps {
  /** The note that was held down, if any. */
  note: NoteSummary | undefined;
  onClose: () => void;
}

/** What a long press on a note offers. */
export function NoteActions({ note, onClose }: NoteActionsProps): ReactNode {
  const { t } = useTranslation();
  const [moved, setMoved] = useState<NoteSummary>();
  const moving = useMoving();
  const pinning = usePinning();
  const trashing = useTrashing();

  if (moved) {
    return (
      <FolderChoice
        title={t('note.move')}
        chosen={moved.folderId}
        offersNew
        onChoose={(folderId) => moving.mutate({ id: moved.id, folderId })}
        onClose={() => setMoved(undefined)}
      />
    );
  }
  if (!note) return null;
  const { id, pinned } = note;
  return (
    <MenuSheet
      title={note.shownTitle || t('note.untitled')}
      onClose={onClose}
      entries={[
        { icon: 'folder-move-outline', label: t('note.move'), onPress: () => setMoved(note) },
        {
          icon: pinned ? 'pin-off-outline' : 'pin-outline',
          label: t(pinned ? 'note.unpin' : 'note.pin'),
          onPress: () => pinning.mutate({ id, pinned: !pinned }),
        },
        {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => trashing.mutate(id),
        },
      ]}
    />
  );
}

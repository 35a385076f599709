import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFiling, useMoving } from '../../hooks/useFiling';
import type { Draft } from '../../services/editor/draft';
import { useNotebook } from '../../store/notebook';
import { showFailure } from '../../store/notices';
import { CategoryTags } from '../filing/CategoryTags';
import { FolderChoice } from '../filing/FolderChoice';
import { MenuSheet, type MenuEntry } from '../MenuSheet';

type Picker = 'folder' | 'categories';

function NoteFolder({ noteId, onClose }: { noteId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const moving = useMoving();
  return (
    <FolderChoice
      title={t('folders.folder')}
      chosen={useFiling(noteId)?.folderId}
      offersNew
      onChoose={(folderId) => moving.mutate({ id: noteId, folderId })}
      onClose={onClose}
    />
  );
}

export interface EditorMenuProps {
  draft: Draft;
  isOpen: boolean;
  onClose: () => void;
}

/** The editor's overflow menu and the sheets that it leads to. It is mounted for as long as one note is open. */
export function MoreMenu({ draft, isOpen, onClose }: EditorMenuProps): ReactNode {
  const { t } = useTranslation();
  const { editor } = useNotebook();
  const [picker, setPicker] = useState<Picker>();
  const pick = (name: Picker): void => void draft.ensureStored().then(() => setPicker(name), showFailure);
  const pickerProps = { noteId: draft.id, onClose: () => setPicker(undefined) };

  const entries: MenuEntry[] = [
    { icon: 'folder-outline', label: t('folders.folder'), onPress: () => pick('folder') },
    { icon: 'tag-outline', label: t('categories.title'), onPress: () => pick('categories') },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => editor.trash().catch(showFailure),
    },
  ];
  return (
    <>
      {isOpen && <MenuSheet title={t('editor.more')} hidesTitle entries={entries} onClose={onClose} />}
      {picker === 'folder' && <NoteFolder {...pickerProps} />}
      {picker === 'categories' && <CategoryTags {...pickerProps} />}
    </>
  );
}

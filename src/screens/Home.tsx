import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice } from '../components/EmptyNotice';
import { FolderChips } from '../components/filing/FolderChips';
import { HomeHeader } from '../components/notes/HomeHeader';
import { NewNoteMenu } from '../components/notes/NewNoteMenu';
import { NoteActions } from '../components/notes/NoteActions';
import { NotePreview } from '../components/notes/NotePreview';
import { PagedList } from '../components/PagedList';
import { GroupLabel } from '../components/Panel';
import { SilenceBanner } from '../components/reminders/SilenceBanner';
import { useNoteOpener } from '../hooks/useEditing';
import { useFolders } from '../hooks/useFolders';
import { useHomeNotes } from '../hooks/useHomeNotes';
import type { NoteSummary } from '../model/noteSummary';
import type { InnerScreen } from '../navigation/routes';

export function Home({ navigation }: InnerScreen<'Home'>): ReactNode {
  const { t } = useTranslation();
  const folders = useFolders();
  const [chip, setChip] = useState<string | null>();
  // The selected folder may since have been deleted.
  const folderId = chip && folders?.find(({ id }) => id === chip)?.id;
  const notes = useHomeNotes(folderId);
  const openNote = useNoteOpener();
  const [heldId, setHeldId] = useState<string>();
  // A note that has just been made would seem lost if the list stayed scrolled down.
  const [openedAt] = useState(Date.now);
  const lastMadeAt = notes.items?.reduce((last, { createdAt }) => Math.max(last, createdAt), openedAt);

  const firstUnpinned = notes.items?.findIndex(({ pinned }) => !pinned);
  const renderRow = useCallback<ListRenderItem<NoteSummary>>(
    ({ item, index }) => (
      <>
        {index === 0 && item.pinned && <GroupLabel>{t('home.pinned')}</GroupLabel>}
        {index > 0 && index === firstUnpinned && <GroupLabel>{t('home.others')}</GroupLabel>}
        <NotePreview
          {...item}
          title={item.shownTitle}
          folder={folders?.find(({ id }) => id === item.folderId)}
          onOpen={openNote}
          onHold={setHeldId}
        />
      </>
    ),
    [firstUnpinned, folders, openNote, t],
  );

  const whenEmpty =
    folderId === undefined ? (
      <EmptyNotice icon="note-text-outline" title={t('home.empty')} hint={t('home.emptyHint')} />
    ) : (
      <EmptyNotice icon="folder-outline" title={t('home.emptyFolder')} hint={t('home.emptyFolderHint')} />
    );
  return (
    <>
      <HomeHeader
        onSearch={() => navigation.navigate('Search')}
        menu={[
          {
            icon: 'folder-outline',
            label: t('folders.title'),
            onPress: () => navigation.navigate('Folders'),
          },
          { icon: 'trash-can-outline', label: t('trash.title'), onPress: () => navigation.navigate('Trash') },
          { icon: 'cog-outline', label: t('settings.title'), onPress: () => navigation.navigate('Settings') },
        ]}
      />
      <SilenceBanner />
      <FolderChips folders={folders ?? []} chosen={folderId} onChoose={setChip} />
      <PagedList
        pages={notes}
        subject={`${folderId} ${lastMadeAt}`}
        renderItem={renderRow}
        whenEmpty={whenEmpty}
      />
      <NewNoteMenu folderId={folderId} />
      <NoteActions note={notes.items?.find(({ id }) => id === heldId)} onClose={() => setHeldId(undefined)} />
    </>
  );
}

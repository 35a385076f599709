import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeNotes } from '../../hooks/useHomeNotes';
import { EmptyNotice } from '../EmptyNotice';
import { NotePreview } from '../notes/NotePreview';
import { PagedList } from '../PagedList';
import { ScreenFrame, TitleBar } from '../ScreenFrame';

interface NoteChooserProps {
  onChoose: (noteId: string) => void;
  onBack: () => void;
}

/** Fills the screen with the notes, in Home's order, to pick one. */
export function NoteChooser({ onChoose, onBack }: NoteChooserProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <TitleBar title={t('scan.chooseNote')} onBack={onBack} />
      <PagedList
        pages={useHomeNotes()}
        renderItem={({ item: { id, shownTitle, snippet, mediaKinds } }) => (
          <NotePreview
            id={id}
            title={shownTitle}
            snippet={snippet}
            mediaKinds={mediaKinds}
            onOpen={onChoose}
          />
        )}
        whenEmpty={<EmptyNotice icon="note-outline" title={t('scan.noNotes')} hint={t('scan.noNotesHint')} />}
      />
    </ScreenFrame>
  );
}

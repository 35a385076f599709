import { lazy, Suspense, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFiling, useMoving } from '../../hooks/useFiling';
import { Refusal } from '../../model/refusal';
import type { Draft } from '../../services/editor/draft';
import { useNotebook } from '../../store/notebook';
import { showFailure } from '../../store/notices';
import { startVoiceTool } from '../../store/voiceTool';
import { CategoryTags } from '../filing/CategoryTags';
import { FolderChoice } from '../filing/FolderChoice';
import { MenuSheet, type MenuEntry } from '../MenuSheet';
import type { SourceSheetProps } from '../textTools/ServiceSheet';

const TranslateSheet = lazy(() => import('../textTools/TranslateSheet'));
const SummarizeSheet = lazy(() => import('../textTools/SummarizeSheet'));
const ReminderSheet = lazy(() => import('../reminders/ReminderSheet'));
const ShareChoice = lazy(() => import('../textTools/ShareChoice'));

interface NoteSheetProps {
  noteId: string;
  onClose: () => void;
}

function NoteFolder({ noteId, onClose }: NoteSheetProps): ReactNode {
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

function NoteReminder({ noteId, onClose }: NoteSheetProps): ReactNode {
  return <ReminderSheet owner={{ kind: 'note', id: noteId }} onClose={onClose} />;
}

/** Undefined for the moment that it takes to find out. */
function useHasRecognizer(): boolean | undefined {
  const [answer, setAnswer] = useState<boolean>();
  useEffect(() => {
    import('../../device/recognizer')
      .then(({ hasRecognizer }) => hasRecognizer())
      .then(setAnswer, () => setAnswer(false));
  }, []);
  return answer;
}

export interface EditorMenuProps {
  draft: Draft;
  isOpen: boolean;
  onClose: () => void;
}

interface EntriesProps extends Omit<EditorMenuProps, 'isOpen'> {
  showSheet: (sheet: ReactNode) => void;
}

function Entries({ draft, showSheet, onClose }: EntriesProps): ReactNode {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const { editor } = notebook;
  const canDictate = useHasRecognizer();
  if (canDictate === undefined) return null;

  const closeSheet = (): void => showSheet(null);
  const onSource = async (Sheet: ComponentType<SourceSheetProps>): Promise<void> => {
    const source = await editor.page.call('readSource');
    if (!source) throw new Refusal('noText');
    showSheet(<Sheet source={source} onClose={closeSheet} />);
  };
  const onStoredNote = async (Sheet: ComponentType<NoteSheetProps>): Promise<void> => {
    await draft.ensureStored();
    showSheet(<Sheet noteId={draft.id} onClose={closeSheet} />);
  };
  const exportPdf = async (): Promise<void> => (await import('../../store/sending')).exportPdf(notebook);
  const share = async (): Promise<void> => {
    const { shareOpenNote } = await import('../../store/sending');
    await shareOpenNote(notebook, (note) => showSheet(<ShareChoice note={note} onClose={closeSheet} />));
  };
  const entry = (icon: MenuEntry['icon'], label: string, act: () => Promise<void> | void): MenuEntry => ({
    icon,
    label,
    onPress: () => Promise.resolve(act()).catch(showFailure),
  });

  const entries: MenuEntry[] = [
    entry('volume-high', t('readAloud.title'), () => startVoiceTool('readAloud')),
    ...(canDictate ? [entry('microphone-outline', t('dictate.title'), () => startVoiceTool('dictate'))] : []),
    entry('translate', t('translate.title'), () => onSource(TranslateSheet)),
    entry('text-short', t('summarize.title'), () => onSource(SummarizeSheet)),
    entry('bell-outline', t('reminder.title'), () => onStoredNote(NoteReminder)),
    entry('folder-outline', t('folders.folder'), () => onStoredNote(NoteFolder)),
    entry('tag-outline', t('categories.title'), () => onStoredNote(CategoryTags)),
    entry('file-pdf-box', t('pdf.title'), exportPdf),
    entry('share-variant-outline', t('share.title'), share),
    { ...entry('trash-can-outline', t('common.delete'), () => editor.trash()), isDestructive: true },
  ];
  return <MenuSheet title={t('editor.more')} hidesTitle entries={entries} onClose={onClose} />;
}

/** The editor's overflow menu and the sheets that it leads to. It is mounted for as long as one note is open. */
export function MoreMenu({ isOpen, ...menu }: EditorMenuProps): ReactNode {
  const [sheet, setSheet] = useState<ReactNode>(null);
  return (
    <>
      {isOpen && <Entries {...menu} showSheet={setSheet} />}
      <Suspense>{sheet}</Suspense>
    </>
  );
}

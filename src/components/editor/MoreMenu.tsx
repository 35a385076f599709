import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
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

/** Awaited rather than given to `lazy`, since React holds back what has suspended for 300 ms. */
type Loading<Props = object> = Promise<{ default: ComponentType<Props> }>;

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
  const start = async (tool: Loading): Promise<void> => startVoiceTool((await tool).default);
  const onSource = async (sheet: Loading<SourceSheetProps>): Promise<void> => {
    const [source, { default: Sheet }] = await Promise.all([editor.page.call('readSource'), sheet]);
    if (!source) throw new Refusal('noText');
    showSheet(<Sheet source={source} onClose={closeSheet} />);
  };
  const onStoredNote = async (sheet: ReactNode): Promise<void> => {
    await draft.ensureStored();
    showSheet(sheet);
  };
  const remind = async (): Promise<void> => {
    const { default: ReminderSheet } = await import('../reminders/ReminderSheet');
    await onStoredNote(<ReminderSheet owner={{ kind: 'note', id: draft.id }} onClose={closeSheet} />);
  };
  const exportPdf = async (): Promise<void> => (await import('../../store/sending')).exportPdf(notebook);
  const share = async (): Promise<void> => {
    const { shareOpenNote } = await import('../../store/sending');
    const { default: ShareChoice } = await import('../textTools/ShareChoice');
    await shareOpenNote(notebook, (note) => showSheet(<ShareChoice note={note} onClose={closeSheet} />));
  };
  const filing = { noteId: draft.id, onClose: closeSheet };
  const entry = (icon: MenuEntry['icon'], label: string, act: () => Promise<void> | void): MenuEntry => ({
    icon,
    label,
    onPress: () => Promise.resolve(act()).catch(showFailure),
  });

  const entries: MenuEntry[] = [
    entry('volume-high', t('readAloud.title'), () => start(import('../textTools/Reading'))),
    ...(canDictate
      ? [entry('microphone-outline', t('dictate.title'), () => start(import('../textTools/Dictation')))]
      : []),
    entry('translate', t('translate.title'), () => onSource(import('../textTools/TranslateSheet'))),
    entry('text-short', t('summarize.title'), () => onSource(import('../textTools/SummarizeSheet'))),
    entry('bell-outline', t('reminder.title'), remind),
    entry('folder-outline', t('folders.folder'), () => onStoredNote(<NoteFolder {...filing} />)),
    entry('tag-outline', t('categories.title'), () => onStoredNote(<CategoryTags {...filing} />)),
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
      {sheet}
    </>
  );
}

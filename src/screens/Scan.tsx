import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AboveKeyboard } from '../components/AboveKeyboard';
import { ButtonRow } from '../components/ButtonRow';
import { EmptyNotice } from '../components/EmptyNotice';
import { ScreenFrame, TitleBar } from '../components/ScreenFrame';
import { NoteChooser } from '../components/textTools/NoteChooser';
import { ScanForm } from '../components/textTools/ScanForm';
import { WordButton } from '../components/WordButton';
import { useGuardedExit } from '../hooks/useCaptureScreens';
import { useLastStep } from '../hooks/useLastStep';
import { usePreferences } from '../hooks/usePreferences';
import { useScan } from '../hooks/useScan';
import type { OuterScreen } from '../navigation/routes';
import { CAN_SCAN } from '../services/scan';
import { insertText, startNoteWith } from '../services/text/delivery';
import { copyText } from '../store/clipboard';
import { useNotebook } from '../store/notebook';

export default function Scan({ route: { params } }: OuterScreen<'Scan'>): ReactNode {
  const { t } = useTranslation();
  const { editor } = useNotebook();
  const { defaultFolderId } = usePreferences();
  const progress = useScan();
  const { text } = progress;
  const [isChoosingNote, setChoosingNote] = useState(false);
  const finishWith = useLastStep();

  const goBack = async (): Promise<void> => {
    if (isChoosingNote) setChoosingNote(false);
    else if (await progress.mayDropText()) close();
  };
  const close = useGuardedExit(goBack, () => text !== '');

  /** The screen, and its text, stay until a note has taken it. */
  const deliver = (toNote: () => Promise<void>): void => finishWith(() => toNote().then(close));
  const insert = (noteId?: string): void => deliver(() => insertText(editor, text, noteId));
  const startNote = (): Promise<void> => {
    const { folderId = defaultFolderId } = params.into === 'newNote' ? params : {};
    return startNoteWith(editor, text, folderId);
  };

  if (isChoosingNote) return <NoteChooser onChoose={insert} onBack={goBack} />;
  return (
    <ScreenFrame ground="surface">
      <AboveKeyboard>
        <TitleBar title={t('scan.title')} onBack={goBack} />
        {CAN_SCAN ? (
          <ScanForm {...progress} />
        ) : (
          <EmptyNotice icon="cellphone" title={t('scan.needsPhone')} hint={t('scan.needsPhoneHint')} />
        )}
        {text.trim() !== '' && !progress.isBusy && (
          <ButtonRow style={styles.buttons}>
            <WordButton label={t('common.copy')} onPress={() => copyText(text)} />
            <WordButton label={t('home.newNote')} onPress={() => deliver(startNote)} />
            <WordButton
              mode="contained"
              label={t('scan.insert')}
              onPress={() => (params.into === 'openNote' ? insert() : setChoosingNote(true))}
            />
          </ButtonRow>
        )}
      </AboveKeyboard>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: 16, paddingVertical: 12 },
});

import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { EmptyNotice } from '../components/EmptyNotice';
import { ScreenFrame, TitleBar } from '../components/ScreenFrame';
import { NoteChooser } from '../components/textTools/NoteChooser';
import { ScanForm } from '../components/textTools/ScanForm';
import { WordButton } from '../components/WordButton';
import { docOf, paragraphsOf } from '../document/nodes';
import { useGuardedExit } from '../hooks/useCaptureScreens';
import { usePreferences } from '../hooks/usePreferences';
import { useScan } from '../hooks/useScan';
import type { OuterScreen } from '../navigation/routes';
import { CAN_SCAN } from '../services/scan';
import { copyText } from '../store/clipboard';
import { useNotebook } from '../store/notebook';
import { showFailure } from '../store/notices';

export default function Scan({ route: { params } }: OuterScreen<'Scan'>): ReactNode {
  const { t } = useTranslation();
  const { editor } = useNotebook();
  const { defaultFolderId } = usePreferences();
  const progress = useScan();
  const { text } = progress;
  const [isChoosingNote, setChoosingNote] = useState(false);
  const isDelivered = useRef(false);

  const goBack = async (): Promise<void> => {
    if (isChoosingNote) setChoosingNote(false);
    else if (await progress.mayDropText()) close();
  };
  const close = useGuardedExit(goBack);

  /** The screen, and its text, stay until a note has taken it. */
  const deliver = (toNote: () => Promise<void>): void => {
    if (isDelivered.current) return;
    isDelivered.current = true;
    toNote().then(close, (failure: unknown) => {
      isDelivered.current = false;
      showFailure(failure);
    });
  };
  const insert = (): Promise<void> => editor.insert(paragraphsOf(text));
  const openAndInsert = async (noteId: string): Promise<void> => {
    await editor.open(noteId);
    // After one round trip the session knows whether the note is read-only.
    await editor.page.call('settle', { dropsFocus: false });
    await insert();
  };
  const startNote = (): Promise<void> => {
    const { folderId = defaultFolderId } = params.into === 'newNote' ? params : {};
    return editor.openNew({ body: docOf(paragraphsOf(text)), folderId });
  };

  if (isChoosingNote)
    return <NoteChooser onChoose={(id) => deliver(() => openAndInsert(id))} onBack={goBack} />;
  return (
    <ScreenFrame ground="surface">
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <TitleBar title={t('scan.title')} onBack={goBack} />
        {CAN_SCAN ? (
          <ScanForm {...progress} />
        ) : (
          <EmptyNotice icon="cellphone" title={t('scan.needsPhone')} hint={t('scan.needsPhoneHint')} />
        )}
        {text.trim() !== '' && !progress.isBusy && (
          <View style={styles.buttons}>
            <WordButton label={t('common.copy')} onPress={() => copyText(text)} />
            <WordButton label={t('home.newNote')} onPress={() => deliver(startNote)} />
            <WordButton
              mode="contained"
              label={t('scan.insert')}
              onPress={() => (params.into === 'openNote' ? deliver(insert) : setChoosingNote(true))}
            />
          </View>
        )}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
});

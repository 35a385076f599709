import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useVoiceWork } from '../../hooks/useVoiceWork';
import { Refusal } from '../../model/refusal';
import { dictate, type DictationPrompts } from '../../services/dictate';
import { useNotebook } from '../../store/notebook';
import { showSystemSettings } from '../../store/permissions';
import { askUser } from '../../store/questions';
import { stopVoiceTool } from '../../store/voiceTool';
import { StopStrip } from './StopStrip';

/** Takes dictation for as long as it is mounted. */
export default function Dictation(): ReactNode {
  const { t } = useTranslation();
  const { editor } = useNotebook();
  const [isListening, setListening] = useState(false);

  const ask = (question: 'online' | 'denied'): Promise<boolean> =>
    askUser({ ...t(`dictate.${question}`, { returnObjects: true }), isHarmless: true });
  const prompts: DictationPrompts = {
    mayGoOnline: () => ask('online'),
    onListening: () => setListening(true),
  };
  const explainDenial = async (failure: unknown): Promise<void> => {
    if (!(failure instanceof Refusal && failure.reason === 'dictationDenied')) throw failure;
    if (await ask('denied')) showSystemSettings();
  };
  useVoiceWork((stopper) => dictate(editor, prompts, stopper).catch(explainDenial));
  useEffect(() => {
    // Android's permission dialog also counts as the background.
    if (!isListening) return;
    // The app may use the microphone in the background for voice memos. Dictation must not go on unseen.
    const watching = AppState.addEventListener(
      'change',
      (state) => state === 'background' && stopVoiceTool(),
    );
    return () => watching.remove();
  }, [isListening]);
  return isListening && <StopStrip icon="microphone" label={t('dictate.listening')} />;
}

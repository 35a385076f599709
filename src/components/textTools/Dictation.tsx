import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVoiceWork } from '../../hooks/useVoiceWork';
import { Refusal } from '../../model/refusal';
import { dictate, type DictationPrompts } from '../../services/dictate';
import { useNotebook } from '../../store/notebook';
import { showSystemSettings } from '../../store/permissions';
import { askUser } from '../../store/questions';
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
  return isListening && <StopStrip icon="microphone" label={t('dictate.listening')} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences, usePreferenceSaving } from '../../hooks/usePreferences';
import { useVoices } from '../../hooks/useVoices';
import { LIMITS } from '../../model/limits';
import { ChoiceField } from '../ChoiceField';

const RATES = [LIMITS.slowestSpeech, 0.75, 1, 1.25, 1.5, LIMITS.fastestSpeech];

/** The voice and the speed of Read aloud. */
export function SpeechSettings(): ReactNode {
  const { t } = useTranslation();
  const { ttsVoice, ttsRate } = usePreferences();
  const saving = usePreferenceSaving();
  const voices = useVoices().map(({ identifier, name, language }) => ({
    value: identifier,
    label: `${name} (${language})`,
  }));
  // A restored backup may hold a speed in between.
  const rates = [...new Set([...RATES, ttsRate])].sort((slower, faster) => slower - faster);
  return (
    <>
      <ChoiceField
        label={t('readAloud.voice')}
        choices={[{ value: '', label: t('readAloud.defaultVoice') }, ...voices]}
        chosen={ttsVoice}
        onChoose={(voice) => saving.mutate({ ttsVoice: voice })}
      />
      <ChoiceField
        label={t('readAloud.speed')}
        choices={rates.map((rate) => ({ value: rate, label: t('readAloud.rate', { rate }) }))}
        chosen={ttsRate}
        onChoose={(rate) => saving.mutate({ ttsRate: rate })}
      />
    </>
  );
}

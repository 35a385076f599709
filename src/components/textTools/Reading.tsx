import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/usePreferences';
import { useVoiceWork } from '../../hooks/useVoiceWork';
import { readAloud } from '../../services/readAloud';
import { useNotebook } from '../../store/notebook';
import { StopStrip } from './StopStrip';

/** Reads the open note aloud for as long as it is mounted. */
export default function Reading(): ReactNode {
  const { t } = useTranslation();
  const { page } = useNotebook().editor;
  const preferences = usePreferences();
  useVoiceWork(({ signal }) => readAloud(page, preferences, signal));
  return <StopStrip icon="volume-high" label={t('readAloud.reading')} />;
}

import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { askToNotify, useReminder } from '../../hooks/useReminders';
import { showFailure } from '../../store/notices';
import { showSystemSettings } from '../../store/permissions';
import { StatusStrip } from '../StatusStrip';
import { WordButton } from '../WordButton';

function Strip(): ReactNode {
  const { t } = useTranslation();
  const cache = useQueryClient();
  const turnOn = async (): Promise<void> => {
    if (!(await askToNotify(cache))) showSystemSettings();
  };
  return (
    <StatusStrip tone="warning" title={t('reminder.notificationsOff')}>
      <WordButton label={t('reminder.turnOn')} onPress={() => turnOn().catch(showFailure)} />
    </StatusStrip>
  );
}

function NoteStrip({ id }: { id: string }): ReactNode {
  return useReminder({ kind: 'note', id }).data && <Strip />;
}

export default function SilenceStrip({ noteId }: { noteId: string | undefined }): ReactNode {
  return noteId === undefined ? <Strip /> : <NoteStrip id={noteId} />;
}

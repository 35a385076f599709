import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences, usePreferenceSaving } from '../../hooks/usePreferences';
import { useRetentionChange } from '../../hooks/useRetention';
import { TRASH_DAY_CHOICES } from '../../model/settings';
import { ChoiceField } from '../ChoiceField';
import { useFolderChoices } from '../filing/FolderChoice';
import { SettingsCard } from './SettingsCard';

export function NotesCard(): ReactNode {
  const { t } = useTranslation();
  const { defaultFolderId, trashDays } = usePreferences();
  const folders = useFolderChoices();
  const saving = usePreferenceSaving();
  const retention = useRetentionChange();
  return (
    <SettingsCard title={t('settings.notes')}>
      <ChoiceField<string | null>
        label={t('settings.defaultFolder')}
        choices={folders}
        chosen={defaultFolderId}
        onChoose={(id) => saving.mutate({ defaultFolderId: id })}
      />
      <ChoiceField
        label={t('settings.retention')}
        choices={TRASH_DAY_CHOICES.map((days) => ({
          value: days,
          label: t('settings.retentionDays', { days }),
        }))}
        chosen={trashDays}
        onChoose={retention.mutate}
      />
    </SettingsCard>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFolders } from '../../hooks/useFolders';
import { usePreferences, usePreferenceSaving } from '../../hooks/usePreferences';
import { useRetentionChange } from '../../hooks/useRetention';
import { TRASH_DAY_CHOICES } from '../../model/settings';
import { ChoiceSheet } from '../ChoiceSheet';
import { FolderChoice } from '../filing/FolderChoice';
import { SettingRow, SettingsCard } from './SettingsCard';

export function NotesCard(): ReactNode {
  const { t } = useTranslation();
  const { defaultFolderId, trashDays } = usePreferences();
  const folder = useFolders()?.find(({ id }) => id === defaultFolderId);
  const saving = usePreferenceSaving();
  const retention = useRetentionChange();
  const [sheet, setSheet] = useState<'folder' | 'retention' | null>(null);
  const close = (): void => setSheet(null);
  const daysLabel = (days: number): string => t('settings.retentionDays', { days });
  return (
    <SettingsCard title={t('settings.notes')}>
      <SettingRow
        label={t('settings.defaultFolder')}
        value={folder?.name ?? t('folders.unfiled')}
        onPress={() => setSheet('folder')}
      />
      <SettingRow
        label={t('settings.retention')}
        value={daysLabel(trashDays)}
        onPress={() => setSheet('retention')}
      />
      {sheet === 'folder' && (
        <FolderChoice
          title={t('settings.defaultFolder')}
          offersNew
          chosen={folder?.id ?? null}
          onChoose={(id) => saving.mutate({ defaultFolderId: id })}
          onClose={close}
        />
      )}
      {sheet === 'retention' && (
        <ChoiceSheet
          title={t('settings.retention')}
          choices={TRASH_DAY_CHOICES.map((value) => ({ value, label: daysLabel(value) }))}
          chosen={trashDays}
          onChoose={retention.mutate}
          onClose={close}
        />
      )}
    </SettingsCard>
  );
}

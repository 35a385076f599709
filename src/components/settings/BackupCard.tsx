import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackupTask, useLastBackup, useRestoreTask } from '../../hooks/useBackups';
import { useTransfer } from '../../hooks/useTransfer';
import { momentLabel } from '../../i18n/dates';
import { explainFailure } from '../../i18n/failures';
import { Refusal } from '../../model/refusal';
import { WordButton } from '../WordButton';
import RecoveryButton from './RecoveryButton';
import { Explanation, SettingsCard } from './SettingsCard';
import { TransferSheet } from './TransferSheet';

export function BackupCard(): ReactNode {
  const { t } = useTranslation();
  const last = useLastBackup();
  const backup = useTransfer();
  const restore = useTransfer();
  const tasks = { whole: useBackupTask(), withoutVideos: useBackupTask(true), restore: useRestoreTask() };
  const backupFailure = backup.step?.kind === 'failed' && backup.step.failure;
  const restoreFailure = restore.step?.kind === 'failed' && restore.step.failure;
  const isTooLarge =
    (backupFailure instanceof Refusal &&
      ['backupTooLarge', 'backupNeedsRoom'].includes(backupFailure.reason)) ||
    explainFailure(backupFailure) === t('refusals.storageFull');
  // A database can open and still be too damaged to take a restore.
  const isDamaged = explainFailure(restoreFailure) === t('refusals.databaseDamaged');
  return (
    <SettingsCard title={t('backup.title')}>
      <Explanation
        heading={last ? t('backup.last', { moment: momentLabel(last) }) : t('backup.never')}
        text={t('backup.hint')}
      />
      <WordButton mode="contained" label={t('backup.now')} onPress={() => backup.run(tasks.whole)} />
      <WordButton
        mode="outlined"
        label={t('restoring.fromFile')}
        onPress={() => restore.run(tasks.restore)}
      />
      <TransferSheet
        {...backup}
        purpose="backup"
        wayOut={
          isTooLarge && (
            <WordButton label={t('backup.withoutVideos')} onPress={() => backup.run(tasks.withoutVideos)} />
          )
        }
      />
      <TransferSheet
        {...restore}
        purpose="restore"
        wayOut={isDamaged && <RecoveryButton label={t('restoring.intoNew')} onRestored={reloadAppAsync} />}
      />
    </SettingsCard>
  );
}

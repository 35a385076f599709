import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { readLastBackup } from '../db/settingsTable';
import { backupPlace } from '../device/backupPlace';
import { i18n } from '../i18n';
import type { Instant } from '../model/entities';
import type { RestoreRequest } from '../services/backup/restore';
import { useNotebook } from '../store/notebook';
import { showNotice } from '../store/notices';
import { cacheKeys } from './cacheKeys';
import type { TransferTask } from './useTransfer';

export function useLastBackup(): Instant | null | undefined {
  const { db } = useNotebook();
  return useQuery({ queryKey: cacheKeys.lastBackup, queryFn: () => readLastBackup(db) }).data;
}

export function useBackupTask(withoutVideos = false): TransferTask {
  const { db } = useNotebook();
  const cache = useQueryClient();
  return async (job) => {
    const save = await backupPlace.pick();
    if (!save) return null;
    job.begin('preparing');
    const { backUp } = await import('../services/backup');
    const backup = await backUp(db, { save, job, withoutVideos, now: Date.now() });
    await cache.invalidateQueries({ queryKey: cacheKeys.lastBackup });
    return { kind: 'saved', backup };
  };
}

/** Has the user pick a file, and then choose how `apply` takes it. */
function restoreTask(apply: (request: RestoreRequest) => Promise<void>): TransferTask {
  return async (job, show) => {
    // Any file may be a renamed backup. The picker's own copy would block the screen, and its base64 fill memory.
    const [file] = (await getDocumentAsync({ copyToCacheDirectory: false, base64: false })).assets ?? [];
    if (!file) return null;
    job.begin('reading');
    await apply({
      uri: file.uri,
      choose: (offer) => job.waitFor((answer) => show({ kind: 'choosing', offer, answer })),
      job,
      now: Date.now(),
    });
    showNotice(i18n.t('restoring.done'));
    return null;
  };
}

export function useRestoreTask(): TransferTask {
  const { db, editor } = useNotebook();
  const cache = useQueryClient();
  return restoreTask(async (request) => {
    const { restore } = await import('../services/backup');
    // A reminder can open a note behind the sheet, and its old text must not be saved over the restored one.
    await restore(db, { ...request, choose: (offer) => request.choose(offer).finally(() => editor.leave()) });
    await cache.invalidateQueries();
  });
}

/** A restore for when the notebook will not open. */
export function recoveryTask(onRestored: () => void): TransferTask {
  return restoreTask(async (request) => {
    const { recover } = await import('../services/backup');
    await recover(request);
    onRestored();
  });
}

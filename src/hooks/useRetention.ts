import type { Database } from '../db/driver/contract';
import { writeSettings } from '../db/settingsTable';
import { trashKeys } from '../db/trashTable';
import { i18n } from '../i18n';
import type { Settings } from '../model/settings';
import { purgeCutoff } from '../model/trash';
import { purgeExpired } from '../services/purge';
import { askUser } from '../store/questions';
import { useWrite, type Write } from './useWrite';

async function changeRetention(db: Database, days: Settings['trashDays']): Promise<void> {
  const now = Date.now();
  const count = (await trashKeys(db, purgeCutoff(days, now))).length;
  const question = {
    title: i18n.t('trash.destroyQuestion', { count }),
    hint: i18n.t('settings.retentionHint', { days }),
    action: i18n.t('trash.deleteForever'),
  };
  if (count > 0 && !(await askUser(question))) return;
  await writeSettings(db, { trashDays: days });
  await purgeExpired(db, now);
}

/** Sets how long Trash keeps things. It asks first if that would destroy any. */
export function useRetentionChange(): Write<Settings['trashDays']> {
  return useWrite(changeRetention);
}

import { useQuery, useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { cancelReminders, readReminder, writeReminder } from '../db/reminderTable';
import { alarmClock } from '../device/alarms';
import { newId } from '../device/ids';
import { i18n } from '../i18n';
import { momentLabel } from '../i18n/dates';
import type { Reminder } from '../model/entities';
import type { ReminderOwner } from '../model/reminders';
import type { TimingChoice } from '../model/repeats';
import { useNotebook } from '../store/notebook';
import { showFailure, showNotice } from '../store/notices';
import { cacheKeys } from './cacheKeys';
import { useWrite, type Write } from './useWrite';

export function useReminder(owner: ReminderOwner): UseQueryResult<Reminder | null> {
  const { db } = useNotebook();
  return useQuery({
    queryKey: cacheKeys.reminder(`${owner.kind} ${owner.id}`),
    queryFn: async () => (await readReminder(db, owner)) ?? null,
    // A form starts from the first answer, which therefore must not be an old one.
    gcTime: 0,
  });
}

/** Resolves to whether notifications may be shown, once the user has had the chance to allow them. */
export async function askToNotify(cache: QueryClient): Promise<boolean> {
  await alarmClock.askPermission();
  void cache.invalidateQueries({ queryKey: cacheKeys.schedule });
  return alarmClock.isAllowed();
}

/** The reminder is saved first, whatever becomes of the system's question. */
export function useReminderSaving(owner: ReminderOwner): Write<TimingChoice> {
  const cache = useQueryClient();
  return useWrite(async (db, choice) => {
    const fireAt = await writeReminder(db, { id: newId(), owner, choice }, Date.now());
    showNotice(i18n.t('reminder.saved', { time: momentLabel(fireAt) }));
    askToNotify(cache).catch(showFailure);
  }, 'form');
}

export function useReminderRemoval(): Write<ReminderOwner> {
  return useWrite(async (db, owner) => {
    await cancelReminders(db, owner, Date.now());
    showNotice(i18n.t('reminder.removed'));
  });
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { advanceReminders } from '../db/reminderTable';
import { alarmClock } from '../device/alarms';
import { i18n } from '../i18n';
import { explainFailure } from '../i18n/failures';
import { ReminderSchedule } from '../services/reminders/schedule';
import { useNotebook } from '../store/notebook';
import { showNotice } from '../store/notices';
import { useIsSilenced } from '../store/silence';
import { cacheKeys } from './cacheKeys';

/** A timer of more than 24 days would go off at once. */
const LONGEST_WAIT_MS = 86_400_000;

/**
 * Keeps the system's notifications in line with the database: at launch, on foreground and after each ring.
 * Every write reads all active queries again, so being a query makes it follow each change too.
 */
export function useSchedule(): void {
  const { db } = useNotebook();
  const cache = useQueryClient();
  const schedule = useMemo(() => {
    const wording = { untitled: i18n.t('reminder.title'), runningOut: i18n.t('reminder.runningOut') };
    return new ReminderSchedule(db, alarmClock, wording);
  }, [db]);

  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: cacheKeys.schedule,
    queryFn: async () => {
      // The alarms do not depend on this write. On a full disk only the times on show lag, until a later run.
      if (await advanceReminders(db, Date.now()).catch(() => false))
        void cache.invalidateQueries({ predicate: ({ queryKey }) => queryKey !== cacheKeys.schedule });
      const status = await schedule.reconcile();
      useIsSilenced.setState(status.isSilenced);
      return status;
    },
  });

  useEffect(() => {
    let offset = new Date().getTimezoneOffset();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      schedule.distrust();
      const offsetBefore = offset;
      offset = new Date().getTimezoneOffset();
      // In another time zone, whatever was read by day is out of date too.
      void (offset === offsetBefore ? refetch() : cache.invalidateQueries());
    });
    return () => subscription.remove();
  }, [schedule, refetch, cache]);

  const nextAt = data?.nextAt;
  useEffect(() => {
    if (nextAt === undefined) return;
    const timer = setTimeout(() => void refetch(), Math.min(nextAt - Date.now(), LONGEST_WAIT_MS));
    return () => clearTimeout(timer);
  }, [nextAt, dataUpdatedAt, refetch]);

  useEffect(() => {
    if (!error) return;
    showNotice(i18n.t('reminder.notScheduled', { cause: explainFailure(error) }), {
      label: i18n.t('common.retry'),
      onPress: () => void refetch(),
    });
  }, [error, refetch]);
}

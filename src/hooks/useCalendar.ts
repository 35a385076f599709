import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listDayNotes } from '../db/calendarReads';
import { NOTES_PER_PAGE } from '../db/noteReads';
import type { Day } from '../model/entities';
import { firstOfMonth } from '../model/months';
import type { NoteSummary } from '../model/noteSummary';
import { dayPlans, monthDots, type DayPlans, type Dot } from '../services/calendar';
import { useNotebook } from '../store/notebook';
import { cacheKeys } from './cacheKeys';
import { usePages, type Pages } from './usePages';

export function useMonthDots(day: Day): UseQueryResult<Record<Day, Dot[]>> {
  const { db } = useNotebook();
  return useQuery({ queryKey: cacheKeys.month(firstOfMonth(day)), queryFn: () => monthDots(db, day) });
}

export function useDayPlans(day: Day): UseQueryResult<DayPlans> {
  const { db } = useNotebook();
  return useQuery({
    queryKey: cacheKeys.agenda(day, 'plans'),
    queryFn: () => dayPlans(db, day),
    placeholderData: keepPreviousData,
  });
}

export function useDayNotes(day: Day): Pages<NoteSummary> {
  const { db } = useNotebook();
  return usePages(cacheKeys.agenda(day, 'notes'), NOTES_PER_PAGE, (after) => listDayNotes(db, day, after));
}

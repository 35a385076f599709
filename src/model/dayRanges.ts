import { endOfYear } from 'date-fns/endOfYear';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { dayOf } from './days';
import type { Day, Instant } from './entities';

/** Both days are included. Without one, the range is open at that end. */
export interface DayRange {
  from?: Day;
  to?: Day;
}

export const RANGE_PRESETS = ['today', 'last7Days', 'last30Days', 'thisYear'] as const;
type RangePreset = (typeof RANGE_PRESETS)[number];

export function presetRange(preset: RangePreset, now: Instant): DayRange {
  if (preset === 'thisYear')
    return { from: dayOf(startOfYear(now).getTime()), to: dayOf(endOfYear(now).getTime()) };
  const daysBefore = { today: 0, last7Days: 6, last30Days: 29 }[preset];
  return { from: dayOf(subDays(now, daysBefore).getTime()), to: dayOf(now) };
}

export function presetOf({ from, to }: DayRange, now: Instant): RangePreset | undefined {
  return RANGE_PRESETS.find((preset) => {
    const range = presetRange(preset, now);
    return range.from === from && range.to === to;
  });
}

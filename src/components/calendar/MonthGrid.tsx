import { getCalendars } from 'expo-localization';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Text } from 'react-native-paper';
import { useToday } from '../../hooks/useToday';
import { monthLabel, weekdayLabel } from '../../i18n/dates';
import type { Day } from '../../model/entities';
import { daysOfMonth, firstOfMonth, monthsLater } from '../../model/months';
import type { Dot } from '../../services/calendar';
import type { Palette } from '../../theme/palettes';
import { usePalette } from '../../theme/themes';
import { RoundButton } from '../RoundButton';
import { DayCell } from './DayCell';

export const DOT_TONES: Record<Dot, keyof Palette> = {
  notes: 'primary',
  reminders: 'warning',
  due: 'success',
};

/** The library reads its theme once, so it gets no colour that changes with ours. */
const BARE = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** A month that starts on a Sunday. */
const FROM_SUNDAY = daysOfMonth('2023-01-01');

const NoHeader = (): null => null;

/** 0 for Sunday. A phone counts its days from Sunday as 1, and a browser from Monday as 1. */
function firstDayOfWeek(): number {
  const { firstWeekday } = getCalendars()[0];
  if (!firstWeekday) return 0;
  return Platform.OS === 'web' ? firstWeekday % 7 : firstWeekday - 1;
}

interface MonthGridProps {
  /** The chosen day. The grid shows its month. */
  day: Day;
  dots: Record<Day, Dot[]> | undefined;
  onChoose: (day: Day) => void;
}

export const MonthGrid = memo(function MonthGrid({ day, dots, onChoose }: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const today = useToday();
  const firstDay = firstDayOfWeek();
  const marks = daysOfMonth(day).map((each) => [
    each,
    { selected: each === day, dots: dots?.[each]?.map((key) => ({ key, color: palette[DOT_TONES[key]] })) },
  ]);
  return (
    <View style={[styles.grid, { backgroundColor: palette.surface, borderColor: palette.outlineVariant }]}>
      <View style={styles.row}>
        <RoundButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={() => onChoose(monthsLater(day, -1))}
        />
        <Text role="heading" variant="titleMedium" style={styles.centred}>
          {monthLabel(day)}
        </Text>
        <RoundButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          onPress={() => onChoose(monthsLater(day, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {FROM_SUNDAY.slice(firstDay, firstDay + 7).map((weekday) => (
          <Text
            key={weekday}
            variant="labelMedium"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={[styles.centred, { color: palette.onSurfaceVariant }]}
          >
            {weekdayLabel(weekday)}
          </Text>
        ))}
      </View>
      <Calendar
        key={today}
        testID="month-grid"
        initialDate={firstOfMonth(day)}
        firstDay={firstDay}
        hideExtraDays
        theme={BARE}
        customHeader={NoHeader}
        dayComponent={DayCell}
        markedDates={Object.fromEntries(marks)}
        onDayPress={({ dateString }) => onChoose(dateString)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 6, paddingBottom: 6, borderBottomWidth: StyleSheet.hairlineWidth },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 5, paddingVertical: 2 },
  centred: { flex: 1, textAlign: 'center' },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';
import { fullDayLabel } from '../../i18n/dates';
import type { Dot } from '../../services/calendar';
import { usePalette } from '../../theme/themes';
import { INTER } from '../../theme/typography';
import { toggledState } from '../access';

type DayCellProps = Pick<CalendarProps, 'marking' | 'state' | 'onPress'> & { date?: DateData };

/** Stands in for the library's day, which is 32 wide and tells a screen reader nothing of its dots. */
export function DayCell({ date, marking, state, onPress }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  if (!date) return null;
  const { selected = false, dots = [] } = marking ?? {};
  const isToday = state === 'today';
  const label = [
    fullDayLabel(date.dateString),
    ...(isToday ? [t('calendar.today')] : []),
    ...dots.map(({ key }) => t(`calendar.marks.${key as Dot}`)),
  ];
  const restingColor = isToday ? palette.primary : palette.onSurface;
  const disc = {
    backgroundColor: selected ? palette.primary : undefined,
    borderColor: isToday ? palette.primary : 'transparent',
  };
  return (
    <Pressable
      role="button"
      testID={`day-${date.dateString}`}
      aria-label={label.join(', ')}
      {...toggledState(selected)}
      onPress={() => onPress?.(date)}
      style={({ pressed }) => [styles.cell, pressed && { backgroundColor: palette.pressed }]}
    >
      <View style={[styles.disc, disc]}>
        <Text
          maxFontSizeMultiplier={1.3}
          style={[styles.number, { color: selected ? palette.onPrimary : restingColor }]}
        >
          {date.day}
        </Text>
      </View>
      <View style={styles.dots}>
        {dots.map(({ key, color }) => (
          <View key={key} testID={`dot-${key}`} style={[styles.dot, { backgroundColor: color }]} />
        ))}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center', gap: 2, height: 48, paddingTop: 6, borderRadius: 12 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderWidth: 1,
    borderRadius: 15,
    overflow: 'hidden',
  },
  number: { ...INTER.medium, fontSize: 15 },
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: 6, height: 6, borderRadius: 3 },
});

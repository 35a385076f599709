import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { clockLabel, dayLabel } from '../../i18n/dates';
import { FieldFrame } from '../FormField';
import { RoundButton } from '../RoundButton';
import type { DateFieldProps } from './contract';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A day on which no clock changed, so that every time exists on it. */
const PLAIN_DAY = '2024-01-10';

export function DateField({
  mode,
  label,
  error,
  initialValue,
  isOptional,
  onChange,
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  const [showsWheel, setShowsWheel] = useState(false);
  const [now] = useState(() => new Date());
  const moment = value ? parseISO(mode === 'date' ? value : `${PLAIN_DAY}T${value}`) : now;
  const shown = value && (mode === 'date' ? dayLabel(value) : clockLabel(moment.getTime()));

  const change = (picked: Date | undefined): void => {
    if (!picked) setShowsWheel(false);
    const pickedValue = picked && lightFormat(picked, PATTERNS[mode]);
    setValue(pickedValue);
    onChange(pickedValue);
  };
  const picker = { mode, value: moment, onValueChange: (_event: unknown, picked: Date) => change(picked) };
  const pick = (): void => {
    Keyboard.dismiss();
    // As a component, Android's dialog would go back to `value` at each render, undoing what was tapped in it.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // The wheel reports only a turn, so what it first shows has to count as chosen.
    if (!value) change(moment);
    setShowsWheel(!showsWheel);
  };

  return (
    <>
      <FieldFrame label={label} error={error} isFocused={showsWheel}>
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={shown}
          onPress={pick}
          style={styles.value}
        >
          <Text variant="bodyLarge">{shown ?? t('common.choose')}</Text>
        </Pressable>
        {isOptional && value !== undefined && (
          <RoundButton
            icon="close"
            size={18}
            label={t('common.clearField', { label })}
            onPress={() => change(undefined)}
          />
        )}
      </FieldFrame>
      {showsWheel && <DateTimePicker {...picker} testID="date-picker" display="spinner" />}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, justifyContent: 'center', minHeight: 48, padding: 12 },
});

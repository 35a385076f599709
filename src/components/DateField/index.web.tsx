import { useState, type ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { INTER } from '../../theme/typography';
import { FieldFrame } from '../FormField';
import type { DateFieldProps } from './contract';

const INPUT_STYLE = {
  ...INTER.regular,
  flex: 1,
  minWidth: 0,
  height: 48,
  padding: '0 12px',
  border: 0,
  background: 'none',
  fontSize: 16,
};

export function DateField({
  mode,
  label,
  error,
  initialValue,
  isOptional,
  onChange,
}: DateFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} isFocused={isFocused}>
      <input
        type={mode}
        aria-label={label}
        required={!isOptional}
        max={mode === 'date' ? '9999-12-31' : undefined}
        defaultValue={initialValue}
        onChange={({ target }) =>
          onChange((target.validity.rangeOverflow ? target.max : target.value) || undefined)
        }
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...INPUT_STYLE, color: colors.onSurface }}
      />
    </FieldFrame>
  );
}

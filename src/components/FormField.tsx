import { useState, type ReactNode, type RefAttributes } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from 'react-native-paper';
import { usePalette } from '../theme/themes';
import { INTER } from '../theme/typography';
import { useAnnouncement } from './access';

export interface FieldLabels {
  label: string;
  error?: string;
}

interface FieldFrameProps extends FieldLabels {
  isFocused?: boolean;
  children: ReactNode;
}

/** A field's label, outline and error. */
export function FieldFrame({ label, error, isFocused, children }: FieldFrameProps): ReactNode {
  const palette = usePalette();
  const restingColor = isFocused ? palette.primary : palette.outline;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="labelLarge" aria-hidden style={{ color: palette.onSurfaceVariant }}>
        {label}
      </Text>
      <View
        style={[
          styles.outline,
          isFocused && styles.focused,
          { borderColor: error ? palette.error : restingColor },
        ]}
      >
        {children}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="bodyMedium" style={{ color: palette.error }}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

/** It takes no `value`: a sheet's content renders a moment late, which would move the cursor as the user types. */
export function FormField({
  label,
  error,
  style,
  ...input
}: FieldLabels & Omit<TextInputProps, 'value'> & RefAttributes<TextInput>): ReactNode {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.onSurfaceVariant}
        cursorColor={palette.primary}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, { color: palette.onSurface }, style]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4, marginVertical: 6 },
  outline: { flexDirection: 'row', alignItems: 'center', padding: 1, borderWidth: 1, borderRadius: 8 },
  focused: { padding: 0, borderWidth: 2 },
  input: { ...INTER.regular, flex: 1, minWidth: 0, minHeight: 48, padding: 12, fontSize: 16 },
});

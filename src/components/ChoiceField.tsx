import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { usePalette } from '../theme/themes';
import { ChoiceSheet, type Choice } from './ChoiceSheet';
import { FieldFrame } from './FormField';
import { Glyph } from './Glyph';

interface ChoiceFieldProps<Value> {
  label: string;
  /** The first one stands in for a chosen value that is not among them. */
  choices: Choice<Value>[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

/** A field that shows one of several values, and opens a sheet to change it. */
export function ChoiceField<Value>({ label, choices, chosen, onChoose }: ChoiceFieldProps<Value>): ReactNode {
  const palette = usePalette();
  const [isOpen, setOpen] = useState(false);
  const shown = choices.find(({ value }) => value === chosen) ?? choices[0];
  return (
    <FieldFrame label={label}>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown?.label}`}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.value, pressed && { backgroundColor: palette.pressed }]}
      >
        <Text variant="bodyLarge" style={styles.text}>
          {shown?.label}
        </Text>
        <Glyph name="menu-down" />
      </Pressable>
      {isOpen && (
        <ChoiceSheet
          title={label}
          choices={choices}
          chosen={shown?.value}
          onChoose={onChoose}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: 48, padding: 12, borderRadius: 6 },
  text: { flex: 1 },
});

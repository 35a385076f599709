import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { usePalette } from '../../theme/themes';
import { Glyph } from '../Glyph';
import { Panel } from '../Panel';

export function SettingsCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Panel role="group" aria-label={title} style={styles.card}>
      <Text role="heading" variant="titleMedium" style={styles.heading}>
        {title}
      </Text>
      {children}
    </Panel>
  );
}

interface SettingRowProps {
  label: string;
  value: string;
  onPress: () => void;
}

/** A setting with its value, which opens its choices. It reaches over the card's padding to both edges. */
export function SettingRow({ label, value, onPress }: SettingRowProps): ReactNode {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: palette.pressed }]}
    >
      <View style={styles.words}>
        <Text variant="bodyLarge">{label}</Text>
        <Explanation text={value} />
      </View>
      <Glyph name="chevron-right" />
    </Pressable>
  );
}

/** Quiet text, under an optional heading. */
export function Explanation({ heading, text }: { heading?: string; text: string }): ReactNode {
  const color = usePalette().onSurfaceVariant;
  return (
    <View>
      {heading && <Text variant="titleSmall">{heading}</Text>}
      <Text variant="bodyMedium" style={{ color }}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, marginVertical: 8, padding: 16 },
  heading: { fontSize: 17 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -16,
    paddingHorizontal: 16,
    paddingVertical: 4,
  },
  words: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { usePalette } from '../../theme/themes';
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
});

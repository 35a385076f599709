import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { usePalette } from '../theme/themes';
import { useAnnouncement } from './access';

interface StatusStripProps {
  tone: 'error' | 'warning';
  title: string;
  hint?: string;
  /** Buttons at the far end. */
  children?: ReactNode;
}

/** A banner across a screen, for a state that lasts. */
export function StatusStrip({ tone, title, hint, children }: StatusStripProps): ReactNode {
  const palette = usePalette();
  const color = palette[tone];
  useAnnouncement(title);
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.strip, { backgroundColor: palette[`${tone}Container`] }]}
    >
      <View style={styles.words}>
        <Text variant="labelLarge" style={{ color }}>
          {title}
        </Text>
        {hint ? (
          <Text variant="bodySmall" style={{ color }}>
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', paddingStart: 16, paddingEnd: 8 },
  words: { flex: 1, paddingVertical: 10 },
});

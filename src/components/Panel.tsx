import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps, type ViewProps } from 'react-native';
import { Text } from 'react-native-paper';
import { SHADOWS } from '../theme/palettes';
import { usePalette } from '../theme/themes';

/** The bordered card that lists and settings are made of. With `onPress` it is a button. */
export function Panel({
  style,
  ...props
}: ViewProps & Pick<PressableProps, 'onPress' | 'onLongPress'>): ReactNode {
  const palette = usePalette();
  const look = [
    styles.panel,
    { backgroundColor: palette.surface, borderColor: palette.outlineVariant },
    style,
  ];
  if (!props.onPress) return <View {...props} style={look} />;
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [look, pressed && { backgroundColor: palette.primaryContainer }]}
    />
  );
}

/** A small heading over a run of panels. */
export function GroupLabel({ children }: { children: string }): ReactNode {
  const color = usePalette().onSurfaceVariant;
  return (
    <Text role="heading" variant="labelMedium" style={[styles.label, { color }]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: 16,
    marginVertical: 5,
    padding: 12,
    borderWidth: 1,
    borderRadius: 12,
    boxShadow: SHADOWS.card,
  },
  label: {
    marginHorizontal: 16,
    marginTop: 12,
    marginBottom: 4,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
});

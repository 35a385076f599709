import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/themes';
import { Glyph } from '../Glyph';

/** The header of Home and of Search, alike so that the pill stays in place between them. */
export function PillBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.bar}>{children}</View>;
}

export function SearchPill({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette();
  // A phone would flatten this view, and draw the pill behind the whole screen.
  return (
    <View style={styles.target} collapsable={false}>
      <View
        style={[styles.pill, { backgroundColor: palette.surface, borderColor: palette.outlineVariant }]}
      />
      <Glyph name="magnify" size={18} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingStart: 4, paddingEnd: 16, paddingTop: 8 },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 48, paddingStart: 14 },
  pill: {
    position: 'absolute',
    zIndex: -1,
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: 22,
  },
});

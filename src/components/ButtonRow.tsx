import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Buttons at the far end of a row, which wraps when they do not fit. */
export function ButtonRow({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});

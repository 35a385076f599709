import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import type { IconName } from '../theme/ThemeRoot';
import { usePalette } from '../theme/themes';
import { Glyph } from './Glyph';

interface EmptyNoticeProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** Smaller and at the top, where a keyboard does not cover it. */
  isCompact?: boolean;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Stands where a list or a screen has nothing to show. */
export function EmptyNotice({ icon, title, hint, isCompact, children }: EmptyNoticeProps): ReactNode {
  const palette = usePalette();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.notice, !isCompact && styles.centred]}
    >
      <Glyph name={icon} size={isCompact ? 48 : 64} color={palette.outline} />
      <Text variant={isCompact ? 'titleMedium' : 'headlineSmall'} style={styles.text}>
        {title}
      </Text>
      {hint ? (
        <Text variant="bodyMedium" style={[styles.text, { color: palette.onSurfaceVariant }]}>
          {hint}
        </Text>
      ) : null}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: 12, paddingVertical: 32, paddingHorizontal: 24 },
  centred: { flexGrow: 1, justifyContent: 'center' },
  text: { textAlign: 'center' },
});

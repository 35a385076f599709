import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Palette } from '../theme/palettes';
import type { IconName } from '../theme/ThemeRoot';
import { usePalette } from '../theme/themes';
import { Glyph } from './Glyph';
import { Panel } from './Panel';

interface LinkPanelProps {
  testID: string;
  icon: IconName;
  tone: keyof Palette;
  title: string;
  detail: string;
  onPress: () => void;
}

/** A card with an icon and two lines, which opens what it names. */
export function LinkPanel({ icon, tone, title, detail, ...panel }: LinkPanelProps): ReactNode {
  const palette = usePalette();
  return (
    <Panel {...panel} style={styles.row}>
      <Glyph name={icon} color={palette[tone]} />
      <View style={styles.words}>
        <Text variant="titleMedium" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="bodyMedium" numberOfLines={1} style={{ color: palette.onSurfaceVariant }}>
          {detail}
        </Text>
      </View>
      <Glyph name="chevron-right" />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});

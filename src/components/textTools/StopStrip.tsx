import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { stopVoiceTool } from '../../store/voiceTool';
import type { IconName } from '../../theme/ThemeRoot';
import { usePalette } from '../../theme/themes';
import { Glyph } from '../Glyph';
import { WordButton } from '../WordButton';

/** Says which voice tool is running. It announces nothing, since Dictate would write the announcement down. */
export function StopStrip({ icon, label }: { icon: IconName; label: string }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.strip, { backgroundColor: palette.surfaceVariant }]}>
      <Glyph name={icon} color={palette.primary} />
      <Text variant="labelLarge" style={styles.label}>
        {label}
      </Text>
      <WordButton label={t('readAloud.stop')} onPress={stopVoiceTool} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingStart: 16, paddingEnd: 4 },
  label: { flex: 1 },
});

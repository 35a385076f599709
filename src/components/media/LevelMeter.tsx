import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/themes';

const TALLEST = 96;
const BAR_WIDTH = 4;

/** Loudness over the last few seconds. Each level runs from 0 to 1, and the newest comes last. */
export function LevelMeter({ levels, isLive }: { levels: number[]; isLive: boolean }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette()[isLive ? 'primary' : 'outline'];
  return (
    <View
      accessible
      role="meter"
      aria-label={t('recorder.level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((levels.at(-1) ?? 0) * 100)}
      style={styles.meter}
    >
      {levels.map((level, index) => (
        <View key={index} style={[styles.bar, { backgroundColor, height: level * TALLEST }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: BAR_WIDTH, height: TALLEST },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../theme/ThemeRoot';
import { usePalette } from '../theme/themes';
import { TYPE_SCALE } from '../theme/typography';
import { pressableAs } from './access';
import { Glyph } from './Glyph';

/** Not counting the system's home bar under it. */
export const BOTTOM_BAR_HEIGHT = 64;

const SECTIONS = [
  { name: 'Home', icon: 'note-text-outline', currentIcon: 'note-text' },
  { name: 'Calendar', icon: 'calendar-month-outline', currentIcon: 'calendar-month' },
  { name: 'Plans', icon: 'checkbox-marked-circle-outline', currentIcon: 'checkbox-marked-circle' },
] as const satisfies { name: string; icon: IconName; currentIcon: IconName }[];

export type Section = (typeof SECTIONS)[number]['name'];

interface BottomBarProps {
  current: string;
  onChoose: (section: Section) => void;
}

export function BottomBar({ current, onChoose }: BottomBarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const look = { backgroundColor: palette.surface, borderColor: palette.outlineVariant };
  return (
    <View
      role="tablist"
      style={[styles.bar, look, { height: BOTTOM_BAR_HEIGHT + bottom, paddingBottom: bottom }]}
    >
      {SECTIONS.map(({ name, icon, currentIcon }) => {
        const isCurrent = name === current;
        const color = isCurrent ? palette.onPrimaryContainer : palette.onSurfaceVariant;
        const restingFill = isCurrent ? palette.primaryContainer : undefined;
        return (
          <Pressable
            key={name}
            {...pressableAs('tab')}
            aria-label={t(`sections.${name}`)}
            aria-selected={isCurrent}
            onPress={() => isCurrent || onChoose(name)}
            style={styles.section}
          >
            {({ pressed }) => (
              <>
                <View style={[styles.pill, { backgroundColor: pressed ? palette.pressed : restingFill }]}>
                  <Glyph name={isCurrent ? currentIcon : icon} color={color} />
                </View>
                <Text numberOfLines={1} maxFontSizeMultiplier={1.5} style={[styles.label, { color }]}>
                  {t(`sections.${name}`)}
                </Text>
              </>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  section: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 30,
    borderRadius: 15,
    overflow: 'hidden',
  },
  label: { ...TYPE_SCALE.labelMedium },
});

import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import type { IconName } from '../theme/ThemeRoot';
import { usePalette } from '../theme/themes';
import { INTER } from '../theme/typography';
import { toggledState } from './access';
import { Glyph } from './Glyph';
import { ignoreSecondTap } from './TapShield';

interface PillChipProps {
  label: string;
  isOn: boolean;
  onPress: () => void;
  icon?: IconName;
  iconColor?: string;
  /** Adds a cross at the end. */
  removal?: { label: string; onPress: () => void };
}

/** A pill drawn inside a target that is 48 high. */
export function PillChip({ label, isOn, onPress, icon, iconColor, removal }: PillChipProps): ReactNode {
  const palette = usePalette();
  const color = isOn ? palette.onPrimaryContainer : palette.onSurfaceVariant;
  const fill = isOn
    ? { backgroundColor: palette.primaryContainer, borderColor: palette.primary }
    : { backgroundColor: palette.surface, borderColor: palette.outlineVariant };
  return (
    <View style={styles.chip}>
      <View style={[styles.pill, fill]} />
      <Pressable
        role="button"
        aria-label={label}
        {...toggledState(isOn)}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.target, removal && styles.beforeCross, pressed && styles.held]}
      >
        {icon && <Glyph name={icon} size={icon === 'circle' ? 10 : 16} color={iconColor ?? color} />}
        <Text numberOfLines={1} style={[styles.label, { color }]}>
          {label}
        </Text>
      </Pressable>
      {removal && (
        <Pressable
          role="button"
          aria-label={removal.label}
          onPress={() => {
            ignoreSecondTap();
            removal.onPress();
          }}
          style={({ pressed }) => [styles.target, pressed && styles.held]}
        >
          <Glyph name="close" size={16} color={color} />
        </Pressable>
      )}
    </View>
  );
}

/** Chips in one row that scrolls sideways. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row' },
  pill: { position: 'absolute', top: 7, bottom: 7, left: 0, right: 0, borderWidth: 1, borderRadius: 999 },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 48,
    minHeight: 48,
    padding: 12,
  },
  beforeCross: { paddingEnd: 0 },
  held: { opacity: 0.5 },
  label: { ...INTER.medium, maxWidth: 200, fontSize: 13 },
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: 16 },
});

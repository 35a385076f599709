import { startTransition, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../theme/motion';
import { SHADOWS } from '../theme/palettes';
import { usePalette } from '../theme/themes';
import { INTER } from '../theme/typography';
import { AddButton } from './AddButton';
import { Glyph } from './Glyph';
import type { MenuEntry } from './MenuSheet';
import { Overlay } from './Overlay';

interface AddMenuProps {
  /** The first takes the button's own place, so that two taps in one spot choose it. */
  entries: MenuEntry[];
  /** The height of a bar under the button. */
  barHeight: number;
}

/** The floating button and the choices that rise from it. */
export function AddMenu({ entries, barHeight }: AddMenuProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const entrance = useEntrance('rise');
  const { top, bottom } = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);

  const pills = entries.map(({ icon, label, onPress }, index) => {
    const [backgroundColor, color] =
      index === 0 ? [palette.primary, palette.onPrimary] : [palette.surface, palette.onSurface];
    const choose = (): void => {
      onPress();
      startTransition(() => setOpen(false));
    };
    return (
      <Pressable
        key={label}
        role="button"
        aria-label={label}
        onPress={choose}
        style={({ pressed }) => [styles.pill, { backgroundColor }, pressed && styles.held]}
      >
        <Glyph name={icon} color={index === 0 ? color : palette.primary} />
        <Text style={[styles.label, { color }]}>{label}</Text>
      </Pressable>
    );
  });

  return (
    <>
      <AddButton label={t('home.add')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Overlay
          onClose={() => setOpen(false)}
          style={[styles.place, { paddingTop: top, paddingBottom: bottom + barHeight + 20 }]}
        >
          <Animated.View pointerEvents="box-none" style={[styles.pills, entrance]}>
            {pills}
          </Animated.View>
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  place: { justifyContent: 'flex-end', alignItems: 'flex-end', paddingEnd: 20 },
  pills: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 8 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: 28,
    boxShadow: SHADOWS.floating,
  },
  held: { opacity: 0.8 },
  label: { ...INTER.medium, fontSize: 16 },
});

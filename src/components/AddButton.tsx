import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SHADOWS } from '../theme/palettes';
import { usePalette } from '../theme/themes';
import { Glyph } from './Glyph';

/** Space at the end of a list, so that its last row can scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = 96;

/** The floating button. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, { backgroundColor: palette.primary }, pressed && styles.held]}
    >
      <Glyph name="plus" size={28} color={palette.onPrimary} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: 20,
    bottom: 20,
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderRadius: 28,
    boxShadow: SHADOWS.floating,
  },
  held: { opacity: 0.8 },
});

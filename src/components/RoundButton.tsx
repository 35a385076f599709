import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { IconName } from '../theme/ThemeRoot';
import { usePalette } from '../theme/themes';
import { toggledState } from './access';
import { Glyph } from './Glyph';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes it a toggle, and says whether that is on. */
  isOn?: boolean;
  disabled?: boolean;
  color?: string;
  size?: number;
}

/** An icon with a target of 48. */
export function RoundButton({
  icon,
  label,
  onPress,
  isOn,
  disabled,
  color,
  size = 24,
}: RoundButtonProps): ReactNode {
  const palette = usePalette();
  const restingFill = isOn ? palette.primaryContainer : undefined;
  const tint = isOn ? palette.onPrimaryContainer : (color ?? palette.onSurface);
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...toggledState(isOn)}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.disc, { backgroundColor: pressed ? palette.pressed : restingFill }]}>
          <Glyph name={icon} size={size} color={disabled ? palette.onSurfaceDisabled : tint} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { width: 48, height: 48, padding: 3, borderRadius: 24 },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 21, overflow: 'hidden' },
});

import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import type { IconName } from '../theme/ThemeRoot';
import { usePalette } from '../theme/themes';
import { pressableAs } from './access';
import { Glyph } from './Glyph';

export interface SheetRowProps {
  role: 'menuitem' | 'radio' | 'checkbox' | 'button';
  label: string;
  onPress: () => void;
  icon?: IconName;
  iconColor?: string;
  isChecked?: boolean;
  isDestructive?: boolean;
}

/** A row of a sheet. It reaches over the sheet's padding to both edges. */
export function SheetRow({
  role,
  label,
  onPress,
  icon,
  iconColor,
  isChecked,
  isDestructive,
}: SheetRowProps): ReactNode {
  const palette = usePalette();
  const color = isDestructive ? palette.error : palette.onSurface;
  return (
    <Pressable
      {...pressableAs(role)}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: palette.pressed }]}
    >
      {icon && <Glyph name={icon} color={iconColor ?? color} />}
      <Text variant="bodyLarge" style={[styles.label, { color }]}>
        {label}
      </Text>
      {role === 'radio' && isChecked && <Glyph name="check" color={palette.primary} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    marginHorizontal: -16,
    paddingHorizontal: 16,
    paddingVertical: 14,
  },
  label: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from 'react-native-paper';
import { usePalette } from '../theme/themes';

interface WordButtonProps extends Pick<ButtonProps, 'mode' | 'icon' | 'disabled' | 'loading' | 'style'> {
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

/** Paper's button, 48 high. */
export function WordButton({ label, onPress, isDestructive, style, ...button }: WordButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Button
      {...button}
      accessibilityLabel={label}
      onPress={() => onPress()}
      textColor={isDestructive ? palette.error : undefined}
      style={[styles.shape, style]}
      contentStyle={styles.content}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({ shape: { borderRadius: 24 }, content: { minHeight: 48 } });

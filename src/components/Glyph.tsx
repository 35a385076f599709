import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import type { IconName } from '../theme/ThemeRoot';
import { usePalette } from '../theme/themes';

interface GlyphProps {
  name: IconName;
  size?: number;
  color?: string;
  /** Without one the icon is decoration, which screen readers skip. */
  label?: string;
}

export function Glyph({ name, size = 22, color, label }: GlyphProps): ReactNode {
  const palette = usePalette();
  const access = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return (
    <MaterialCommunityIcons name={name} size={size} color={color ?? palette.onSurfaceVariant} {...access} />
  );
}

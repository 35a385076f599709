import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { IconName } from '../theme/ThemeRoot';
import { usePalette } from '../theme/themes';
import { TYPE_SCALE } from '../theme/typography';
import { Glyph } from './Glyph';

interface SmallTagProps {
  text: string;
  icon?: IconName;
  iconColor?: string;
  tone?: 'error' | 'success';
}

/** A detail in a card's footer. */
export const SmallTag = memo(function SmallTag({ text, icon, iconColor, tone }: SmallTagProps): ReactNode {
  const palette = usePalette();
  const color = palette[tone ?? 'onSurfaceVariant'];
  return (
    <View
      style={[
        styles.tag,
        { backgroundColor: palette[tone ? (`${tone}Container` as const) : 'surfaceVariant'] },
      ]}
    >
      {icon && <Glyph name={icon} size={icon === 'circle' ? 9 : 13} color={iconColor ?? color} />}
      <Text numberOfLines={1} style={[styles.text, { color }]}>
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 10,
  },
  text: { ...TYPE_SCALE.labelSmall, flexShrink: 1 },
});

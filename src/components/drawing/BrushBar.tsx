import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { STROKE_WIDTHS, TOOLS, type Brush } from '../../model/sketch';
import { INKS } from '../../theme/mediaColours';
import { usePalette } from '../../theme/themes';
import { pressableAs } from '../access';
import { Glyph } from '../Glyph';

const WIDTHS = Object.entries(STROKE_WIDTHS) as [keyof typeof STROKE_WIDTHS, number][];
const COLOURS = Object.entries(INKS) as [keyof typeof INKS, string][];

interface BrushBarProps {
  brush: Brush;
  onChange: (brush: Brush) => void;
  /** A button at the end of the tools. */
  children: ReactNode;
}

interface BrushChoiceProps {
  label: string;
  isChosen: boolean;
  onPress: () => void;
  children: ReactNode;
}

function BrushChoice({ label, isChosen, onPress, children }: BrushChoiceProps): ReactNode {
  const palette = usePalette();
  const chosen = { borderColor: palette.primary, backgroundColor: palette.primaryContainer };
  return (
    <Pressable
      {...pressableAs('radio')}
      aria-label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.held]}
    >
      <View style={[styles.ring, isChosen && chosen]}>{children}</View>
    </Pressable>
  );
}

/** The drawing board's tools, widths and colours. */
export function BrushBar({ brush, onChange, children }: BrushBarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const choose = (change: Partial<Brush>) => () => onChange({ ...brush, ...change });
  // Picking a colour means wanting to draw with it.
  const inkingTool = brush.tool === 'eraser' ? 'pen' : brush.tool;
  return (
    <View style={[styles.bar, { borderColor: palette.outlineVariant }]}>
      <View style={[styles.row, styles.spread]}>
        <View role="radiogroup" aria-label={t('drawing.tool')} style={styles.row}>
          {TOOLS.map((tool) => (
            <BrushChoice
              key={tool}
              label={t(`drawing.tools.${tool}`)}
              isChosen={tool === brush.tool}
              onPress={choose({ tool })}
            >
              <Glyph name={tool} color={palette.onSurface} />
            </BrushChoice>
          ))}
        </View>
        <View role="radiogroup" aria-label={t('drawing.width')} style={styles.row}>
          {WIDTHS.map(([name, width]) => (
            <BrushChoice
              key={name}
              label={t(`drawing.widths.${name}`)}
              isChosen={width === brush.width}
              onPress={choose({ width })}
            >
              <View style={[styles.line, { height: width * 0.4, backgroundColor: palette.onSurface }]} />
            </BrushChoice>
          ))}
        </View>
        {children}
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('drawing.colour')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.spread}
      >
        {COLOURS.map(([name, colour]) => (
          <BrushChoice
            key={name}
            label={t(`drawing.colours.${name}`)}
            isChosen={colour === brush.colour}
            onPress={choose({ colour, tool: inkingTool })}
          >
            <View style={[styles.swatch, { backgroundColor: colour, borderColor: palette.outline }]} />
          </BrushChoice>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 4, borderTopWidth: StyleSheet.hairlineWidth },
  row: { flexDirection: 'row' },
  spread: { flexGrow: 1, justifyContent: 'space-between' },
  target: { width: 48, height: 48, padding: 4, borderRadius: 24 },
  held: { opacity: 0.5 },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 20,
    borderColor: 'transparent',
  },
  line: { width: 20, borderRadius: 4 },
  swatch: { width: 28, height: 28, borderWidth: StyleSheet.hairlineWidth, borderRadius: 14 },
});

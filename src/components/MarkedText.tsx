import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { Span } from '../search/request';
import { usePalette } from '../theme/themes';

/** The content of a `Text`, with some spans highlighted. The spans are in order and do not overlap. */
export function MarkedText({ text, marks = [] }: { text: string; marks?: Span[] }): ReactNode {
  const palette = usePalette();
  const highlight = { backgroundColor: palette.match, color: palette.onSurface };
  const upToLastMark = marks.flatMap(([start, end], index) => [
    text.slice(marks[index - 1]?.[1], start),
    <Text key={index} testID="match" style={highlight}>
      {text.slice(start, end)}
    </Text>,
  ]);
  return [...upToLastMark, text.slice(marks.at(-1)?.[1])];
}

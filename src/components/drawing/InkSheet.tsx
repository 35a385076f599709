import { Canvas, FilterMode, Group, Image, MipmapMode, Picture } from '@shopify/react-native-skia';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { pictureOf, type Ink } from '../../device/ink';
import type { Brush, Stroke } from '../../model/sketch';
import { MEDIA_GROUNDS } from '../../theme/mediaColours';
import { usePalette } from '../../theme/themes';

const SMOOTH = { filter: FilterMode.Linear, mipmap: MipmapMode.Nearest };

interface InkSheetProps {
  ink: Ink;
  brush: Brush;
  onStroke: (stroke: Stroke) => void;
}

function Paper({ ink, brush, onStroke, scale }: InkSheetProps & { scale: number }): ReactNode {
  const { t } = useTranslation();
  const { outlineVariant } = usePalette();
  const points = useRef<Stroke['points']>([]);
  const [wetStroke, setWetStroke] = useState<Stroke>();
  const freshInk = useMemo(() => pictureOf(ink.strokes), [ink.strokes]);

  const drawing = useMemo(() => {
    const reach = ({ x, y }: { x: number; y: number }): void => {
      points.current.push([Math.round(x / scale), Math.round(y / scale)]);
      setWetStroke({ ...brush, points: points.current });
    };
    const lift = (): void => {
      if (points.current.length > 0) onStroke({ ...brush, points: points.current });
      points.current = [];
      setWetStroke(undefined);
    };
    return Gesture.Pan()
      .withTestId('ink')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(reach)
      .onStart(reach)
      .onUpdate(reach)
      .onEnd((last, wasLifted) => wasLifted && reach(last))
      .onFinalize(lift);
  }, [brush, scale, onStroke]);

  const size = { width: ink.width * scale, height: ink.height * scale };
  return (
    <GestureDetector gesture={drawing}>
      <View
        accessible
        role="img"
        aria-label={t('drawing.canvas')}
        style={[styles.paper, size, { boxShadow: `0 0 0 1px ${outlineVariant}` }]}
      >
        <Canvas style={size}>
          <Group layer transform={[{ scale }]}>
            {ink.under && <Image image={ink.under} width={ink.width} height={ink.height} sampling={SMOOTH} />}
            <Picture picture={freshInk} />
            {wetStroke && <Picture picture={pictureOf([wetStroke])} />}
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}

/** A sheet to draw on with a finger, as large as its room allows. */
export function InkSheet(props: InkSheetProps): ReactNode {
  const { width, height } = props.ink;
  const [scale, setScale] = useState(0);
  return (
    <View
      testID="ink-sheet"
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / width, layout.height / height))
      }
      style={styles.room}
    >
      {scale > 0 && <Paper {...props} scale={scale} />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: 12 },
  paper: { position: 'absolute', overflow: 'hidden', borderRadius: 12, backgroundColor: MEDIA_GROUNDS.paper },
});

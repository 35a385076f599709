import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { useBusyLoop, useMotionMs } from '../theme/motion';
import { usePalette } from '../theme/themes';

interface ProgressBarProps extends Pick<ViewProps, 'style'> {
  label: string;
  /** How much is done, from 0 to 1, if that is known. */
  fraction?: number | null;
  color?: string;
}

/** In a browser Paper's bar renders at every frame, which slows the work that it stands for. */
export function ProgressBar({ label, fraction = null, color, style }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  const transitionDuration = useMotionMs();
  const loop = useBusyLoop();
  const percent = Math.round((fraction ?? 0) * 100);
  const fill = { flex: 1, backgroundColor: color ?? palette.primary };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      {...(fraction !== null && { 'aria-valuemin': 0, 'aria-valuemax': 100, 'aria-valuenow': percent })}
      style={[styles.track, { backgroundColor: palette.outlineVariant }, style]}
    >
      {fraction === null ? (
        <Animated.View key="busy" style={[fill, loop]} />
      ) : (
        <Animated.View
          style={[fill, { width: `${percent}%`, transitionProperty: 'width', transitionDuration }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: 4, overflow: 'hidden' } });

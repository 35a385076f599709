import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { DOUBLE_TAP_MS } from '../model/taps';

interface Tap {
  left: number;
  top: number;
  at: number;
}

const SIDE = 64;

/** A browser would take the cursor out of a field. */
const KEEPS_FOCUS = Platform.select<object>({
  web: { onMouseDown: (event: Event) => event.preventDefault() },
});

const useShieldedTap = create<{ tap?: Tap }>(() => ({}));
let lastTap: Tap | undefined;

const msLeftOf = ({ at }: Tap): number => at + DOUBLE_TAP_MS - performance.now();

function noteTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  lastTap = { left: pageX - SIDE / 2, top: pageY - SIDE / 2, at: performance.now() };
  return false;
}

/** For a tap that puts another control under the finger, where the second half of a double tap would land. */
export function ignoreSecondTap(): void {
  if (lastTap && msLeftOf(lastTap) > 0) useShieldedTap.setState({ tap: lastTap });
}

/** Ignores the second half of a double tap that shows or removes its parent. */
export function SecondTapsIgnored(): null {
  useLayoutEffect(() => {
    ignoreSecondTap();
    return ignoreSecondTap;
  }, []);
  return null;
}

function Shield(): ReactNode {
  const tap = useShieldedTap((state) => state.tap);
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => useShieldedTap.setState({ tap: undefined }), msLeftOf(tap));
    return () => clearTimeout(timer);
  }, [tap]);
  return (
    tap && (
      <View collapsable={false} {...KEEPS_FOCUS} style={[styles.shield, { left: tap.left, top: tap.top }]} />
    )
  );
}

/** Holds the whole app, and covers the spot of the last tap when `ignoreSecondTap` asks. */
export function TapShield({ children }: { children: ReactNode }): ReactNode {
  return (
    <View onStartShouldSetResponderCapture={noteTap} style={styles.fill}>
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shield: { position: 'absolute', width: SIDE, height: SIDE },
});

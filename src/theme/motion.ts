import { Platform } from 'react-native';
import {
  FadeOut,
  useReducedMotion,
  type CSSAnimationKeyframes,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

const MOTION_MS = 180;

const ENTRANCES = {
  fade: { from: { opacity: 0 } },
  rise: { from: { opacity: 0, transform: [{ translateY: 32 }] } },
} satisfies Record<string, CSSAnimationKeyframes>;

const BUSY_LOOPS = {
  sweep: { from: { transform: [{ translateX: '-100%' }] }, to: { transform: [{ translateX: '100%' }] } },
  glow: { '50%': { opacity: 0.4 } },
} satisfies Record<string, CSSAnimationKeyframes>;

/** In a browser an exit animates a copy of the view, which would go on catching taps. */
export const FADE_AWAY = Platform.OS === 'web' ? undefined : FadeOut.duration(MOTION_MS);

/** How long a transition lasts: no time at all for someone who asked for less motion. */
export function useMotionMs(): number {
  return useReducedMotion() ? 0 : MOTION_MS;
}

/** A style that animates an `Animated.View` as it mounts. */
export function useEntrance(kind: keyof typeof ENTRANCES): CSSAnimationProperties {
  return {
    animationName: ENTRANCES[kind],
    animationDuration: useMotionMs(),
    animationTimingFunction: 'ease-out',
  };
}

/** A style that shows work going on: it sweeps across its place, or glows for someone who asked for less motion. */
export function useBusyLoop(): CSSAnimationProperties {
  return {
    animationName: BUSY_LOOPS[useReducedMotion() ? 'glow' : 'sweep'],
    animationDuration: 1500,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  };
}

import { useEffect } from 'react';
import { AccessibilityInfo, Platform, type ViewProps } from 'react-native';

/** Tells screen readers whether a toggle button is on: browsers call that pressed, and phones selected. */
export function toggledState(isOn: boolean | undefined): ViewProps {
  return { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isOn };
}

/** Takes a view and its children away from screen readers and, in a browser, from the Tab key. */
export function outOfReach(isOut: boolean): ViewProps {
  return { 'aria-hidden': isOut, ...Platform.select({ web: { inert: isOut } }) };
}

/** Reads a changing text aloud on iOS, which has no live regions. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}

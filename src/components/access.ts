import { useEffect, type KeyboardEvent } from 'react';
import { AccessibilityInfo, Platform, type ViewProps } from 'react-native';

/** Tells screen readers whether a toggle button is on: browsers call that pressed, and phones selected. */
export function toggledState(isOn: boolean | undefined): ViewProps {
  return { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isOn };
}

function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** Gives a pressable its role. In a browser Space then presses it, as by itself it does only a button. */
export function pressableAs(role: 'button' | 'checkbox' | 'menuitem' | 'radio' | 'tab'): ViewProps {
  return { role, ...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace }) };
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

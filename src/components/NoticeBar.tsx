import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Portal, Text } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideNotice, useNotice } from '../store/notices';
import { useEntrance } from '../theme/motion';
import { SHADOWS } from '../theme/palettes';
import { usePalette } from '../theme/themes';
import { useAnnouncement } from './access';
import { ignoreSecondTap } from './TapShield';
import { WordButton } from './WordButton';

const SHORTEST_MS = 4000;
const READING_MS_PER_CHARACTER = 80;
/** Clears the bottom bar and the floating button, or with the keyboard up, the editor's toolbar. */
const LIFT = { resting: 152, typing: 64 };

/** The app's one toast. */
export function NoticeBar(): ReactNode {
  const { notice } = useNotice();
  const palette = usePalette();
  const entrance = useEntrance('fade');
  const bottom = useSafeAreaInsets().bottom + LIFT.resting;
  useAnnouncement(notice?.text);
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(
      hideNotice,
      Math.max(SHORTEST_MS, notice.text.length * READING_MS_PER_CHARACTER),
    );
    return () => clearTimeout(timer);
  }, [notice]);
  if (!notice) return null;

  const act = (): void => {
    ignoreSecondTap();
    hideNotice();
    notice.action?.onPress();
  };
  return (
    <Portal>
      <KeyboardStickyView
        offset={{ opened: bottom - LIFT.typing }}
        pointerEvents={notice.action ? 'box-none' : 'none'}
        style={[styles.place, { bottom }]}
      >
        <Animated.View
          role="status"
          aria-live="polite"
          testID="notice"
          style={[
            styles.notice,
            { backgroundColor: palette.surface, borderColor: palette.outline },
            entrance,
          ]}
        >
          <Text variant="bodyMedium" style={styles.text}>
            {notice.text}
          </Text>
          {notice.action && <WordButton label={notice.action.label} onPress={act} />}
        </Animated.View>
      </KeyboardStickyView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 16, right: 16, alignItems: 'center' },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    paddingEnd: 4,
    borderWidth: 1,
    borderRadius: 12,
    boxShadow: SHADOWS.floating,
  },
  text: { flex: 1, paddingStart: 16, paddingEnd: 12, paddingVertical: 14 },
});

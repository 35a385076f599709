import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../theme/motion';
import { usePalette } from '../theme/themes';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';
import { SecondTapsIgnored } from './TapShield';

interface BottomSheetProps {
  title: string;
  /** For a sheet that explains itself: the title then only names it for screen readers. */
  hidesTitle?: boolean;
  onClose: () => void;
  /** Buttons that stay in view under the scrolling content. */
  buttons?: ReactNode;
  children: ReactNode;
}

/** Shows for as long as it is mounted. */
export function BottomSheet({ title, hidesTitle, onClose, buttons, children }: BottomSheetProps): ReactNode {
  const palette = usePalette();
  const entrance = useEntrance('rise');
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose} style={[styles.place, { paddingTop: top + 48 }]}>
      <SecondTapsIgnored />
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.sheet, { backgroundColor: palette.surface, paddingBottom: bottom + 12 }, entrance]}
      >
        <View style={[styles.handle, { backgroundColor: palette.outlineVariant }]} />
        {!hidesTitle && (
          <Text role="heading" variant="titleMedium" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
        )}
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {buttons && <ButtonRow style={styles.buttons}>{buttons}</ButtonRow>}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  place: { justifyContent: 'flex-end', alignItems: 'center' },
  sheet: { flexShrink: 1, width: '100%', maxWidth: 640, borderTopLeftRadius: 16, borderTopRightRadius: 16 },
  handle: { alignSelf: 'center', width: 40, height: 5, marginVertical: 10, borderRadius: 3 },
  title: { flexShrink: 0, paddingHorizontal: 16, marginBottom: 8 },
  content: { paddingHorizontal: 16 },
  buttons: { paddingHorizontal: 16, paddingTop: 8 },
});

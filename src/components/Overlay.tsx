import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { create } from 'zustand';
import { useBackButton } from '../hooks/useBackButton';
import { FADE_AWAY, useEntrance } from '../theme/motion';
import { usePalette } from '../theme/themes';
import { outOfReach } from './access';

const useOverlayCount = create<number>(() => 0);

interface OverlayProps {
  onClose: () => void;
  /** Places the children on the screen. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Dims the app under its children for as long as it is mounted. Back and a tap outside ask it to close. */
export function Overlay({ onClose, style, children }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const entrance = useEntrance('fade');
  useBackButton(onClose);
  useLayoutEffect(() => {
    useOverlayCount.setState((count) => count + 1);
    return () => useOverlayCount.setState((count) => count - 1);
  }, []);
  return (
    <Portal>
      <Animated.View
        exiting={FADE_AWAY}
        style={[StyleSheet.absoluteFill, entrance]}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
        />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
          <View pointerEvents="box-none" style={[styles.fill, style]}>
            {children}
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

export function useIsCovered(): boolean {
  return useOverlayCount((count) => count > 0);
}

/** A screen that keyboards and screen readers cannot reach while an overlay is up. */
export function Underlay({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useIsCovered();
  return (
    <View style={styles.fill} collapsable={false} {...outOfReach(isCovered)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

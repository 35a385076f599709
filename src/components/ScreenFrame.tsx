import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../theme/themes';
import { RoundButton } from './RoundButton';

interface ScreenFrameProps {
  children: ReactNode;
  ground?: 'background' | 'surface';
  /** A bar along the bottom edge, which keeps itself clear of the home bar. */
  bottomBar?: ReactNode;
}

/** A screen's ground, clear of the status bar and the home bar. */
export function ScreenFrame({ children, ground = 'background', bottomBar }: ScreenFrameProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const backgroundColor = usePalette()[ground];
  return (
    <View style={[styles.fill, { backgroundColor, paddingTop: top, paddingBottom: bottomBar ? 0 : bottom }]}>
      <View style={styles.fill}>{children}</View>
      {bottomBar}
    </View>
  );
}

interface TitleBarProps {
  title?: string;
  onBack?: () => void;
  /** Buttons at the far end. */
  children?: ReactNode;
}

export function TitleBar({ title, onBack, children }: TitleBarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.bar, { borderColor: palette.outlineVariant }]}>
      {onBack && <RoundButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      <View style={[styles.fill, { marginStart: onBack ? 4 : 12 }]}>
        {title !== undefined && (
          <Text role="heading" variant="titleMedium" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { fontSize: 18 },
});

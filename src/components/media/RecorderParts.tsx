import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { explainFailure } from '../../i18n/failures';
import type { IconName } from '../../theme/ThemeRoot';
import { usePalette } from '../../theme/themes';
import { EmptyNotice } from '../EmptyNotice';
import { Glyph } from '../Glyph';
import { WordButton } from '../WordButton';

interface RecorderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isMain?: boolean;
  disabled?: boolean;
}

export function RecorderButton({ icon, label, onPress, isMain, disabled }: RecorderButtonProps): ReactNode {
  const palette = usePalette();
  const disc = isMain
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : [styles.lesser, { backgroundColor: palette.surface, borderColor: palette.outlineVariant }];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, (pressed || disabled) && styles.dimmed]}
    >
      <View style={[styles.disc, disc]}>
        <Glyph name={icon} size={isMain ? 34 : 24} color={isMain ? palette.onPrimary : palette.onSurface} />
      </View>
      <Text variant="labelLarge">{label}</Text>
    </Pressable>
  );
}

export function RecorderButtons({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.buttons}>{children}</View>;
}

interface UnkeptRecordingProps {
  failure: Error;
  onRetry: () => void;
  onDiscard: () => void;
}

/** For a recording that is finished, but could not be put in its note. */
export function UnkeptRecording({ failure, onRetry, onDiscard }: UnkeptRecordingProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyNotice icon="alert-circle-outline" title={t('recorder.notStored')} hint={explainFailure(failure)}>
      <WordButton mode="contained" label={t('common.retry')} onPress={onRetry} />
      <WordButton isDestructive label={t('common.discard')} onPress={onDiscard} />
    </EmptyNotice>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: 8, paddingVertical: 20 },
  button: { flex: 1, maxWidth: 120, alignItems: 'center', gap: 6 },
  dimmed: { opacity: 0.5 },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 36,
  },
  lesser: { width: 56, height: 56, marginVertical: 8 },
});

import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { LevelMeter } from '../components/media/LevelMeter';
import { RecorderButton, RecorderButtons, UnkeptRecording } from '../components/media/RecorderParts';
import { ScreenFrame, TitleBar } from '../components/ScreenFrame';
import { MEMO_OPTIONS, MemoRecording } from '../device/audio';
import { useMicrophone } from '../device/microphone';
import { useTake } from '../hooks/useTake';
import { clockOf } from '../model/media';
import type { OuterScreen } from '../navigation/routes';
import { showNotice } from '../store/notices';
import { usePalette } from '../theme/themes';
import { INTER } from '../theme/typography';

/** Starts recording as it opens. */
export default function AudioRecorder({ route }: OuterScreen<'AudioRecorder'>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const recorder = useMicrophone(MEMO_OPTIONS);
  const [memo] = useState(() => new MemoRecording(recorder));
  const { phase, elapsedMs, levels } = useStore(memo.state);
  const { start, back, discard, unkept } = useTake(route.params, {
    record: async () => {
      const recorded = await memo.run();
      if (memo.ranOutOfRoom) showNotice(t('recorder.lowStorage'));
      return { ...recorded, kind: 'audio' };
    },
    stop: () => memo.stop(),
  });
  useEffect(() => start(), [start]);

  const isPaused = phase === 'paused';
  const isHeard = phase === 'recording';
  const disabled = !isPaused && !isHeard;
  return (
    <ScreenFrame>
      <TitleBar title={t('media.kinds.audio')} onBack={back} />
      {unkept ? (
        <UnkeptRecording {...unkept} onDiscard={discard} />
      ) : (
        <>
          <ScrollView contentContainerStyle={styles.stage}>
            <Text
              variant="labelLarge"
              aria-live="polite"
              style={{ color: isHeard ? palette.error : palette.onSurfaceVariant }}
            >
              {t(`recorder.${phase}`)}
            </Text>
            <Text role="timer" maxFontSizeMultiplier={1.3} style={styles.timer}>
              {clockOf(elapsedMs)}
            </Text>
            <LevelMeter levels={levels} isLive={isHeard} />
            <Text variant="bodySmall" style={{ color: palette.onSurfaceVariant }}>
              {t('recorder.audioLimit')}
            </Text>
          </ScrollView>
          <RecorderButtons>
            <RecorderButton
              icon="trash-can-outline"
              label={t('common.discard')}
              disabled={disabled}
              onPress={discard}
            />
            <RecorderButton
              isMain
              icon="stop"
              label={t('recorder.stop')}
              disabled={disabled}
              onPress={() => memo.stop()}
            />
            <RecorderButton
              icon={isPaused ? 'microphone' : 'pause'}
              label={t(isPaused ? 'recorder.resume' : 'media.pause')}
              disabled={disabled}
              onPress={() => (isPaused ? memo.resume() : memo.pause())}
            />
          </RecorderButtons>
        </>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 16 },
  timer: { ...INTER.medium, fontSize: 56, lineHeight: 64, fontVariant: ['tabular-nums'] },
});

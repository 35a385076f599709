import { once } from 'es-toolkit/function';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { EmptyNotice } from '../components/EmptyNotice';
import { RecorderButton, RecorderButtons, UnkeptRecording } from '../components/media/RecorderParts';
import { Viewfinder } from '../components/media/Viewfinder';
import type { Camcorder } from '../components/media/Viewfinder/contract';
import { ProgressBar } from '../components/ProgressBar';
import { ScreenFrame, TitleBar } from '../components/ScreenFrame';
import { useLagging } from '../hooks/useLagging';
import { useTake } from '../hooks/useTake';
import { LIMITS } from '../model/limits';
import { clockOf } from '../model/media';
import { Refusal } from '../model/refusal';
import { DOUBLE_TAP_MS } from '../model/taps';
import type { OuterScreen } from '../navigation/routes';
import { compressVideo, roomForClip } from '../services/media/videos';
import { useNotebook } from '../store/notebook';
import { showFailure } from '../store/notices';
import { MEDIA_GROUNDS } from '../theme/mediaColours';
import { usePalette } from '../theme/themes';

const TICK_MS = 250;

function Stopwatch({ isRunning }: { isRunning: boolean }): ReactNode {
  const color = usePalette()[isRunning ? 'error' : 'onSurfaceVariant'];
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    if (!isRunning) return;
    const startedAt = Date.now();
    const ticker = setInterval(() => setElapsedMs(Date.now() - startedAt), TICK_MS);
    return () => clearInterval(ticker);
  }, [isRunning]);
  return (
    <Text role="timer" variant="titleSmall" style={[styles.stopwatch, { color }]}>
      {clockOf(Math.min(elapsedMs, LIMITS.videoMs))} / {clockOf(LIMITS.videoMs)}
    </Text>
  );
}

/** Without `progress`, the clip is still being put in its note. */
function Finishing({ progress }: { progress?: number }): ReactNode {
  const { t } = useTranslation();
  const isSaving = progress === undefined;
  const title = t(isSaving ? 'recorder.saving' : 'recorder.compressing');
  return (
    <EmptyNotice icon="video-outline" title={title} hint={isSaving ? '' : t('recorder.compressingHint')}>
      <ProgressBar label={title} fraction={progress} style={styles.progress} />
    </EmptyNotice>
  );
}

export default function VideoRecorder({ route }: OuterScreen<'VideoRecorder'>): ReactNode {
  const { t } = useTranslation();
  const { db } = useNotebook();
  const camera = useRef<Camcorder>(null);
  const [isReady, setReady] = useState(false);
  const [progress, setProgress] = useState(0);
  const { stage, start, back, discard, unkept } = useTake(route.params, {
    record: async () => {
      const clip = await camera.current?.record({ ms: LIMITS.videoMs, bytes: await roomForClip() });
      if (!clip) throw new Refusal('recordingFailed');
      return { ...clip, kind: 'video' };
    },
    stop: () => camera.current?.stop(),
    refine: (video) => compressVideo(db, video, setProgress),
  });
  // On iOS, a second recording that overlaps the first never ends.
  const [startOnce] = useState(() => once(() => start()));
  const giveUp = (): void => {
    showFailure(new Refusal('cameraUnavailable'));
    back();
  };

  const isRecording = stage === 'recording';
  // Stop takes Record's place, where the second half of a double tap would land on it.
  const isJustStarted = !useLagging(isRecording, DOUBLE_TAP_MS) && isRecording;
  const isFilming = isRecording || stage === 'waiting';
  return (
    <ScreenFrame>
      <TitleBar title={t('media.kinds.video')} onBack={back}>
        {isFilming && <Stopwatch isRunning={isRecording} />}
      </TitleBar>
      {isFilming && (
        <>
          <View style={styles.viewfinder}>
            <Viewfinder ref={camera} onReady={() => setReady(true)} onFailure={giveUp} />
          </View>
          <RecorderButtons>
            <RecorderButton
              isMain
              icon={isRecording ? 'stop' : 'record'}
              label={t(isRecording ? 'recorder.stop' : 'recorder.record')}
              disabled={!isReady || isJustStarted}
              onPress={isRecording ? back : startOnce}
            />
          </RecorderButtons>
        </>
      )}
      {unkept && <UnkeptRecording {...unkept} onDiscard={discard} />}
      {!isFilming && !unkept && <Finishing progress={stage === 'refining' ? progress : undefined} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, backgroundColor: MEDIA_GROUNDS.screen },
  stopwatch: { marginEnd: 12, fontVariant: ['tabular-nums'] },
  progress: { width: 240, marginTop: 8 },
});

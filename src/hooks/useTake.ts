import { useMutation } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { useRef } from 'react';
import { i18n } from '../i18n';
import type { Destination } from '../model/destination';
import type { Media } from '../model/media';
import { discardFile } from '../services/media/files';
import { takeInMedia, type MediaFacts } from '../services/media/intake';
import { showFailure } from '../store/notices';
import { askUser, useQuestion } from '../store/questions';
import { useGuardedExit } from './useCaptureScreens';
import { useLastStep } from './useLastStep';
import { useMediaPlacer } from './useMediaAdding';

type Recorded = MediaFacts & { uri: string };

interface Recorder {
  /** Resolves when the recording has ended, for whatever reason. */
  record(): Promise<Recorded>;
  stop(): void;
  /** Further work on a recording that is saved in its note. It goes on if the screen is left. */
  refine?(recording: Media): Promise<void>;
}

interface Take {
  stage: 'waiting' | 'recording' | 'keeping' | 'refining';
  start(): void;
  /** Ends a recording and keeps it. */
  back(): void;
  /** Asks first. */
  discard(): void;
  /** Set while a finished recording could not be put in its note. */
  unkept: { failure: Error; onRetry: () => void } | null;
}

/** One recording's way from a recorder screen into its note. Only Discard loses it. */
export function useTake(destination: Destination, recorder: Recorder): Take {
  const place = useMediaPlacer(destination);
  const leave: () => void = useGuardedExit(
    () => back(),
    () => stage === 'recording' || stage === 'keeping',
  );
  const finishWith = useLastStep();
  const isDiscarded = useRef(false);
  const takenIn = useRef<Media>(undefined);
  // Video, and on some phones audio, stops when the screen goes off.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const refining = useMutation({
    mutationFn: async (media: Media) => recorder.refine?.(media),
    onError: showFailure,
    onSettled: leave,
  });
  const keeping = useMutation({
    mutationFn: async ({ uri, ...facts }: Recorded) => {
      if (isDiscarded.current) return discardFile(uri).then(leave);
      const media = (takenIn.current ??= await takeInMedia({ uri, how: 'move' }, facts));
      return (await place(media)) ? refining.mutate(media) : leave();
    },
  });
  const recording = useMutation({
    mutationFn: () => recorder.record(),
    onSuccess: (ended) => {
      // A limit may end the recording while "Discard?" is still being asked.
      useQuestion.getState().asked?.answer(false);
      keeping.mutate(ended);
    },
    onError: (failure) => {
      if (!isDiscarded.current) showFailure(failure);
      leave();
    },
  });

  const { data: recorded } = recording;
  const finish = (): void => (recorded ? finishWith(() => keeping.mutateAsync(recorded)) : recorder.stop());
  const discard = async (): Promise<void> => {
    isDiscarded.current = await askUser({
      title: i18n.t('recorder.discardQuestion'),
      hint: i18n.t('recorder.discardHint'),
      action: i18n.t('common.discard'),
    });
    if (isDiscarded.current) finish();
  };

  const lateStage = refining.isIdle ? 'keeping' : 'refining';
  const stage = recording.isIdle ? 'waiting' : recording.isPending ? 'recording' : lateStage;
  function back(): void {
    if (keeping.isError) void discard();
    else if (stage === 'recording') recorder.stop();
    else if (stage !== 'keeping') leave();
  }
  const unkept = keeping.error && { failure: keeping.error, onRetry: finish };
  return { stage, start: recording.mutate, back, discard, unkept };
}

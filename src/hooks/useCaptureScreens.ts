import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { takeSoundTurn } from '../device/audio/turn';
import { freeBytes } from '../device/files';
import { askBeforeExit } from '../device/lifecycle';
import { LIMITS } from '../model/limits';
import { Refusal } from '../model/refusal';
import type { OuterRoutes } from '../navigation/routes';
import { showFailure } from '../store/notices';
import { isPermitted } from '../store/permissions';
import { useBackButton } from './useBackButton';

export type CaptureScreen = Exclude<keyof OuterRoutes, 'Workspace'>;

async function mayRecord(needsCamera: boolean): Promise<boolean> {
  if (((await freeBytes()) ?? Infinity) < LIMITS.freeBytesToRecord) throw new Refusal('lowStorage');
  if (needsCamera) {
    const { mayFilm } = await import('../device/cameraAccess');
    if (!(await isPermitted('camera', mayFilm()))) return false;
  }
  const { askToRecordInBackground, mayUseMicrophone } = await import('../device/audio');
  if (!(await isPermitted('microphone', mayUseMicrophone()))) return false;
  if (!needsCamera) await askToRecordInBackground();
  return true;
}

/** Opens a screen that makes something for a note. A recorder opens only once it has its permissions and room. */
export function useCaptureOpener(): (
  screen: CaptureScreen,
  destination: OuterRoutes['DrawingBoard'],
) => void {
  const navigation = useNavigation<NavigationProp<OuterRoutes>>();
  return useCallback(
    (screen, destination) => {
      const open = async (): Promise<void> => {
        const isRecorder = screen === 'AudioRecorder' || screen === 'VideoRecorder';
        if (isRecorder && !(await mayRecord(screen === 'VideoRecorder'))) return;
        takeSoundTurn();
        navigation.navigate(screen, destination);
      };
      open().catch(showFailure);
    },
    [navigation],
  );
}

/** For a screen that holds unsaved work. Returns the one way to close it: any other calls `onBack` instead. */
export function useGuardedExit(onBack: () => void, hasUnsaved: () => boolean): () => void {
  const navigation = useNavigation();
  const hasLeft = useRef(false);
  useBackButton(onBack);
  // A browser asks before it closes or reloads the tab.
  useEffect(() => askBeforeExit(() => !hasLeft.current && hasUnsaved()));
  useEffect(() =>
    navigation.addListener('beforeRemove', (removal) => {
      if (hasLeft.current) return;
      removal.preventDefault();
      onBack();
    }),
  );
  return () => {
    if (hasLeft.current) return;
    hasLeft.current = true;
    navigation.goBack();
  };
}

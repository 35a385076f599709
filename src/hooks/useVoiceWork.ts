import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { showFailure } from '../store/notices';
import { stopVoiceTool } from '../store/voiceTool';

/** Runs the voice tool's work once, from mount, with the screen kept on. Unmounting stops it. */
export function useVoiceWork(work: (stopper: AbortController) => Promise<void>): void {
  const [firstWork] = useState(() => work);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    const stopper = new AbortController();
    let isMounted = true;
    void firstWork(stopper)
      .catch(showFailure)
      .then(() => isMounted && stopVoiceTool());
    return () => {
      isMounted = false;
      stopper.abort();
    };
  }, [firstWork]);
}

import { delay } from 'es-toolkit/promise';

const FIRST_FRAME_PATIENCE_MS = 10_000;

/** For a recorder that is about to start. It keeps nothing if it is stopped before it has encoded a frame. */
export function patientStopOf(recorder: MediaRecorder): () => void {
  const firstFrame = new Promise((resolve) => recorder.addEventListener('start', resolve));
  const mayStop = Promise.race([firstFrame, delay(FIRST_FRAME_PATIENCE_MS)]);
  return () => void mayStop.then(() => recorder.stop());
}

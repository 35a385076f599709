import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import { patientStopOf } from '../../../device/patientStop.web';
import { VIDEO_BITS_PER_SECOND, type Camcorder, type ViewfinderProps } from './contract';

const AT_MOST_720P: MediaStreamConstraints = {
  audio: true,
  video: { facingMode: 'environment', width: { ideal: 1280, max: 1280 }, height: { ideal: 720, max: 720 } },
};
const CHUNK_MS = 1000;
const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

const close = (stream: MediaStream): void => stream.getTracks().forEach((track) => track.stop());

function film(recorder: MediaRecorder, ms: number, bytes: number): ReturnType<Camcorder['record']> {
  return new Promise((resolve) => {
    const chunks: Blob[] = [];
    let size = 0;
    const timer = setTimeout(() => recorder.stop(), ms);
    recorder.ondataavailable = ({ data }) => {
      chunks.push(data);
      size += data.size;
      if (size >= bytes) recorder.stop();
    };
    recorder.onstop = () => {
      clearTimeout(timer);
      const mimeType = chunks[0]?.type.includes('mp4') ? 'video/mp4' : 'video/webm';
      resolve(size > 0 ? { uri: URL.createObjectURL(new Blob(chunks)), mimeType } : undefined);
    };
    recorder.start(CHUNK_MS);
  });
}

/** In a browser expo-camera cannot record, so this uses the browser's own recorder. */
export function Viewfinder({ ref, onReady, onFailure }: ViewfinderProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const stop = useRef<() => void>(undefined);

  useEffect(() => {
    const picture = video.current as HTMLVideoElement;
    const opening = navigator.mediaDevices.getUserMedia(AT_MOST_720P);
    opening.then(
      (stream) => (picture.srcObject = stream),
      () => picture.dispatchEvent(new Event('error')),
    );
    return () => void opening.then(close, () => undefined);
  }, []);

  useImperativeHandle(ref, () => ({
    async record({ ms, bytes }) {
      const stream = video.current?.srcObject as MediaStream;
      const recorder = new MediaRecorder(stream, { videoBitsPerSecond: VIDEO_BITS_PER_SECOND });
      stop.current = patientStopOf(recorder);
      return film(recorder, ms, bytes);
    },
    stop: () => stop.current?.(),
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onPlaying={onReady}
      onError={onFailure}
      style={FILL}
    />
  );
}

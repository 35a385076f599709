import type { Size } from '../../model/media';
import { encodeFrame } from '../pictures/encode.web';
import type { Clips } from './contract';

const PAST_THE_END = Number.MAX_SAFE_INTEGER;

const sizeOf = (video: HTMLVideoElement): Size => ({ width: video.videoWidth, height: video.videoHeight });

function videoAt(src: string, seconds: number): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement('video'), { src, muted: true, preload: 'auto' });
    video.onloadedmetadata = () => (video.currentTime = seconds);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(video.error?.message));
  });
}

export const clips: Clips = {
  async measure(uri) {
    // A browser's own recording does not state its length until it has been wound to the end.
    const video = await videoAt(uri, PAST_THE_END);
    return { ...sizeOf(video), durationMs: Math.round(video.duration * 1000) };
  },
  async firstFrame(uri) {
    const video = await videoAt(uri, 0);
    return encodeFrame(video, sizeOf(video), 'image/jpeg');
  },
  // A browser has no compressor. Its viewfinder encodes at 720p as it records.
  compress: async (uri) => uri,
};

import { withTimeout } from 'es-toolkit/promise';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { getVideoMetaData, Video } from 'react-native-compressor';
import type { Clips } from './contract';

/** iOS never answers for a file in which it finds no video, such as a WebM or a damaged one. */
const MEASURE_PATIENCE_MS = 5000;

export const clips: Clips = {
  async measure(uri) {
    const { width, height, duration } = await withTimeout(() => getVideoMetaData(uri), MEASURE_PATIENCE_MS);
    return { width, height, durationMs: Math.round(duration * 1000) };
  },
  firstFrame: async (uri) => (await getThumbnailAsync(uri)).uri,
  compress: (uri, maxSize, onProgress) => Video.compress(uri, { maxSize, progressDivider: 1 }, onProgress),
};

import { getThumbnailAsync } from 'expo-video-thumbnails';
import { getVideoMetaData, Video } from 'react-native-compressor';
import type { Clips } from './contract';

export const clips: Clips = {
  async measure(uri) {
    const { width, height, duration } = await getVideoMetaData(uri);
    return { width, height, durationMs: Math.round(duration * 1000) };
  },
  firstFrame: async (uri) => (await getThumbnailAsync(uri)).uri,
  compress: (uri, maxSize, onProgress) => Video.compress(uri, { maxSize, progressDivider: 1 }, onProgress),
};

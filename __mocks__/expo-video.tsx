import { EventEmitter } from 'expo';
import { useEffect, useImperativeHandle, useMemo } from 'react';
import { View } from 'react-native';
import { contentAt } from '../__tests__/support/phoneMedia';

class VideoPlayer extends EventEmitter {
  status = 'loading';
  playing = false;
  isFullScreen = false;

  play() {
    this.playing = true;
  }

  async load(uri: string) {
    this.status = await Promise.resolve(uri)
      .then(contentAt)
      .then(
        () => 'readyToPlay',
        () => 'error',
      );
    this.emit('statusChange', { status: this.status });
  }
}

/** The players that have not been released. */
export const videoPlayers = new Set<VideoPlayer>();

export function useVideoPlayer(uri: string) {
  const player = useMemo(() => new VideoPlayer(), [uri]);
  useEffect(() => {
    videoPlayers.add(player);
    void player.load(uri);
    return () => void videoPlayers.delete(player);
  }, [player]);
  return player;
}

export function VideoView({ ref, player }) {
  useImperativeHandle(ref, () => ({ enterFullscreen: async () => (player.isFullScreen = true) }));
  return <View testID="video-player" />;
}

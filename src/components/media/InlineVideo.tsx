import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Refusal } from '../../model/refusal';
import { showFailure } from '../../store/notices';
import { MEDIA_GROUNDS } from '../../theme/mediaColours';

/** One request to play. Each tap makes a new one, so that Full screen works a second time. */
export interface Screening {
  uri: string;
  isFullScreen: boolean;
}

const FULL_SCREEN = { enable: true };

interface InlineVideoProps {
  screening: Screening;
  onFailure: () => void;
}

/** The system's player, with its own controls. */
export default function InlineVideo({ screening, onFailure }: InlineVideoProps): ReactNode {
  const view = useRef<VideoView>(null);
  const player = useVideoPlayer(screening.uri);
  const [hasLoaded, setLoaded] = useState(false);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') setLoaded(true);
    if (status !== 'error') return;
    showFailure(new Refusal('mediaUnplayable'));
    onFailure();
  });
  useEffect(() => setLoaded(player.status === 'readyToPlay'), [player]);
  useEffect(() => {
    if (!hasLoaded) return;
    player.play();
    if (screening.isFullScreen) view.current?.enterFullscreen().catch(showFailure);
  }, [player, screening, hasLoaded]);

  return (
    <VideoView
      ref={view}
      player={player}
      nativeControls
      playsInline
      fullscreenOptions={FULL_SCREEN}
      // Android's default surface is not clipped by the editor's edges.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: {
    width: '100%',
    height: '100%',
    overflow: 'hidden',
    borderTopLeftRadius: 11,
    borderTopRightRadius: 11,
    backgroundColor: MEDIA_GROUNDS.screen,
  },
});

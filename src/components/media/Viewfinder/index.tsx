import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { VIDEO_BITS_PER_SECOND, type ViewfinderProps } from './contract';

export function Viewfinder({ ref, onReady, onFailure }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async record({ ms, bytes }) {
      // Without a codec, iOS ignores the bitrate.
      const clip = await camera.current?.recordAsync({
        maxDuration: ms / 1000,
        maxFileSize: bytes,
        codec: 'avc1',
      });
      return clip && { uri: clip.uri, mimeType: clip.uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4' };
    },
    stop: () => camera.current?.stopRecording(),
  }));
  return (
    <CameraView
      ref={camera}
      mode="video"
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      onCameraReady={onReady}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}

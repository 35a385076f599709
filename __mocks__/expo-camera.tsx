import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { askFor, fakeFile, requireGranted } from '../__tests__/support/phoneMedia';

export const Camera = { requestCameraPermissionsAsync: () => askFor('camera') };

/** The recording under way. `end` is how a limit, or the app going to the background, ends it. */
export const camera: { recording?: { options: object; end(): void } } = {};

export function CameraView({ ref, ...props }) {
  const isReady = useRef(false);
  useEffect(() => {
    const opening = setImmediate(() => {
      isReady.current = true;
      props.onCameraReady();
    });
    return () => {
      clearImmediate(opening);
      // A recording whose view is unmounted never settles.
      camera.recording = undefined;
    };
  }, []);

  useImperativeHandle(ref, () => ({
    recordAsync: (options: object) =>
      new Promise((resolve) => {
        requireGranted('camera');
        requireGranted('microphone');
        if (props.mode !== 'video' || !isReady.current) throw new Error('Camera is not ready to record');
        const [width, height] = props.videoQuality === '720p' ? [1280, 720] : [1920, 1080];
        const end = () => {
          camera.recording = undefined;
          const clip = { format: 'mov', width, height, isTurned: true, seconds: 12, bytes: 8000 };
          resolve({ uri: fakeFile(clip, 'cache/Camera') });
        };
        // As on iOS, a call that overlaps another never settles.
        camera.recording ??= { options, end };
      }),
    stopRecording: () => camera.recording?.end(),
  }));
  return <View testID="camera" {...props} />;
}

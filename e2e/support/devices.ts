import type { Page } from '@playwright/test';

/** Follows the browser's audio player. Its first playback loops, so that a slow machine cannot miss it. */
export async function watchSound(page: Page) {
  const playbacks = await page.evaluateHandle(() => {
    const latestFirst: { player: HTMLMediaElement; fromSecond: number }[] = [];
    const { play } = HTMLAudioElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      this.loop = latestFirst.length === 0;
      latestFirst.unshift({ player: this, fromSecond: this.currentTime });
      return play.call(this);
    };
    return latestFirst;
  });
  return () =>
    playbacks.evaluate(([{ player, fromSecond }]) => ({
      paused: player.paused,
      speed: player.playbackRate,
      fromSecond,
    }));
}

/** Returns a way to unplug each camera and microphone that is opened from now on. */
export async function unpluggableDevices(page: Page) {
  const tracks = await page.evaluateHandle(() => {
    const opened: MediaStreamTrack[] = [];
    const { getUserMedia } = MediaDevices.prototype;
    MediaDevices.prototype.getUserMedia = async function (wanted) {
      const stream = await getUserMedia.call(this, wanted);
      opened.push(...stream.getTracks());
      return stream;
    };
    return opened;
  });
  return () => tracks.evaluate((opened) => opened.forEach((track) => track.stop()));
}

/** Keeps a video's picture or a memo's sound from the recorder, as a busy machine does. Returns a way to let it through. */
export async function holdBackFrames(page: Page) {
  const release = await page.evaluateHandle(() => {
    const { promise: released, resolve } = Promise.withResolvers<void>();
    window.MediaRecorder = class extends MediaRecorder {
      constructor(stream: MediaStream, options?: MediaRecorderOptions) {
        const [track, ...others] = [...stream.getVideoTracks(), ...stream.getAudioTracks()];
        const held = new MediaStreamTrackGenerator({ kind: track.kind });
        // The pipe breaks when the app closes the device.
        released
          .then(() => new MediaStreamTrackProcessor({ track }).readable.pipeTo(held.writable))
          .catch(() => {});
        super(new MediaStream([held, ...others]), options);
      }
    };
    return resolve;
  });
  return () => release.evaluate((resolve) => resolve());
}

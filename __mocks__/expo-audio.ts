// Where iOS and Android differ, this takes the stricter of the two.
import { EventEmitter } from 'expo';
import { useState } from 'react';
import { Platform } from 'react-native';
import { phoneDisk } from '../__tests__/support/phoneDisk';
import { askFor, contentAt, fakeBytes, phoneMedia, requireGranted } from '../__tests__/support/phoneMedia';

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };

export const audioSession = {
  mode: {} as Record<string, unknown>,
  /** Other apps stay silent for as long as it is. */
  isActive: false,
  recorder: undefined as AudioRecorder | undefined,
  /** The players that have not been released. */
  players: new Set<AudioPlayer>(),
};

export const requestRecordingPermissionsAsync = () => askFor('microphone');

/** The user agrees. */
export async function requestNotificationPermissionsAsync() {
  if (Platform.OS !== 'android') throw new Error('Only available on Android');
  phoneMedia.allows.backgroundRecording = true;
}

/** A field that is left out is reset. */
export async function setAudioModeAsync(mode: Record<string, unknown>) {
  if (mode.allowsRecording && !mode.playsInSilentMode) throw new Error('Impossible audio mode');
  audioSession.mode = mode;
}

export const setIsAudioActiveAsync = async (isActive: boolean) => void (audioSession.isActive = isActive);

class AudioRecorder extends EventEmitter {
  uri: string | null = null;
  isRecording = false;
  /** Android's stop resolves even when it failed. */
  failsToStop = false;
  private folder = '';
  private isMetered = false;
  private earlierMs = 0;
  private startedAt = 0;
  private limit: NodeJS.Timeout | undefined;

  async prepareToRecordAsync({ directory = 'cache', isMeteringEnabled = false } = {}) {
    requireGranted('microphone');
    if (audioSession.mode.allowsBackgroundRecording && !phoneMedia.allows.backgroundRecording)
      throw new Error('Background recording needs the notification permission');
    this.folder = `${directory}/Audio`;
    this.isMetered = isMeteringEnabled;
    this.uri = phoneDisk.put(this.folder, 'recording.m4a', '');
  }

  /** `forDuration` goes on counting through a pause. */
  record({ forDuration = 0 } = {}) {
    if (!this.uri || !audioSession.mode.allowsRecording) throw new Error('Recording is not allowed');
    clearTimeout(this.limit);
    if (forDuration) this.limit = setTimeout(() => this.stop(), forDuration * 1000).unref();
    this.startedAt = Date.now();
    this.isRecording = true;
  }

  pause() {
    if (!this.isRecording) throw new Error('Pause called in an invalid state');
    this.earlierMs = this.getStatus().durationMillis;
    this.isRecording = false;
  }

  getStatus() {
    const { isRecording } = this;
    const durationMillis = this.earlierMs + (isRecording ? Date.now() - this.startedAt : 0);
    return { isRecording, durationMillis, ...(this.isMetered && isRecording && { metering: -30 }) };
  }

  async stop() {
    const seconds = this.getStatus().durationMillis / 1000;
    const hasError = this.failsToStop;
    clearTimeout(this.limit);
    Object.assign(this, { isRecording: false, earlierMs: 0 });
    const url = hasError
      ? null
      : phoneDisk.put(this.folder, 'recording.m4a', fakeBytes({ format: 'm4a', seconds }));
    await Promise.resolve();
    this.emit('recordingStatusUpdate', { isFinished: true, hasError, url });
  }
}

export const AudioModule = { AudioRecorder };

export const useAudioRecorder = () => useState(() => (audioSession.recorder = new AudioRecorder()))[0];

class AudioPlayer extends EventEmitter {
  isLoaded = false;
  playing = false;
  currentTime = 0;
  duration = 0;
  playbackRate = 1;
  keepsSessionActive = false;

  /** Also how a test lets time pass, or has the system pause the sound. */
  report(change: object) {
    const { isLoaded, playing, currentTime } = Object.assign(this, change);
    this.emit('playbackStatusUpdate', { isLoaded, playing, currentTime, ...change });
  }

  /** iOS may land anywhere within the tolerance. */
  async seekTo(seconds: number, toleranceMsBefore = Infinity) {
    if (this.isLoaded) this.report({ currentTime: Math.max(0, seconds - toleranceMsBefore / 1000) });
  }

  /** A moment later iOS ends the audio session, and with it whatever else has started meanwhile. */
  pause() {
    this.report({ playing: false });
    if (this.keepsSessionActive) return;
    setTimeout(() => audioSession.recorder?.isRecording && audioSession.recorder.pause(), 100).unref();
  }

  play() {
    audioSession.isActive = true;
    this.report({ playing: true });
  }

  setPlaybackRate = (rate: number) => (this.playbackRate = rate);
  remove = () => undefined;
  release = () => audioSession.players.delete(this);
}

export function createAudioPlayer(uri: string, { keepAudioSessionActive = false }) {
  const player = new AudioPlayer();
  player.keepsSessionActive = keepAudioSessionActive;
  audioSession.players.add(player);
  Promise.resolve(uri)
    .then(contentAt)
    .then(
      ({ seconds }) => player.report({ isLoaded: true, duration: seconds }),
      () => player.report({ error: 'Unsupported format' }),
    );
  return player;
}

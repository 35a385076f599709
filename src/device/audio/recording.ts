import { clamp } from 'es-toolkit/math';
import { withTimeout } from 'es-toolkit/promise';
import {
  RecordingPresets,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { LIMITS } from '../../model/limits';
import { Refusal } from '../../model/refusal';
import { freeBytes } from '../files';
import type { Microphone, MicrophoneNews } from '../microphone/contract';
import { setAudioMode } from './mode';

/** An hour takes 29 MB. */
export const MEMO_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  web: { mimeType: 'audio/webm' },
  isMeteringEnabled: true,
  directory: 'document',
};

/** expo-audio can miss the answer of its Android service, and then waits for ever. */
const SERVICE_PATIENCE_MS = 5000;
const POLL_MS = 100;
const POLLS_PER_STORAGE_CHECK = 50;
/** Room to finish the file and save the note. */
const LAST_FREE_BYTES = 20_000_000;
const QUIETEST_DB = -60;
const LEVELS_KEPT = 32;

export const mayUseMicrophone = async (): Promise<boolean> =>
  (await requestRecordingPermissionsAsync()).granted;

/** From version 13, Android records behind a locked screen only for an app that may show notifications. */
export async function askToRecordInBackground(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= 33) await requestNotificationPermissionsAsync();
}

interface RecordingState {
  phase: 'starting' | 'recording' | 'paused' | 'saving';
  elapsedMs: number;
  /** The latest loudness readings, from 0 to 1, oldest first. */
  levels: number[];
}

interface Memo {
  uri: string;
  mimeType: string;
  durationMs: number;
}

/** One voice memo in the making. */
export class MemoRecording {
  readonly state = createStore<RecordingState>(() => ({
    phase: 'starting',
    elapsedMs: 0,
    levels: Array<number>(LEVELS_KEPT).fill(0),
  }));
  ranOutOfRoom = false;
  private isHeld = false;
  private polls = 0;
  private polledAt = 0;

  constructor(private readonly recorder: Microphone) {}

  get isLive(): boolean {
    return ['recording', 'paused'].includes(this.state.getState().phase);
  }

  /** Records until `stop`, the time limit, low storage or the system ends it. */
  async run(): Promise<Memo> {
    const { recorder, state } = this;
    const poller = setInterval(() => this.isLive && this.supervise(), POLL_MS);
    try {
      const inBackground = (): Promise<void> => this.prepare('recordingInBackground');
      const preparing =
        Platform.OS === 'android' ? withTimeout(inBackground, SERVICE_PATIENCE_MS) : inBackground();
      // The user may have refused `askToRecordInBackground`.
      await preparing.catch(() => this.prepare('recording'));
      const preparedUri = recorder.uri;
      const { hasError, url } = await new Promise<MicrophoneNews>((resolve) => {
        recorder.addListener('recordingStatusUpdate', (status) => status.isFinished && resolve(status));
        this.record();
      });
      const uri = url ?? preparedUri;
      if (hasError || !uri) throw new Refusal('recordingFailed');
      const { phase, elapsedMs } = state.getState();
      // Timers sleep while the app is in the background, and a recorder that has stopped reports no length.
      const unpolledMs = phase === 'recording' ? Date.now() - this.polledAt : 0;
      const durationMs = Math.min(Math.round(elapsedMs + unpolledMs), LIMITS.audioMs);
      return { uri, durationMs, mimeType: Platform.OS === 'web' ? 'audio/webm' : 'audio/mp4' };
    } catch {
      // Android's notification stays until the recorder is stopped.
      recorder.stop().catch(() => undefined);
      throw new Refusal('recordingFailed');
    } finally {
      clearInterval(poller);
      state.setState({ phase: 'saving' });
      await setAudioMode('playing').catch(() => undefined);
    }
  }

  pause(): void {
    if (this.state.getState().phase !== 'recording') return;
    this.isHeld = true;
    this.poll();
  }

  resume(): void {
    if (this.state.getState().phase === 'paused') this.record();
  }

  stop(): void {
    if (!this.isLive) return;
    this.poll();
    this.state.setState({ phase: 'saving' });
    void this.recorder.stop();
  }

  private async prepare(use: 'recording' | 'recordingInBackground'): Promise<void> {
    await setAudioMode(use);
    await this.recorder.prepareToRecordAsync(MEMO_OPTIONS);
  }

  private record(): void {
    // Only Android's own timer runs while the app sleeps. It counts through a pause, so each resume sets it anew.
    const forDuration = (LIMITS.audioMs - this.state.getState().elapsedMs) / 1000;
    this.recorder.record(Platform.OS === 'android' ? { forDuration } : undefined);
    this.isHeld = false;
    this.poll();
  }

  /** A call pauses an iPhone's recorder, and its end resumes even one that the user had paused. */
  private poll(): void {
    const { isRecording, durationMillis, metering = QUIETEST_DB } = this.recorder.getStatus();
    if (isRecording && this.isHeld) this.recorder.pause();
    const isHeard = isRecording && !this.isHeld;
    this.polledAt = Date.now();
    this.state.setState(({ elapsedMs, levels }) => ({
      phase: isHeard ? 'recording' : 'paused',
      elapsedMs: Math.max(elapsedMs, durationMillis),
      levels: isHeard ? [...levels.slice(1), clamp(1 - metering / QUIETEST_DB, 0, 1)] : levels,
    }));
  }

  private async supervise(): Promise<void> {
    this.poll();
    if (++this.polls % POLLS_PER_STORAGE_CHECK === 0)
      this.ranOutOfRoom = ((await freeBytes()) ?? Infinity) < LAST_FREE_BYTES;
    if (this.ranOutOfRoom || this.state.getState().elapsedMs >= LIMITS.audioMs) this.stop();
  }
}

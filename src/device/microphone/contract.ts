import type { AudioRecorder, RecorderState, RecordingOptions, RecordingStatus } from 'expo-audio';

export type MicrophoneState = Pick<RecorderState, 'isRecording' | 'durationMillis' | 'metering'>;
export type MicrophoneNews = Pick<RecordingStatus, 'isFinished' | 'hasError' | 'url'>;

/** The part of expo-audio's recorder that a voice memo uses. */
export interface Microphone extends Pick<
  AudioRecorder,
  'uri' | 'prepareToRecordAsync' | 'record' | 'pause' | 'stop'
> {
  getStatus(): MicrophoneState;
  addListener(event: 'recordingStatusUpdate', listener: (news: MicrophoneNews) => void): void;
}

export type UseMicrophone = (options: RecordingOptions) => Microphone;

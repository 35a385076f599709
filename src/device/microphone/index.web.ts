import { meanBy } from 'es-toolkit/math';
import type { RecordingOptions } from 'expo-audio';
import { useState } from 'react';
import { patientStopOf } from '../patientStop.web';
import type { Microphone, MicrophoneNews, MicrophoneState, UseMicrophone } from './contract';

/** expo-audio's own browser recorder drops its sound, and never ends, when the microphone is unplugged. */
class BrowserMicrophone implements Microphone {
  readonly uri = null;
  private recorder: MediaRecorder | undefined;
  private stopRecorder: (() => void) | undefined;
  private analyser: AnalyserNode | undefined;
  private listener: ((news: MicrophoneNews) => void) | undefined;
  private earlierMs = 0;
  private resumedAt = 0;

  constructor(private readonly options: RecordingOptions) {}

  async prepareToRecordAsync(): Promise<void> {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const {
      bitRate,
      web: { mimeType = '' },
    } = this.options;
    this.recorder = new MediaRecorder(stream, {
      audioBitsPerSecond: bitRate,
      mimeType: MediaRecorder.isTypeSupported(mimeType) ? mimeType : '',
    });
    this.stopRecorder = patientStopOf(this.recorder);
    const context = new AudioContext();
    void context.resume();
    this.analyser = context.createAnalyser();
    context.createMediaStreamSource(stream).connect(this.analyser);
    // Comes once, whatever has ended the recording.
    this.recorder.ondataavailable = ({ data }) => {
      stream.getTracks().forEach((track) => track.stop());
      void context.close();
      this.listener?.({ isFinished: true, hasError: data.size === 0, url: URL.createObjectURL(data) });
    };
  }

  addListener(_event: 'recordingStatusUpdate', listener: (news: MicrophoneNews) => void): void {
    this.listener = listener;
  }

  record(): void {
    this.resumedAt = performance.now();
    if (this.recorder?.state === 'paused') this.recorder.resume();
    else this.recorder?.start();
  }

  pause(): void {
    this.earlierMs = this.getStatus().durationMillis;
    this.recorder?.pause();
  }

  async stop(): Promise<void> {
    this.stopRecorder?.();
  }

  getStatus(): MicrophoneState {
    const isRecording = this.recorder?.state === 'recording';
    const samples = new Float32Array(this.analyser?.fftSize ?? 1);
    this.analyser?.getFloatTimeDomainData(samples);
    return {
      isRecording,
      durationMillis: this.earlierMs + (isRecording ? performance.now() - this.resumedAt : 0),
      metering: 10 * Math.log10(meanBy([...samples], (sample) => sample ** 2)),
    };
  }
}

export const useMicrophone: UseMicrophone = (options) => useState(() => new BrowserMicrophone(options))[0];

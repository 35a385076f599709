import { AudioModule, audioSession } from 'expo-audio';
import { Platform } from 'react-native';
import { closePlayer, mayUseMicrophone, MemoRecording, openPlayer } from '../../src/device/audio';
import { phoneDisk } from '../support/phoneDisk';
import { contentAt, fakeFile, phoneMedia, resetPhoneMedia } from '../support/phoneMedia';

const MINUTE = 60_000;

async function startRecording() {
  await mayUseMicrophone();
  const recorder = (audioSession.recorder = new AudioModule.AudioRecorder());
  const memo = new MemoRecording(recorder);
  const result = memo.run();
  await jest.advanceTimersByTimeAsync(0);
  return { recorder, memo, result, phase: () => memo.state.getState().phase };
}

/** Lets time pass without running every poll in it. */
async function skip(ms: number) {
  jest.setSystemTime(Date.now() + ms - 100);
  await jest.advanceTimersByTimeAsync(100);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
  resetPhoneMedia();
});

it('leaves pauses out of the length, records outside the cache, and gives the audio session back', async () => {
  const { memo, result } = await startRecording();
  expect(audioSession.mode.allowsBackgroundRecording).toBe(true);
  await skip(2000);
  expect(memo.state.getState().levels.at(-1)).toBe(0.5);
  memo.pause();
  await skip(MINUTE);
  memo.resume();
  await skip(3000);
  memo.stop();
  memo.stop();
  expect(await result).toMatchObject({ durationMs: 5000, uri: expect.stringContaining('/document/') });
  expect(audioSession.mode.allowsRecording).toBe(false);
});

it('is not cut off by the player that was closed just before it', async () => {
  closePlayer(await openPlayer(fakeFile({ format: 'm4a', seconds: 20 })));
  const { phase } = await startRecording();
  await jest.advanceTimersByTimeAsync(1000);
  expect(phase()).toBe('recording');
});

it('stops at 60 minutes on iOS', async () => {
  const { result, phase } = await startRecording();
  await skip(60 * MINUTE - 100);
  expect(phase()).toBe('recording');
  await skip(100);
  expect(contentAt((await result).uri).seconds).toBe(3600);
});

it('stops after 60 recorded minutes on Android, though paused meanwhile and with its timers asleep', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(globalThis, 'setInterval').mockReturnValue(undefined);
  const { memo, result } = await startRecording();
  await jest.advanceTimersByTimeAsync(20 * MINUTE);
  memo.pause();
  await jest.advanceTimersByTimeAsync(15 * MINUTE);
  memo.resume();
  await jest.advanceTimersByTimeAsync(90 * MINUTE);
  const { uri, durationMs } = await result;
  expect([durationMs, contentAt(uri).seconds]).toEqual([60 * MINUTE, 3600]);
});

it("follows a call's pause, and keeps the user's own pause when the call ends", async () => {
  const { recorder, memo, phase } = await startRecording();
  recorder.pause();
  await skip(MINUTE);
  expect(phase()).toBe('paused');
  recorder.record();
  await skip(1000);
  expect(phase()).toBe('recording');

  memo.pause();
  recorder.record();
  await skip(100);
  expect([phase(), recorder.isRecording]).toEqual(['paused', false]);
});

it('records in the foreground where the background is not allowed', async () => {
  phoneMedia.allows.backgroundRecording = false;
  expect((await startRecording()).phase()).toBe('recording');
});

it('stops and keeps what it has when storage runs low', async () => {
  const { memo, result } = await startRecording();
  phoneDisk.freeBytes = 10e6;
  await jest.advanceTimersByTimeAsync(6000);
  expect([(await result).durationMs, memo.ranOutOfRoom]).toEqual([5000, true]);
});

it('reports a stop that failed', async () => {
  const { recorder, memo, result } = await startRecording();
  recorder.failsToStop = true;
  memo.stop();
  await expect(result).rejects.toThrow('recordingFailed');
});

describe('a start that fails on Android', () => {
  async function failureOf(recorder) {
    jest.replaceProperty(Platform, 'OS', 'android');
    await mayUseMicrophone();
    const onFailure = jest.fn();
    new MemoRecording(recorder).run().catch(onFailure);
    await jest.advanceTimersByTimeAsync(10_000);
    return onFailure.mock.lastCall?.[0].message;
  }

  it('ends with a message when the service never connects', async () => {
    const recorder = new AudioModule.AudioRecorder();
    jest
      .spyOn(recorder, 'prepareToRecordAsync')
      .mockReturnValueOnce(new Promise(() => undefined))
      .mockRejectedValue(new Error('Already prepared'));
    expect(await failureOf(recorder)).toBe('recordingFailed');
  });

  it("takes its notification back, which only a stop in the service's mode does", async () => {
    const recorder = new AudioModule.AudioRecorder();
    let isNotifying = false;
    jest.spyOn(recorder, 'record').mockImplementation(() => {
      isNotifying = true;
      throw new Error('start failed');
    });
    jest.spyOn(recorder, 'stop').mockImplementation(async () => {
      if (audioSession.mode.allowsBackgroundRecording) isNotifying = false;
    });
    expect([await failureOf(recorder), isNotifying]).toEqual(['recordingFailed', false]);
  });
});

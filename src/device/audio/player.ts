import { withTimeout } from 'es-toolkit/promise';
import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { Refusal } from '../../model/refusal';

const REPORT_EVERY_MS = 200;
const LOAD_PATIENCE_MS = 10_000;

function loaded(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    if (player.isLoaded) return resolve();
    player.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
      if (error) reject(new Error(error));
      else if (isLoaded) resolve();
    });
  });
}

export function closePlayer(player: AudioPlayer): void {
  player.removeAllListeners('playbackStatusUpdate');
  player.pause();
  player.remove();
  player.release();
}

/** A player that is ready to seek and play. It streams the file. */
export async function openPlayer(uri: string): Promise<AudioPlayer> {
  // Otherwise iOS ends the audio session 100 ms after a pause, under whatever has taken the turn by then.
  const player = createAudioPlayer(uri, { updateInterval: REPORT_EVERY_MS, keepAudioSessionActive: true });
  try {
    await withTimeout(() => loaded(player), LOAD_PATIENCE_MS);
    return player;
  } catch {
    closePlayer(player);
    throw new Refusal('mediaUnplayable');
  }
}

export async function audioLengthMs(uri: string): Promise<number> {
  const player = await openPlayer(uri);
  const { duration } = player;
  closePlayer(player);
  return Math.round(duration * 1000);
}

import type { AudioPlayer, AudioStatus } from 'expo-audio';
import { takeSoundTurn } from '../../device/audio/turn';
import type { MediaEvents } from '../../document/bridge/media';
import { Refusal } from '../../model/refusal';
import { addressOfBlock, type Editing } from './blocks';

type Request = MediaEvents['playAudio'];

interface Playing extends Request {
  /** Absent while the file loads. */
  player?: AudioPlayer;
  close?(): void;
  /** Whether sound has come since the last seek. Until then, silence does not mean that the system paused it. */
  hasSounded?: boolean;
  /** Whether something else has taken the turn, and so still needs the audio session. */
  isHandedOver?: boolean;
}

/** Plays the open note's audio blocks, one at a time. A paused block holds no player, only its position. */
export class MemoPlayer {
  private playing: Playing | undefined;

  constructor(
    private readonly editing: Editing,
    private readonly onFailure: (failure: unknown) => void,
  ) {}

  play(request: Request): void {
    const current = this.playing?.id === request.id ? this.playing : undefined;
    const playing = Object.assign(current ?? {}, request);
    (current ? this.seek(playing) : this.start(playing)).catch((failure) => this.fail(playing, failure));
  }

  setRate(rate: number): void {
    if (this.playing) this.playing.rate = rate;
    this.playing?.player?.setPlaybackRate(rate, 'high');
  }

  /** For the block's own Pause, which needs no answer. */
  pause(): void {
    this.playing?.close?.();
    this.playing = undefined;
  }

  /** Pauses, and tells the block so. */
  stop(positionMs?: number): void {
    const id = this.playing?.id;
    this.pause();
    if (id) this.editing.editor.page.tell('showPlayback', { id, isPlaying: false, positionMs });
  }

  private async start(playing: Playing): Promise<void> {
    takeSoundTurn(() => {
      playing.isHandedOver = true;
      this.stop();
    });
    this.playing = playing;
    const { closePlayer, letOtherAppsPlay, openPlayer, setAudioMode } = await import('../../device/audio');
    await setAudioMode('playing');
    const player = await openPlayer(await addressOfBlock(this.editing, playing.id));
    if (this.playing !== playing) return closePlayer(player);
    playing.player = player;
    playing.close = () => {
      closePlayer(player);
      if (!playing.isHandedOver) letOtherAppsPlay();
    };
    player.addListener('playbackStatusUpdate', (status) => this.follow(playing, status));
    await this.seek(playing);
  }

  private async seek(playing: Playing): Promise<void> {
    const { player } = playing;
    if (!player) return;
    playing.hasSounded = false;
    // Without the two tolerances, iOS is free to land elsewhere.
    await player.seekTo(playing.fromMs / 1000, 0, 0);
    if (this.playing !== playing) return;
    this.setRate(playing.rate);
    player.play();
  }

  private follow(playing: Playing, status: AudioStatus): void {
    const positionMs = status.currentTime * 1000;
    if (status.error) return this.fail(playing, new Refusal('mediaUnplayable'));
    if (status.didJustFinish) return this.stop(0);
    if (status.playing) {
      playing.hasSounded = true;
      this.editing.editor.page.tell('showPlayback', { id: playing.id, isPlaying: true, positionMs });
    } else if (playing.hasSounded && !status.isBuffering && !playing.player?.playing) {
      this.stop(positionMs);
    }
  }

  private fail(playing: Playing, failure: unknown): void {
    if (this.playing !== playing) return;
    this.stop();
    this.onFailure(failure);
  }
}

import { PLAYBACK_RATES } from '../../src/document/bridge/media';
import { clockOf } from '../../src/model/media';
import { tellHost } from '../host';
import { button, element, icon, type BlockFace, type BlockSetting } from './parts';

/** A recorder's count of the length runs a little ahead of its file. */
const AS_GOOD_AS_ENDED_MS = 500;

/** A voice memo's controls. The sound itself is the app's, since the page cannot reach files. */
export function audioFace({ facts, labels, removeButton, signal }: BlockSetting): BlockFace {
  const lengthMs = facts.durationMs ?? 0;
  let isPlaying = false;
  let isSeeking = false;
  let rate: number = PLAYBACK_RATES[0];

  const playFromSlider = (): void =>
    tellHost('playAudio', { id: facts.id, fromMs: Number(slider.value), rate });

  const showPosition = (positionMs = Number(slider.value)): void => {
    slider.value = String(positionMs);
    slider.style.setProperty('--played', `${(100 * positionMs) / (lengthMs || Infinity)}%`);
    slider.setAttribute('aria-valuetext', clockOf(positionMs));
    time.textContent = `${positionMs > 0 ? `${clockOf(Math.min(positionMs, lengthMs))} / ` : ''}${clockOf(lengthMs)}`;
  };

  const showPlaying = (isNowPlaying: boolean): void => {
    isPlaying = isNowPlaying;
    toggle.setAttribute('aria-label', isPlaying ? labels.pause : labels.play);
    toggle.dataset.playing = String(isPlaying);
  };

  const playOrPause = (): void => {
    showPlaying(!isPlaying);
    if (!isPlaying) return tellHost('pauseAudio', null);
    if (Number(slider.value) >= lengthMs - AS_GOOD_AS_ENDED_MS) showPosition(0);
    playFromSlider();
  };

  const chooseRate = (chosen: number): void => {
    rate = chosen;
    rates.forEach((choice, index) =>
      choice.setAttribute('aria-pressed', String(PLAYBACK_RATES[index] === rate)),
    );
    if (isPlaying) tellHost('audioRate', rate);
  };

  const toggle = button(labels.play, playOrPause, icon('play'), icon('pause'));
  const slider = Object.assign(element('input', ''), { type: 'range', max: lengthMs, step: 'any' });
  const time = element('span', 'words');
  const rates = PLAYBACK_RATES.map((choice) =>
    button(`${choice}×`, () => chooseRate(choice), element('span', 'rate', `${choice}×`)),
  );

  slider.setAttribute('aria-label', labels.seek);
  slider.addEventListener('input', () => {
    isSeeking = true;
    showPosition();
  });
  // A drag that ends where it began, or that turns into a scroll, brings no `change`.
  for (const ending of ['change', 'pointerup', 'pointercancel']) {
    slider.addEventListener(ending, () => {
      if (isSeeking && isPlaying) playFromSlider();
      isSeeking = false;
    });
  }
  signal.addEventListener('abort', () => isPlaying && tellHost('pauseAudio', null));
  showPlaying(false);
  showPosition(0);
  chooseRate(rate);

  return {
    parts: [element('div', 'row', toggle, slider, removeButton), element('div', 'row', time, ...rates)],
    showPlayback: (playback) => {
      // A report that was already on its way must not undo a tap on Pause.
      if (!playback.isPlaying) showPlaying(false);
      if (!isSeeking) showPosition(playback.positionMs);
    },
  };
}

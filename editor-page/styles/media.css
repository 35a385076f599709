.media {
  /* Until a block is told its picture's size. */
  --width: 1200;
  --height: 900;
  --tallest: 420px;
  position: relative;
  box-sizing: border-box;
  max-width: 560px;
  margin: 10px 0;
  border: 1px solid var(--outlineVariant);
  border-radius: 12px;
  background: var(--background);
  color: var(--onSurfaceVariant);
  font-size: 0.8125rem;
  -webkit-user-select: none;
  user-select: none;
}

.media:empty {
  height: 96px;
}

.media.ProseMirror-selectednode {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

.media button {
  display: grid;
  flex: none;
  place-items: center;
  min-width: 48px;
  min-height: 48px;
  padding: 0;
  border: 0;
  border-radius: 11px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.media button:active {
  opacity: 0.6;
}

.media .row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: 0 4px;
}

.media .words {
  flex: 1 1 auto;
  padding: 0 8px;
  font-variant-numeric: tabular-nums;
}

.disc {
  display: grid;
  place-items: center;
  width: 30px;
  height: 30px;
  border-radius: 50%;
}

.disc svg {
  width: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.disc:is(.play, .pause) {
  width: 40px;
  height: 40px;
  background: var(--primary);
  color: var(--onPrimary);
}

.disc:is(.play, .pause) svg {
  fill: currentColor;
}

/* Pictures */

/* A tall image, such as a screenshot, keeps a phone's width so that it can be read. */
.media[data-look='image'] {
  --tallest: clamp(420px, 360px * var(--height) / var(--width), var(--height) * 1px);
}

.media:is([data-look='image'], [data-look='drawing'], [data-look='signature']) {
  width: min(100%, var(--width) * 1px, var(--tallest) * var(--width) / var(--height));
  min-width: 120px;
}

.media .picture > button {
  position: relative;
  width: 100%;
}

.preview {
  display: block;
  width: 100%;
  min-height: 48px;
  max-height: var(--tallest);
  aspect-ratio: var(--width) / var(--height);
  border-radius: 11px;
  object-fit: scale-down;
}

.preview:not([src]) {
  opacity: 0;
}

/* Dark lines on a transparent picture would vanish in the dark theme. */
[data-look='image'] .preview,
.media:is([data-look='drawing'], [data-look='signature']) {
  background: var(--paper);
}

.picture + button {
  position: absolute;
  top: 0;
  right: 0;
}

.picture .edit {
  position: absolute;
  right: 9px;
  bottom: 9px;
}

.picture + button .disc,
.picture .edit {
  background: var(--surface);
  box-shadow: 0 0 0 1px var(--outlineVariant);
}

/* Video */

[data-look='video'] .picture {
  background: var(--screen);
}

[data-look='video'] :is(.picture, .preview) {
  border-radius: 11px 11px 0 0;
}

.picture .play {
  position: absolute;
  width: 56px;
  height: 56px;
}

/* Audio */

[data-look='audio'] {
  padding: 6px 0 0 4px;
}

[data-look='audio'] input {
  flex: 1;
  min-width: 0;
  height: 48px;
  margin: 0 0 0 8px;
  background: linear-gradient(to right, var(--primary) var(--played), var(--outline) 0) center / 100% 3px
    no-repeat;
  appearance: none;
}

[data-look='audio'] input::-webkit-slider-thumb {
  width: 16px;
  height: 16px;
  border-radius: 50%;
  background: var(--primary);
  box-shadow: none;
  appearance: none;
}

[data-playing='true'] .play,
[data-playing='false'] .pause {
  display: none;
}

.rate {
  min-width: 30px;
  padding: 4px 6px;
  border: 1px solid transparent;
  border-radius: 999px;
  font-weight: 500;
}

[aria-pressed='true'] .rate {
  border-color: var(--primary);
  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
}

/* A file that is missing or damaged */

[data-look='trouble'] {
  border-color: transparent;
  background: var(--warningContainer);
  color: var(--warning);
}

[data-look='trouble'] .words {
  flex-basis: 0;
  padding: 10px 8px;
}

import type { BlockFacts, BlockLabels, Playback } from '../../src/document/bridge/media';
import { DOUBLE_TAP_MS } from '../../src/model/taps';

/** What a block is drawn from. `signal` aborts when it is redrawn or leaves the note. */
export interface BlockSetting {
  facts: BlockFacts;
  labels: BlockLabels;
  removeButton: HTMLElement;
  signal: AbortSignal;
}

export interface BlockFace {
  parts: HTMLElement[];
  showPlayback?(playback: Playback): void;
}

const ICONS = {
  play: 'M8 5.5v13l10.5-6.5z',
  pause: 'M7 6h2.5v12H7zM14.5 6H17v12h-2.5z',
  remove: 'M7 7l10 10M17 7L7 17',
  edit: 'M5 19l1-4L16 5l3 3L9 18z',
  expand: 'M5 9V5h4M15 5h4v4M19 15v4h-4M9 19H5v-4',
};

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = Object.assign(document.createElement(tag), { className });
  made.append(...children);
  return made;
}

export function icon(name: keyof typeof ICONS): HTMLElement {
  const disc = element('span', `disc ${name}`);
  disc.innerHTML = `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICONS[name]}"/></svg>`;
  return disc;
}

export function button(label: string, onPress: () => void, ...children: (Node | string)[]): HTMLElement {
  const made = element('button', '', ...children);
  made.setAttribute('aria-label', label);
  made.addEventListener('click', onPress);
  // The cursor and the keyboard stay as they are.
  made.addEventListener('mousedown', (event) => event.preventDefault());
  return made;
}

let removedAt = -Infinity;

/** The next block's cross slides under the finger, where the second half of a double tap would land on it. */
export function removalButton(label: string, remove: () => void): HTMLElement {
  const removeOnce = (): void => {
    if (performance.now() - removedAt < DOUBLE_TAP_MS) return;
    remove();
    removedAt = performance.now();
  };
  return button(label, removeOnce, icon('remove'));
}

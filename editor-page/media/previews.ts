import { once } from 'es-toolkit/function';
import type { MediaCalls } from '../../src/document/bridge/media';
import { tellHost } from '../host';
import { scroller } from '../look';

const ids = new WeakMap<Element, string>();
/** The images near the view that have no picture yet. */
const waiting = new Set<Element>();
let isAsking = false;

/** One at a time, so that the blocks a fast scroll has passed are never asked for. */
function askForNext(): void {
  const [next] = waiting;
  if (isAsking || !next) return;
  isAsking = true;
  tellHost('previewWanted', ids.get(next) ?? '');
}

function follow(changes: IntersectionObserverEntry[]): void {
  for (const { target, isIntersecting } of changes) {
    if (isIntersecting) {
      waiting.add(target);
    } else {
      waiting.delete(target);
      target.removeAttribute('src');
    }
  }
  askForNext();
}

const nearView = once(() => new IntersectionObserver(follow, { root: scroller, rootMargin: '150% 0px' }));

/** Gives an image its picture only while it is near the view, so memory does not grow with the note. */
export function loadWhenNear(image: HTMLImageElement, id: string, signal: AbortSignal): void {
  ids.set(image, id);
  nearView().observe(image);
  signal.addEventListener('abort', () => {
    nearView().unobserve(image);
    waiting.delete(image);
  });
}

export const showPreview: MediaCalls['showPreview'] = (preview) => {
  for (const image of waiting) {
    if (ids.get(image) !== preview.id) continue;
    waiting.delete(image);
    if ('dataUri' in preview) image.setAttribute('src', preview.dataUri);
    else image.dispatchEvent(new ErrorEvent('error', { message: preview.trouble }));
  }
  isAsking = false;
  askForNext();
};

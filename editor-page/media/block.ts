import type { NodeView } from '@tiptap/pm/view';
import type { BlockFacts, BlockLabels } from '../../src/document/bridge/media';
import type { AttachmentKind } from '../../src/model/entities';
import { tellHost } from '../host';
import { audioFace } from './audio';
import { element, removalButton, type BlockFace, type BlockSetting } from './parts';
import { pictureFace } from './picture';
import { videoFace } from './video';

const FACES: Record<AttachmentKind, (setting: BlockSetting) => BlockFace> = {
  image: pictureFace,
  drawing: pictureFace,
  signature: pictureFace,
  audio: audioFace,
  video: videoFace,
};

export const mediaBlocks = new Set<MediaBlock>();

let unasked: string[] = [];

/** The blocks of one load or paste are asked about together. */
function askAbout(id: string): void {
  if (unasked.push(id) > 1) return;
  queueMicrotask(() => {
    tellHost('mediaWanted', unasked);
    unasked = [];
  });
}

/** How an attachment shows in the note. Nothing that it draws is part of the body. */
export class MediaBlock implements NodeView {
  readonly dom = element('div', 'media');
  face: BlockFace | undefined;
  private drawn = new AbortController();

  constructor(
    readonly id: string,
    private readonly remove: () => void,
  ) {
    this.dom.setAttribute('role', 'group');
    mediaBlocks.add(this);
    askAbout(id);
  }

  describe(facts: BlockFacts | undefined, labels: BlockLabels): void {
    const { dom } = this;
    this.drawn.abort();
    const { signal } = (this.drawn = new AbortController());
    const removeButton = removalButton(labels.remove, this.remove);
    const explain = (trouble: string): void => {
      this.drawn.abort();
      this.draw('trouble', {
        parts: [element('div', 'row', element('span', 'words', trouble), removeButton)],
      });
    };
    if (facts) dom.setAttribute('aria-label', labels.kinds[facts.kind]);
    if (!facts || facts.isMissing) return explain(labels.missing);

    // The space is taken before the picture comes, so the text under it does not jump.
    if (facts.width && facts.height) dom.style.cssText = `--width: ${facts.width}; --height: ${facts.height}`;
    this.draw(facts.kind, FACES[facts.kind]({ facts, labels, removeButton, signal }));
    // A video plays without its thumbnail.
    if (facts.kind !== 'video')
      dom
        .querySelector('img')
        ?.addEventListener('error', ({ message }) => explain(message ?? labels.unreadable));
  }

  stopEvent({ target }: Event): boolean {
    return target instanceof Element && target.closest('button, input') !== null;
  }

  destroy(): void {
    this.drawn.abort();
    mediaBlocks.delete(this);
  }

  private draw(look: string, face: BlockFace): void {
    this.face = face;
    this.dom.dataset.look = look;
    this.dom.replaceChildren(...face.parts);
  }
}

import { tellHost } from '../host';
import { button, element, icon, type BlockFace, type BlockSetting } from './parts';
import { loadWhenNear } from './previews';

export function previewImage({ facts, labels, signal }: BlockSetting): HTMLImageElement {
  const image = Object.assign(element('img', 'preview'), {
    alt: labels.kinds[facts.kind],
    decoding: 'async',
  });
  loadWhenNear(image, facts.id, signal);
  return image;
}

/** An image, drawing or signature. A tap on a drawing reopens it. */
export function pictureFace(setting: BlockSetting): BlockFace {
  const { facts, labels, removeButton } = setting;
  const image = previewImage(setting);
  const reopen = (): void => tellHost('editDrawing', facts.id);
  const picture = facts.kind === 'drawing' ? button(labels.editDrawing, reopen, image, icon('edit')) : image;
  return { parts: [element('div', 'picture', picture), removeButton] };
}

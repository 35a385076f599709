import type { Frame } from '../../src/document/bridge/media';
import { clockOf } from '../../src/model/media';
import { tellHost } from '../host';
import { scroller } from '../look';
import { button, element, icon, type BlockFace, type BlockSetting } from './parts';
import { previewImage } from './picture';

/** The thumbnail that the app's player lies over. */
let played: HTMLElement | undefined;

function frameOf(thumbnail: HTMLElement): Frame {
  const { top, left, width, height } = thumbnail.getBoundingClientRect();
  return { top, left, width, height };
}

/** Call it whenever blocks may have moved. */
export function reportVideoPlace(): void {
  if (!played) return;
  const frame = frameOf(played);
  if (!played.isConnected || frame.top + frame.height < 0 || frame.top > scroller.clientHeight)
    played = undefined;
  tellHost('videoMoved', played ? frame : null);
}

export function videoFace(setting: BlockSetting): BlockFace {
  const { facts, labels, removeButton } = setting;
  const play = (isFullScreen: boolean): void => {
    played = picture;
    tellHost('playVideo', { id: facts.id, frame: frameOf(picture), isFullScreen });
  };
  const thumbnail = button(labels.playVideo, () => play(false), previewImage(setting), icon('play'));
  const picture = element('div', 'picture', thumbnail);
  const length = element(
    'span',
    'words',
    facts.durationMs === null ? labels.kinds.video : clockOf(facts.durationMs),
  );
  const fullScreen = button(labels.fullScreen, () => play(true), icon('expand'));
  return { parts: [picture, element('div', 'row', length, fullScreen, removeButton)] };
}

import { Refusal } from '../../model/refusal';
import type { MayFilm } from './contract';

export const mayFilm: MayFilm = async () => {
  try {
    (await navigator.mediaDevices.getUserMedia({ video: true })).getTracks().forEach((track) => track.stop());
    return true;
  } catch (error) {
    if ((error as Error).name === 'NotAllowedError') return false;
    throw new Refusal('cameraUnavailable');
  }
};

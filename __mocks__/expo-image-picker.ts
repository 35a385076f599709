import { askFor, phoneMedia, requireGranted } from '../__tests__/support/phoneMedia';

// An asset may come without its size, type or dimensions.
const resultOf = (uris: string[]) =>
  uris.length === 0
    ? { canceled: true, assets: null }
    : { canceled: false, assets: uris.map((uri) => ({ uri, width: 0, height: 0 })) };

export const requestCameraPermissionsAsync = () => askFor('camera');

export async function launchCameraAsync() {
  requireGranted('camera');
  return resultOf(phoneMedia.picks.slice(0, 1));
}

export async function launchImageLibraryAsync({ allowsMultipleSelection = false } = {}) {
  return resultOf(phoneMedia.picks.slice(0, allowsMultipleSelection ? Infinity : 1));
}

export async function getPendingResultAsync() {
  return phoneMedia.pendingPicks.length > 0 ? resultOf(phoneMedia.pendingPicks.splice(0)) : null;
}

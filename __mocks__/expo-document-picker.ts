import { phoneDisk } from '../__tests__/support/phoneDisk';

export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  if (copyToCacheDirectory) throw new Error('Copying a large file here freezes an Android app');
  const uri = phoneDisk.pickedFile;
  return uri ? { canceled: false, assets: [{ uri }] } : { canceled: true, assets: null };
}

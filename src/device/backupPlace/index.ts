import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Refusal } from '../../model/refusal';
import type { BackupPlace } from './contract';

function nullIfCancelled(failure: Error): null {
  if (failure.message.includes('cancelled by the user')) return null;
  throw failure;
}

async function copyInto(folder: Directory, source: File): Promise<void> {
  // An Android provider gives the copy a URI of its own choosing, so it is known only by being new.
  const before = new Set(folder.list().map(({ uri }) => uri));
  const added = (): File[] =>
    folder.list().filter((entry): entry is File => entry instanceof File && !before.has(entry.uri));
  try {
    await source.copy(folder);
    if (!added().some(({ size }) => size === source.size)) throw new Refusal('backupCopyShort');
  } catch (failure) {
    // Half a backup must not be left to pass for a whole one.
    added()
      .find(({ name }) => name.endsWith(source.name))
      ?.delete();
    throw failure;
  }
}

export const backupPlace: BackupPlace = {
  async pick() {
    const folder = await Directory.pickDirectoryAsync().catch(nullIfCancelled);
    return folder && ((address) => copyInto(folder, new File(address)));
  },
  share: (address) => shareAsync(address, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
};

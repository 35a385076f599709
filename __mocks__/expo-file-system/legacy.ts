import { copyFile } from 'node:fs/promises';
import { phoneDisk } from '../../__tests__/support/phoneDisk';

/** Reads to the end of the stream, whatever size a provider reports. */
export async function copyAsync({ from, to }: { from: string; to: string }) {
  phoneDisk.beforeChange('copy', phoneDisk.pathOf(to));
  await copyFile(phoneDisk.pathOf(from), phoneDisk.pathOf(to));
}

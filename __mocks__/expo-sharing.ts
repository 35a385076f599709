import { existsSync } from 'node:fs';
import { phoneDisk } from '../__tests__/support/phoneDisk';

/** Takes only a local file, and resolves alike whether or not the user sends it. */
export const shareAsync = jest.fn(async (uri: string, _options?: object) => {
  if (!uri.startsWith('file:') || !existsSync(phoneDisk.pathOf(uri))) throw new Error(`Cannot share ${uri}`);
});

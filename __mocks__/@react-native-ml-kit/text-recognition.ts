import { existsSync } from 'node:fs';
import { phoneDisk } from '../../__tests__/support/phoneDisk';

/** What each script's model finds in any picture. Nothing is really recognized. */
export const mlKit = { textByScript: {} as Record<string, string> };

export default {
  recognize: async (uri: string, script = 'Latin') => {
    if (!/^file:.*\.jpe?g$/.test(uri) || !existsSync(phoneDisk.pathOf(uri)))
      throw new Error('Text recognition failed');
    return { text: mlKit.textByScript[script] ?? '', blocks: [] };
  },
};

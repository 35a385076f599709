import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { phoneDisk } from '../__tests__/support/phoneDisk';

export const Paths = {
  get document() {
    return phoneDisk.folder('document');
  },
};

export class File {
  private readonly path: string;

  constructor(...parts: string[]) {
    this.path = join(...parts);
  }

  get exists() {
    return existsSync(this.path);
  }

  create() {
    writeFileSync(this.path, '', { flag: 'wx' });
  }
}

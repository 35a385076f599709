import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let root: string | undefined;

/** The faked phone's storage: real folders, which are wiped after each test. */
export const phoneDisk = {
  folder(name: string) {
    root ??= mkdtempSync(join(tmpdir(), 'phone-'));
    mkdirSync(join(root, name), { recursive: true });
    return join(root, name);
  },
  wipe() {
    if (root) rmSync(root, { recursive: true, force: true });
    root = undefined;
  },
};

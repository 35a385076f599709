import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PROVIDER = 'content://provider';

let root: string | undefined;

const encoded = (path: string) => path.split('/').map(encodeURIComponent).join('/');

const untouched = () => ({
  /** What the phone reports as free. Null is a phone that does not say. */
  freeBytes: 64e9 as number | null,
  /** Called before each change to a file or folder. Throw from it to make that change fail. */
  beforeChange: (_action: 'create' | 'write' | 'copy' | 'move' | 'delete', _path: string): void => undefined,
  /** Likewise before each SQL statement that is not a query. */
  beforeStatement: (_statement: string): void => undefined,
  /** The URIs that the pickers answer with. Null is a user who cancels. */
  pickedFolder: `${PROVIDER}/` as string | null,
  pickedFile: null as string | null,
});

/** The faked phone's storage: real folders, which are wiped after each test. */
export const phoneDisk = {
  ...untouched(),
  /** The real path of `document`, `cache`, `provider` (other apps' files) or a folder inside one. */
  folder(name: string): string {
    root ??= mkdtempSync(join(tmpdir(), 'phone-'));
    mkdirSync(join(root, name), { recursive: true });
    return join(root, name);
  },
  /** The real path behind a file: or content: URI. */
  pathOf(uri: string): string {
    if (uri.startsWith(PROVIDER))
      return phoneDisk.folder('provider') + decodeURIComponent(uri.slice(PROVIDER.length));
    if (uri.startsWith('file:///')) return decodeURIComponent(uri.slice('file://'.length));
    throw new Error(`URI is not absolute: ${uri}`);
  },
  uriOf(path: string): string {
    const provider = phoneDisk.folder('provider');
    return path.startsWith(provider)
      ? PROVIDER + encoded(path.slice(provider.length))
      : `file://${encoded(path)}`;
  },
  /** Makes a file as a camera or picker would, and returns its URI: content: in `provider`, else file:. */
  put(folder: string, name: string, content: Uint8Array | string): string {
    const path = join(phoneDisk.folder(folder), name);
    writeFileSync(path, content);
    return phoneDisk.uriOf(path);
  },
  /** Leaves a new phone, whose folders have other paths. */
  wipe() {
    if (root) rmSync(root, { recursive: true, force: true });
    root = undefined;
    Object.assign(phoneDisk, untouched());
  },
};

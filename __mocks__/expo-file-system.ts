// expo-file-system over real files. Where iOS and Android differ, this takes the stricter of the two.
import * as fs from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { phoneDisk } from '../__tests__/support/phoneDisk';

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

const laterTurn = () => fs.promises.access('.');

/** Expo's native side knows a typed array by its constructor's name, so a `Buffer` is not one. */
function checkKind({ constructor }: Uint8Array) {
  if (constructor.name !== 'Uint8Array') throw new Error('unordered_map::at: key not found');
}

abstract class Entry {
  protected path: string;

  constructor(base: string | Entry, ...names: string[]) {
    this.path = resolve(join(typeof base === 'string' ? phoneDisk.pathOf(base) : base.path, ...names));
  }

  protected get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  get uri(): string {
    return phoneDisk.uriOf(this.path) + (this instanceof Directory ? '/' : '');
  }

  get name() {
    return basename(this.path);
  }

  get parentDirectory() {
    return new Directory(phoneDisk.uriOf(dirname(this.path)));
  }

  delete() {
    phoneDisk.beforeChange('delete', this.path);
    fs.rmSync(this.path, { recursive: true });
  }

  /** Overwriting deletes the target first, so a failure after that leaves neither file there. */
  private async clearTarget(action: 'copy' | 'move', to: Entry, overwrite: boolean) {
    await laterTurn();
    const target = to instanceof Directory ? join(to.path, this.name) : to.path;
    if (fs.existsSync(target) && !overwrite) throw new Error('Destination already exists');
    fs.rmSync(target, { force: true });
    phoneDisk.beforeChange(action, target);
    return target;
  }

  async copy(to: Entry, { overwrite = false } = {}) {
    const target = await this.clearTarget('copy', to, overwrite);
    // Android copies as many bytes as the descriptor reports, and a provider's pipe reports none.
    if (this.uri.startsWith('content:')) fs.writeFileSync(target, '');
    else fs.copyFileSync(this.path, target);
  }

  async move(to: Entry, { overwrite = false } = {}) {
    if (this.uri.startsWith('content:')) throw new Error('Content provider file cannot be moved');
    const target = await this.clearTarget('move', to, overwrite);
    fs.renameSync(this.path, target);
    this.path = target;
  }
}

export class File extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }

  get size() {
    return this.stats?.size ?? null;
  }

  create({ overwrite = false } = {}) {
    phoneDisk.beforeChange('create', this.path);
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content: string | Uint8Array, { encoding = 'utf8' as BufferEncoding } = {}) {
    if (typeof content !== 'string') checkKind(content);
    phoneDisk.beforeChange('write', this.path);
    fs.writeFileSync(this.path, content, { encoding });
  }

  base64() {
    return fs.promises.readFile(this.path, 'base64');
  }

  open(mode: string) {
    if (this.uri.startsWith('content:')) throw new Error('Bad file descriptor');
    const { path } = this;
    // Neither mode creates or empties the file.
    const descriptor = fs.openSync(path, mode === FileMode.ReadOnly ? 'r' : fs.constants.O_WRONLY);
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return count === length ? bytes : bytes.slice(0, count);
      },
      writeBytes(bytes: Uint8Array) {
        checkKind(bytes);
        phoneDisk.beforeChange('write', path);
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (phoneDisk.pickedFolder) return new Directory(phoneDisk.pickedFolder);
    throw Object.assign(new Error('The file picker was cancelled by the user'), {
      code: 'ERR_PICKER_CANCELLED',
    });
  }

  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('It already exists');
    phoneDisk.beforeChange('create', this.path);
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => (entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name)));
  }
}

export const Paths = {
  get document() {
    return new Directory(phoneDisk.uriOf(phoneDisk.folder('document')));
  },
  get cache() {
    return new Directory(phoneDisk.uriOf(phoneDisk.folder('cache')));
  },
  get availableDiskSpace() {
    return phoneDisk.freeBytes;
  },
};

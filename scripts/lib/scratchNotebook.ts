import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { constants, tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type { Database } from '../../src/db/driver/contract';
import { openConnection } from '../../src/db/driver/open.node';
import { prepareNotebook } from '../../src/db/notebook';
import { loadBackupData } from '../../src/services/backup/load';

let folder: string | undefined;
let files = 0;

function makeScratchFolder(): string {
  const path = mkdtempSync(join(tmpdir(), 'all-one-note-'));
  process.on('exit', () => rmSync(path, { recursive: true, force: true }));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  return path;
}

/** A path for a new database that is removed when the process ends, also by a signal. */
export function scratchPath(): string {
  folder ??= makeScratchFolder();
  return join(folder, `${++files}.db`);
}

export function readJson(path: string): unknown {
  // npm runs a script in the project's folder, and says here where the user is.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '', path));
  return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
}

/** A new notebook on disk, filled from a parsed `data.json` by the app's own code. */
export async function notebookFrom(data: unknown, path = scratchPath()): Promise<Database> {
  const db = await prepareNotebook(await openConnection(path));
  // A load that is cut short leaves nothing worth keeping, so its pages need not go through the log first.
  await db.exec('PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF');
  try {
    await loadBackupData(db, data, Date.now());
  } finally {
    await db.close();
  }
  return prepareNotebook(await openConnection(path));
}

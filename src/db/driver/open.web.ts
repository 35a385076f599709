import { wrap, type Remote } from 'comlink';
import { Refusal } from '../../model/refusal';
import type { Connection, DatabaseFiles, OpenConnection } from './contract';
import type { SqliteWorker } from './sqlite.worker';

let sqlite: Remote<SqliteWorker> | undefined;

/** Starts the worker if none is running. One whose first call fails is ended, so that a retry starts afresh. */
async function inWorker<Result>(call: (remote: Remote<SqliteWorker>) => Promise<Result>): Promise<Result> {
  if (sqlite) return call(sqlite);
  const worker = new Worker('/sqlite/worker.js', { type: 'module' });
  const remote = wrap<SqliteWorker>(worker);
  const crashed = new Promise<never>((_, reject) => {
    worker.onerror = (event) => reject(new Error(event.message || 'SQLite did not load'));
  });
  try {
    if (!(await Promise.race([remote.claimStorage(), crashed]))) throw new Refusal('databaseInOtherTab');
    const result = await call(remote);
    sqlite = remote;
    void navigator.storage.persist();
    return result;
  } catch (error) {
    worker.terminate();
    throw error;
  }
}

export const openConnection: OpenConnection = async (name) =>
  (await inWorker((remote) => remote.open(name))) as Connection;

export const databaseFiles: DatabaseFiles = {
  pathOf: (name) => `/${name}`,
  remove: (name) => inWorker((remote) => remote.remove(name)),
};

import { wrap, type Remote } from 'comlink';
import { Refusal } from '../../model/refusal';
import type { Connection, OpenConnection } from './contract';
import type { SqliteWorker } from './sqlite.worker';

let sqlite: Remote<SqliteWorker> | undefined;

async function openInNewWorker(name: string): Promise<Remote<Connection>> {
  const worker = new Worker('/sqlite/worker.js', { type: 'module' });
  const remote = wrap<SqliteWorker>(worker);
  const crashed = new Promise<never>((_, reject) => {
    worker.onerror = (event) => reject(new Error(event.message || 'SQLite did not load'));
  });
  try {
    if (!(await Promise.race([remote.claimStorage(), crashed]))) throw new Refusal('databaseInOtherTab');
    const connection = await remote.open(name);
    sqlite = remote;
    void navigator.storage.persist();
    return connection;
  } catch (error) {
    worker.terminate();
    throw error;
  }
}

export const openConnection: OpenConnection = async (name) =>
  (await (sqlite ? sqlite.open(name) : openInNewWorker(name))) as Connection;

import loadSqlite, { type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose, proxy, type ProxyMarked } from 'comlink';
import { filesOfDatabase, type Connection, type SqlValue } from './contract';

/** Long enough for a page that is reloading to let go. */
const LOCK_WAIT_MS = 2000;
/** Room in the pool for a database, a scratch database and their logs. */
const SPARE_FILES = 6;

// When sqlite-wasm cannot open its pool of files, for any reason, it deletes them. Nothing else here deletes any.
FileSystemDirectoryHandle.prototype.removeEntry = async () => undefined;

// Its decoders would drop a U+FEFF that begins a stored text.
globalThis.TextDecoder = TextDecoder.bind(null, 'utf-8', { ignoreBOM: true });

const sqlite = loadSqlite();

/** Whether this tab got the storage, which it then holds until it closes. */
function claimStorage(): Promise<boolean> {
  return new Promise((resolve) => {
    const hold = (): Promise<never> => new Promise(() => resolve(true));
    navigator.locks
      .request('notebook', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, hold)
      .catch(() => resolve(false));
  });
}

async function openPool(): Promise<SAHPoolUtil> {
  const pool = await (await sqlite).installOpfsSAHPoolVfs({ initialCapacity: 12 });
  await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILES);
  return pool;
}

async function remove(name: string): Promise<void> {
  const pool = await openPool();
  for (const file of filesOfDatabase(name)) pool.unlink(`/${file}`);
}

async function open(name: string): Promise<Connection & ProxyMarked> {
  const pool = await openPool();
  const db = new pool.OpfsSAHPoolDb(`/${name}`);
  // The pool has no shared memory, without which WAL needs an exclusive lock.
  db.exec('PRAGMA locking_mode = EXCLUSIVE');
  const bound = (params: readonly SqlValue[] = []): SqlValue[] | undefined =>
    params.length > 0 ? [...params] : undefined;
  return proxy<Connection>({
    all: async <Row>(sql: string, params?: readonly SqlValue[]) =>
      db.selectObjects(sql, bound(params)) as Row[],
    run: async (sql, params) => db.exec({ sql, bind: bound(params) }).changes(),
    exec: async (script) => void db.exec(script),
    close: async () => db.close(),
  });
}

const sqliteWorker = { claimStorage, open, remove };
export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);

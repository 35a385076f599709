import { Refusal } from '../model/refusal';
import type { Connection, Database } from './driver/contract';
import { queued } from './driver/queue';
import { migrateFrom, storedVersion } from './migrations';
import { discardIndex } from './search/rebuild';

/**
 * Makes a connection ready for use, or closes it and rejects with nothing written.
 * SQLite takes an emptied file for a new database, so `wasCreated` says that this one cannot be new.
 */
export async function prepareNotebook(connection: Connection, wasCreated = false): Promise<Database> {
  const db = queued(connection);
  try {
    const version = await storedVersion(db);
    if (version === 0 && wasCreated) throw new Refusal('databaseDamaged');
    await db.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON');
    await migrateFrom(db, version);
    if (version === 0) await discardIndex(db);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}

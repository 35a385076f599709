import { Refusal } from '../../model/refusal';
import type { Database } from '../driver/contract';
import { NOTEBOOK_TABLES } from './001_notebook';

/** A released migration never changes: add the next one. */
const MIGRATIONS = [NOTEBOOK_TABLES];

/** The stored format's version. Refuses one that a later release wrote. */
export async function storedVersion(db: Database): Promise<number> {
  const [row] = await db.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Refusal('databaseNewer');
  return version;
}

/** Runs each migration after `version` in a transaction of its own, with its number. */
export async function migrateFrom(db: Database, version: number): Promise<void> {
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index >= version)
      await db.transaction((tx) => tx.exec(`${script}; PRAGMA user_version = ${index + 1}`));
  }
}

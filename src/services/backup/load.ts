import { chunk } from 'es-toolkit/array';
import { z } from 'zod';
import { importTransaction } from '../../db/bulkTransactions';
import type { Database, Sql } from '../../db/driver/contract';
import { importNotes } from '../../db/noteWrites';
import { writeSettings } from '../../db/settingsTable';
import { upsertRows } from '../../db/upsert';
import type { Instant } from '../../model/entities';
import { checked, InvalidData } from './checked';
import { ENTITY_SCHEMAS, LIST_NAMES, SETTINGS_SCHEMA, type BackupEntities, type ListName } from './entities';
import { EntityChecker } from './entityChecker';

const BATCH_SIZE = 500;

/**
 * Stores a batch of one list, over any rows with the same ids. Call it in an `importTransaction`, with the lists in
 * the order of `LIST_NAMES`.
 */
export function storeEntities<Name extends ListName>(
  tx: Sql,
  name: Name,
  entities: BackupEntities[Name][],
  now: Instant,
): Promise<void> {
  return name === 'notes'
    ? importNotes(tx, entities as BackupEntities['notes'][], now)
    : upsertRows<{ id: string }>(tx, name, entities);
}

/** Checks and stores all of a parsed `data.json`, or rejects with nothing written. */
export async function loadBackupData(db: Database, json: unknown, now: Instant): Promise<void> {
  const data = checked(z.looseObject({}, 'Expected an object with lists such as "notes"'), json);
  const keys = Object.keys(data);
  if (keys.length > 0 && !keys.some((key) => key === 'settings' || Object.hasOwn(ENTITY_SCHEMAS, key))) {
    throw new InvalidData('Expected lists such as "notes", and found none');
  }
  await importTransaction(db, async (tx) => {
    const checker = new EntityChecker();
    for (const name of LIST_NAMES) {
      for (const batch of chunk(checked(z.array(z.unknown()), data[name] ?? [], [name]), BATCH_SIZE)) {
        const entities = batch.map((item) => checker.read(name, item));
        await storeEntities(tx, name, entities, now);
      }
    }
    await writeSettings(tx, checked(SETTINGS_SCHEMA, data.settings ?? {}, ['settings']));
    checker.finish();
  });
}

import { chunk } from 'es-toolkit/array';
import { z } from 'zod';
import type { Database, Sql } from '../../db/driver/contract';
import { importNotes, importTransaction } from '../../db/noteWrites';
import { writeSettings } from '../../db/settingsTable';
import { upsertRows } from '../../db/upsert';
import type { Instant } from '../../model/entities';
import { ENTITY_SCHEMAS, LIST_NAMES, SETTINGS_SCHEMA, type BackupEntities, type ListName } from './entities';

const BATCH_SIZE = 500;

/** Data that breaks the format. The message names the place, as in `notes[3].createdAt`, and what belongs there. */
export class InvalidData extends Error {}

/** `value` as `schema` reads it. `place` is where it stands in its file. */
export function checked<Value>(schema: z.ZodType<Value>, value: unknown, place: PropertyKey[] = []): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const path = z.core.toDotPath([...place, ...(issue?.path ?? [])]);
  throw new InvalidData([path, issue?.message].filter(Boolean).join(': '));
}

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

/** Refuses an entity whose note, list, item or goal is not there. Call it once everything is stored. */
export async function checkReferences(tx: Sql): Promise<void> {
  const [broken] = await tx.all<{ table: string; rowid: number; parent: string }>(
    'SELECT * FROM pragma_foreign_key_check LIMIT 1',
  );
  if (!broken) return;
  const [entity] = await tx.all<{ id: string }>(`SELECT id FROM ${broken.table} WHERE rowid = ?`, [
    broken.rowid,
  ]);
  throw new InvalidData(
    `${broken.table}: "${entity?.id}" belongs to something that is not in ${broken.parent}`,
  );
}

async function loadList(tx: Sql, name: ListName, list: unknown, now: Instant): Promise<void> {
  const ids = new Set<string>();
  const read = (item: unknown): BackupEntities[ListName] => {
    const entity = checked<BackupEntities[ListName]>(ENTITY_SCHEMAS[name], item, [name, ids.size]);
    if (ids.has(entity.id)) throw new InvalidData(`${name}[${ids.size}].id: "${entity.id}" is used twice`);
    ids.add(entity.id);
    return entity;
  };
  for (const batch of chunk(checked(z.array(z.unknown()), list, [name]), BATCH_SIZE)) {
    await storeEntities(tx, name, batch.map(read), now);
  }
}

/** Checks and stores all of a parsed `data.json`, or rejects with nothing written. */
export async function loadBackupData(db: Database, json: unknown, now: Instant): Promise<void> {
  const data = checked(z.looseObject({}, 'Expected an object with lists such as "notes"'), json);
  const keys = Object.keys(data);
  if (keys.length > 0 && !keys.some((key) => key === 'settings' || Object.hasOwn(ENTITY_SCHEMAS, key))) {
    throw new InvalidData('Expected lists such as "notes", and found none');
  }
  await importTransaction(db, async (tx) => {
    for (const name of LIST_NAMES) await loadList(tx, name, data[name] ?? [], now);
    await writeSettings(tx, checked(SETTINGS_SCHEMA, data.settings ?? {}, ['settings']));
    await checkReferences(tx);
  });
}

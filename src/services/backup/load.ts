import { chunk } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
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

/** The fields that name what an entity belongs to, each with the list in which that must be. */
const OWNERS = Object.entries<ListName>({
  noteId: 'notes',
  listId: 'todoLists',
  todoItemId: 'todoItems',
  goalId: 'goals',
});

/** Checks the items of one `data.json`, which may arrive in any order. It holds on to nothing but their ids. */
export class EntityChecker {
  private readonly ids = mapValues(ENTITY_SCHEMAS, () => new Set<string>());
  private readonly awaited: { name: ListName; id: string; ownerList: ListName; ownerId: string }[] = [];

  read(name: ListName, item: unknown): BackupEntities[ListName] {
    const ids = this.ids[name];
    const entity = checked<BackupEntities[ListName]>(ENTITY_SCHEMAS[name], item, [name, ids.size]);
    const { id } = entity;
    if (ids.has(id)) throw new InvalidData(`${name}[${ids.size}].id: "${id}" is used twice`);
    ids.add(id);
    for (const [field, ownerList] of OWNERS) {
      const ownerId: string | null | undefined = Reflect.get(entity, field);
      if (ownerId && !this.ids[ownerList].has(ownerId)) this.awaited.push({ name, id, ownerList, ownerId });
    }
    return entity;
  }

  /** Refuses an entity whose note, list, item or goal never came, and returns the length of each list. */
  finish(): Record<ListName, number> {
    const stray = this.awaited.find(({ ownerList, ownerId }) => !this.ids[ownerList].has(ownerId));
    if (!stray) return mapValues(this.ids, ({ size }) => size);
    throw new InvalidData(
      `${stray.name}: "${stray.id}" belongs to something that is not in ${stray.ownerList}`,
    );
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

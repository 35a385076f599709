import { mapValues } from 'es-toolkit/object';
import { checked, InvalidData } from './checked';
import { ENTITY_SCHEMAS, type BackupEntities, type ListName } from './entities';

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

import type { Category, Instant } from '../model/entities';
import { LIMITS } from '../model/limits';
import { uniqueName } from '../model/names';
import type { Database, Sql } from './driver/contract';
import { indexLater } from './search/upkeep';
import { upsertRow } from './upsert';

export async function listCategories(sql: Sql): Promise<Category[]> {
  const categories = await sql.all<Category>('SELECT * FROM categories');
  return categories.sort((first, second) => first.name.localeCompare(second.name));
}

/** Creates a category, or renames the one with that id. */
export function writeCategory(
  db: Database,
  category: Pick<Category, 'id' | 'name'>,
  now: Instant,
): Promise<void> {
  return db.transaction(async (tx) => {
    const others = (await listCategories(tx)).filter(({ id }) => id !== category.id);
    const name = uniqueName(category.name, LIMITS.categoryNameCharacters, others);
    await upsertRow<Category>(tx, 'categories', { id: category.id, name, updatedAt: now });
  });
}

/** Its notes lose the tag at once. Search catches up in `mendIndex`. */
export function removeCategory(db: Database, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    await indexLater(tx, 'categories', id);
    await tx.run('DELETE FROM categories WHERE id = ?', [id]);
  });
}

import { openConnection } from '../../src/db/driver/open.node';
import { prepareNotebook } from '../../src/db/notebook';

/** An empty notebook on real SQLite, in memory unless a path is given. */
export async function freshNotebook(path = ':memory:') {
  return prepareNotebook(await openConnection(path));
}

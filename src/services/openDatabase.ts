import type { Database } from '../db/driver/contract';
import { openConnection } from '../db/driver/open';
import { prepareNotebook } from '../db/notebook';
import { listNotes } from '../db/noteReads';
import { readSettings } from '../db/settingsTable';
import { creationMark } from '../device/creationMark';
import type { NoteSummary } from '../model/noteSummary';
import type { Settings } from '../model/settings';

/** A restore over a database that will not open leaves that file alone, and starts the next generation. */
export const notebookName = (generation: number): string =>
  generation === 1 ? 'notebook' : `notebook-${generation}`;

export function currentGeneration(): number {
  let generation = 1;
  while (creationMark.isSet(notebookName(generation + 1))) generation++;
  return generation;
}

interface OpenedDatabase {
  db: Database;
  settings: Settings;
  firstNotes: NoteSummary[];
}

/** Opens the database and reads what Home shows first, so that a damaged file never looks like an empty one. */
export async function openDatabase(): Promise<OpenedDatabase> {
  const name = notebookName(currentGeneration());
  const wasCreated = creationMark.isSet(name);
  const db = await prepareNotebook(await openConnection(`${name}.db`), wasCreated);
  try {
    if (!wasCreated) creationMark.set(name);
    return { db, settings: await readSettings(db), firstNotes: await listNotes(db) };
  } catch (error) {
    await db.close();
    throw error;
  }
}

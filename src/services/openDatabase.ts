import type { Database } from '../db/driver/contract';
import { openConnection } from '../db/driver/open';
import { prepareNotebook } from '../db/notebook';
import { listNotes } from '../db/noteReads';
import { readSettings } from '../db/settingsTable';
import { creationMark } from '../device/creationMark';
import type { NoteSummary } from '../model/noteSummary';
import type { Settings } from '../model/settings';

const DATABASE_NAME = 'notebook.db';

export interface OpenedDatabase {
  db: Database;
  settings: Settings;
  firstNotes: NoteSummary[];
}

/** Opens the database and reads what Home shows first, so that a damaged file never looks like an empty one. */
export async function openDatabase(): Promise<OpenedDatabase> {
  const wasCreated = creationMark.isSet();
  const db = await prepareNotebook(await openConnection(DATABASE_NAME), wasCreated);
  try {
    if (!wasCreated) creationMark.set();
    return { db, settings: await readSettings(db), firstNotes: await listNotes(db) };
  } catch (error) {
    await db.close();
    throw error;
  }
}

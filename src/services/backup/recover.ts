import { unusedPaths } from '../../db/attachmentTable';
import type { Sql } from '../../db/driver/contract';
import { databaseFiles, openConnection } from '../../db/driver/open';
import { prepareNotebook } from '../../db/notebook';
import { creationMark } from '../../device/creationMark';
import { documents } from '../../device/files';
import { currentGeneration, notebookName } from '../openDatabase';
import { restore, type RestoreRequest } from './restore';

/** The next start sweeps away media without a row. Copying, not moving, leaves the old notebook whole until then. */
async function keepOtherMedia(restored: Sql, folder: string): Promise<void> {
  const paths = await documents.list('media');
  try {
    for (const path of await unusedPaths(restored, paths)) await documents.copy(path, `${folder}/${path}`);
  } catch (failure) {
    // Copies that filled the device would leave no room for another try.
    await Promise.allSettled([documents.remove(folder)]);
    throw failure;
  }
}

/** Restores into a new database, beside one that will not open. That one is never written to. */
export async function recover(request: RestoreRequest): Promise<void> {
  const generation = currentGeneration();
  const name = notebookName(generation + 1);
  await databaseFiles.remove(`${name}.db`);
  const db = await prepareNotebook(await openConnection(`${name}.db`));
  try {
    await restore(db, request);
    await keepOtherMedia(db, `${notebookName(generation)}.kept`);
  } finally {
    await db.close();
  }
  creationMark.set(name);
}

import { attachScratch, detachScratch, removeScratch } from '../../db/backup/scratch';
import type { Database } from '../../db/driver/contract';
import { cache, documents } from '../../device/files';
import { oneAtATime } from '../../model/oneAtATime';

/** In the cache it holds the picked zip, and in documents the media unpacked from it. */
export const RESTORE_FOLDER = 'restoring';
/** In the cache. The last backup stays there for sharing, until the next backup, restore or start. */
export const BACKUP_FOLDER = 'backup';

const inTurn = oneAtATime();

async function removeWorkFiles(): Promise<void> {
  await removeScratch();
  await documents.remove(RESTORE_FOLDER);
  await cache.remove(RESTORE_FOLDER);
}

const clear = (): Promise<void> => removeWorkFiles().then(() => cache.remove(BACKUP_FOLDER));

/** Frees the space that the last backup, or a restore that was killed, still takes. */
export const clearWorkspace = (): Promise<void> => inTurn(clear);

/** Runs one backup or restore at a time, with an empty scratch database and empty folders. */
export function inWorkspace<Result>(db: Database, work: () => Promise<Result>): Promise<Result> {
  return inTurn(async () => {
    await detachScratch(db).then(clear);
    try {
      await attachScratch(db);
      return await work();
    } finally {
      // What cannot be tidied now must not make finished work look failed. It goes before the next run.
      await Promise.allSettled([detachScratch(db).then(removeWorkFiles)]);
    }
  });
}

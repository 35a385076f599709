import { ownPathsOfStaged, readStaged, stagedBytes, type RestoreMode } from '../../db/backup/staging';
import { cancelOlderReminders, emptyLog, eraseLists, uniteNamesakes } from '../../db/backup/tidying';
import { mediaPaths } from '../../db/attachmentTable';
import { importTransaction, mergeTransaction } from '../../db/bulkTransactions';
import type { Database, Sql } from '../../db/driver/contract';
import { listFolders } from '../../db/folderTable';
import { readSettings, writeSettings } from '../../db/settingsTable';
import type { Instant } from '../../model/entities';
import type { Settings } from '../../model/settings';
import { purgeCutoff } from '../../model/trash';
import { removeUnusedFiles } from '../media/files';
import { LIST_NAMES, type BackupEntities, type ListName } from './entities';
import type { Job } from './job';
import { storeEntities } from './load';
import { placeFile, type StagedFile } from './stageMedia';

type Entity = BackupEntities[ListName];

/** Where each of the backup's files now is. */
type Places = Map<string, string>;

interface Switch {
  mode: RestoreMode;
  settings: Partial<Settings>;
  files: StagedFile[];
  job: Job;
  now: Instant;
}

/** An entity as this device stores it. Trash that the next start would purge begins its countdown again. */
function adopted(entity: Entity, places: Places, cutoff: Instant, now: Instant): Entity {
  if ('localUri' in entity) {
    const { localUri, thumbnailUri } = entity;
    const placed = (path: string): string => places.get(path) ?? path;
    return { ...entity, localUri: placed(localUri), thumbnailUri: thumbnailUri && placed(thumbnailUri) };
  }
  const isExpired = 'deletedAt' in entity && entity.deletedAt !== null && entity.deletedAt < cutoff;
  return isExpired ? { ...entity, deletedAt: now } : entity;
}

async function storeStaged(tx: Sql, { mode, settings, job, now }: Switch, places: Places): Promise<void> {
  const kept = { ...(await readSettings(tx)), ...(mode === 'replace' && settings) };
  const cutoff = purgeCutoff(kept.trashDays, now);
  const takenIds = { folders: new Set<string>(), categories: new Set<string>() };
  if (mode === 'replace') await eraseLists(tx, [...LIST_NAMES].reverse());

  for (const name of LIST_NAMES) {
    await readStaged<Entity>(tx, name, mode, async (staged, bytes) => {
      const entities = staged.map((entity) => adopted(entity, places, cutoff, now));
      await storeEntities(tx, name, entities, now);
      if (name === 'folders' || name === 'categories') entities.forEach(({ id }) => takenIds[name].add(id));
      await job.advance(bytes);
    });
  }

  if (mode === 'merge') await cancelOlderReminders(tx);
  await uniteNamesakes(tx, 'categories', takenIds.categories);
  const heirs = await uniteNamesakes(tx, 'folders', takenIds.folders);
  const wanted = heirs.get(kept.defaultFolderId ?? '') ?? kept.defaultFolderId;
  const defaultFolderId = (await listFolders(tx)).find(({ id }) => id === wanted)?.id ?? null;
  await writeSettings(tx, { ...kept, defaultFolderId });
  job.finish('indexing');
}

/**
 * Makes what was staged the notebook. New files come first, then all rows in one transaction, and old files go
 * last: wherever it stops, every row has its file.
 */
export async function switchOver(db: Database, change: Switch): Promise<void> {
  const { files, job } = change;
  let total = files.length;
  for (const name of LIST_NAMES) total += await stagedBytes(db, name);
  job.begin('restoring', total);

  const oldPaths = await mediaPaths(db);
  // A file that the backup lacks may be here under another name, as a clip is once it has been compressed.
  const places = await ownPathsOfStaged(db);
  try {
    for (const file of files) {
      places.set(file.path, await placeFile(file));
      await job.advance(1);
    }
    const transaction = change.mode === 'merge' ? mergeTransaction : importTransaction;
    await transaction(db, (tx) => storeStaged(tx, change, places));
  } finally {
    // A file that was there before may belong to a database that will not open, and so have no row in this one.
    const added = files.flatMap(({ path, isAlreadyThere }) => (!isAlreadyThere && places.get(path)) || []);
    await Promise.allSettled([removeUnusedFiles(db, [...oldPaths, ...added]), emptyLog(db)]);
  }
}

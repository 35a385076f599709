import { sumBy } from 'es-toolkit/math';
import { lossOf, type Loss, type RestoreMode } from '../../db/backup/staging';
import type { Database, Sql } from '../../db/driver/contract';
import { cache } from '../../device/files';
import type { ChunkReader } from '../../device/files/contract';
import type { Instant } from '../../model/entities';
import { openArchive } from './archive';
import { withReader } from './chunks';
import type { Job } from './job';
import { checkRoom } from './limits';
import { DATA_FILE } from './manifest';
import { stageData, type StagedData } from './stageData';
import { stageMedia, type StagedFile } from './stageMedia';
import { switchOver } from './switchOver';
import { inWorkspace, RESTORE_FOLDER } from './workspace';

/** What a checked backup holds, and what Replace would cost. */
export interface RestoreOffer extends Pick<StagedData, 'createdAt' | 'counts'> {
  /** Files that a note names and the backup lacks. */
  missingFiles: number;
  losses: Record<'notes' | 'todoItems' | 'goals', Loss>;
}

export interface RestoreRequest {
  uri: string;
  /** Asks the user. Rejects with `Cancelled` to leave everything as it is. */
  choose: (offer: RestoreOffer) => Promise<RestoreMode>;
  job: Job;
  now: Instant;
}

const PICKED_ZIP = `${RESTORE_FOLDER}/picked.zip`;

/** Besides its staged copy, `data.json` takes room as rows and as index, each in the database and in its log. */
const FURTHER_DATA_COPIES = 4;

async function unpack(sql: Sql, zip: ChunkReader, job: Job): Promise<StagedData & { files: StagedFile[] }> {
  const archive = await openArchive(zip, job);
  const bytes = sumBy(archive.entries, ({ size }) => size);
  await checkRoom(bytes + FURTHER_DATA_COPIES * (archive.find(DATA_FILE)?.size ?? 0));
  job.begin('checking', bytes);
  const data = await stageData(sql, archive, job);
  return { ...data, files: await stageMedia(archive, data.paths, job) };
}

/** Unpacks and checks a backup aside, asks how to take it, and switches over. If it rejects, nothing changed. */
export function restore(db: Database, { uri, choose, job, now }: RestoreRequest): Promise<void> {
  return inWorkspace(db, async () => {
    job.begin('reading');
    // Android cannot seek in a picked file.
    await cache.takeIn(uri, PICKED_ZIP, 'copy');
    const { createdAt, counts, paths, settings, files } = await withReader(cache, PICKED_ZIP, (zip) =>
      unpack(db, zip, job),
    );
    const losses = {
      notes: await lossOf(db, 'notes'),
      todoItems: await lossOf(db, 'todoItems'),
      goals: await lossOf(db, 'goals'),
    };
    const mode = await choose({ createdAt, counts, losses, missingFiles: paths.length - files.length });
    await switchOver(db, { mode, settings, files, job, now });
  });
}

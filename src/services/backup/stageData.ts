import { stage, startStaging } from '../../db/backup/staging';
import type { Sql } from '../../db/driver/contract';
import type { Archive } from './archive';
import { LIST_NAMES } from './entities';
import type { Job } from './job';
import { readData, type DataSummary } from './readData';

export interface StagedData extends DataSummary {
  /** Every file that an attachment names. */
  paths: string[];
}

/** Leaves a backup's checked entities in the scratch database. */
export async function stageData(sql: Sql, archive: Archive, job: Job): Promise<StagedData> {
  const paths = new Set<string>();
  for (const name of LIST_NAMES) await startStaging(sql, name);
  const summary = await readData(archive, job, async (name, entities) => {
    for (const entity of entities) {
      if ('localUri' in entity) paths.add(entity.localUri).add(entity.thumbnailUri ?? entity.localUri);
    }
    await stage(sql, name, entities);
  });
  return { ...summary, paths: [...paths] };
}

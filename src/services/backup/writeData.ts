import { chunk as inGroups } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { readSnapshot } from '../../db/backup/snapshot';
import type { Sql, SqlValue } from '../../db/driver/contract';
import type { Settings } from '../../model/settings';
import type { Sink } from './chunks';
import { LIST_NAMES } from './entities';
import type { Job } from './job';

/** A long string stays in memory well after its use. */
const ITEMS_PER_WRITE = 10;

/** A column's value as `data.json` spells it. */
function fieldOf(value: SqlValue, column: string): unknown {
  if (value === null) return null;
  if (column === 'at' || column.endsWith('At')) return new Date(value as number).toISOString();
  if (column === 'pinned' || column === 'done') return value !== 0;
  return column === 'categoryIds' ? JSON.parse(value as string) : value;
}

/** Pours out the snapshot as `data.json`, one item a line. */
export async function writeData(sql: Sql, settings: Settings, job: Job, sink: Sink): Promise<void> {
  const encoder = new TextEncoder();
  const write = (text: string): Promise<void> => sink(encoder.encode(text));

  await write(`{"settings":${JSON.stringify(settings)}`);
  for (const name of LIST_NAMES) {
    await write(`,\n"${name}":[`);
    let separator = '\n';
    await readSnapshot(sql, name, async (rows, bytes) => {
      for (const group of inGroups(rows, ITEMS_PER_WRITE)) {
        await write(separator + group.map((row) => JSON.stringify(mapValues(row, fieldOf))).join(',\n'));
        separator = ',\n';
      }
      await job.advance(bytes);
    });
    await write(']');
  }
  await write('}\n');
}

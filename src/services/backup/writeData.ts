import { chunk as inGroups } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { readSnapshot } from '../../db/backup/snapshot';
import type { Sql, SqlValue } from '../../db/driver/contract';
import type { Settings } from '../../model/settings';
import { checked } from './checked';
import type { Sink } from './chunks';
import { LIST_NAMES, SETTINGS_SCHEMA } from './entities';
import { EntityChecker } from './entityChecker';
import type { Job } from './job';
import { checkItemSize } from './limits';

/** A restore takes any body that comes with its text, so the real ones need not be parsed to check a note. */
const ANY_BODY = { bodyJson: '{"type":"doc"}' };

/** A long string stays in memory well after its use. */
const ITEMS_PER_WRITE = 10;

/** A column's value as `data.json` spells it. */
function fieldOf(value: SqlValue, column: string): unknown {
  if (value === null) return null;
  if (column === 'at' || column.endsWith('At')) return new Date(value as number).toISOString();
  if (column === 'pinned' || column === 'done') return value !== 0;
  return column === 'categoryIds' ? JSON.parse(value as string) : value;
}

/** Pours out the snapshot as `data.json`, one item a line. Each item first passes the checks of a restore. */
export async function writeData(sql: Sql, settings: Settings, job: Job, sink: Sink): Promise<void> {
  const checker = new EntityChecker();
  const encoder = new TextEncoder();
  const write = (text: string): Promise<void> => {
    const chunk = encoder.encode(text);
    checkItemSize(chunk.length);
    return sink(chunk);
  };

  await write(`{"settings":${JSON.stringify(checked(SETTINGS_SCHEMA, settings, ['settings']))}`);
  for (const name of LIST_NAMES) {
    await write(`,\n"${name}":[`);
    let separator = '\n';
    await readSnapshot(sql, name, async (rows, bytes) => {
      const items = rows.map((row) => mapValues(row, fieldOf));
      for (const item of items) checker.read(name, { ...item, ...ANY_BODY });
      for (const group of inGroups(items, ITEMS_PER_WRITE)) {
        await write(separator + group.map((item) => JSON.stringify(item)).join(',\n'));
        separator = ',\n';
      }
      await job.advance(bytes);
    });
    await write(']');
  }
  await write('}\n');
  checker.finish();
}

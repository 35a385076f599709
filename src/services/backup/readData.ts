import type { Instant } from '../../model/entities';
import { Refusal } from '../../model/refusal';
import type { Settings } from '../../model/settings';
import { clipped } from '../../model/text';
import type { Archive } from './archive';
import { checked, InvalidData } from './checked';
import type { Source } from './chunks';
import { LIST_NAMES, SETTINGS_SCHEMA, type BackupEntities, type ListName } from './entities';
import { EntityChecker } from './entityChecker';
import type { Job } from './job';
import { DATA_FILE, MANIFEST_FILE, manifestOf, type Manifest } from './manifest';
import { readJson, type JsonValue } from './readJson';
import { pourEntry, type ZipEntry } from './zip/pourEntry';

const DETAIL_CHARACTERS = 200;

interface Contents {
  counts: Record<ListName, number>;
  settings: Partial<Settings>;
}

export interface DataSummary extends Contents {
  createdAt: Instant;
}

type TakeEntities = (name: ListName, entities: BackupEntities[ListName][]) => Promise<void>;

/** Runs `read` on an entry's content, and turns a complaint about it into a refusal that names the file. */
async function reading<Result>(
  entry: ZipEntry,
  job: Job,
  read: (source: Source) => Promise<Result>,
): Promise<Result> {
  try {
    return await read((sink) => pourEntry(entry, job.counting(sink)));
  } catch (failure) {
    if (!(failure instanceof InvalidData)) throw failure;
    // Damage shows as invalid text before the checksum at the entry's end can tell.
    await pourEntry(entry, () => job.advance(0));
    throw new Refusal('backupInvalid', {
      name: entry.name,
      detail: clipped(failure.message, DETAIL_CHARACTERS),
    });
  }
}

async function readManifest(source: Source): Promise<Manifest> {
  const roots: JsonValue[] = [];
  await readJson(source, '$', async (values) => roots.push(...values));
  return manifestOf(roots[0]?.value);
}

async function readEntities(source: Source, take?: TakeEntities): Promise<Contents> {
  const checker = new EntityChecker();
  const settings = new Map<unknown, unknown>();
  await readJson(source, '$.*.*', async (values) => {
    const under = (name: string): JsonValue[] => values.filter(({ path }) => path[0] === name);
    for (const { path, value } of under('settings')) settings.set(path[1], value);
    for (const name of LIST_NAMES) {
      const entities = under(name).map(({ path, value }) => {
        if (typeof path[1] !== 'number') throw new InvalidData(`${name}: Expected a list`);
        return checker.read(name, value);
      });
      await take?.(name, entities);
    }
  });
  return {
    counts: checker.finish(),
    settings: checked(SETTINGS_SCHEMA, Object.fromEntries(settings), ['settings']),
  };
}

/** Checks the manifest and every entity, and hands the entities to `take`, a few at a time. */
export async function readData(archive: Archive, job: Job, take?: TakeEntities): Promise<DataSummary> {
  const { createdAt, counts } = await reading(archive.required(MANIFEST_FILE), job, readManifest);
  const contents = await reading(archive.required(DATA_FILE), job, (source) => readEntities(source, take));
  for (const list of LIST_NAMES) {
    const found = contents.counts[list];
    const stated = counts[list] ?? found;
    if (stated !== found) throw new Refusal('backupMiscounted', { list, stated, found });
  }
  return { ...contents, createdAt };
}

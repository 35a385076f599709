import { mapValues } from 'es-toolkit/object';
import type { Instant } from '../../model/entities';
import { Refusal } from '../../model/refusal';
import type { Settings } from '../../model/settings';
import { clipped } from '../../model/text';
import type { Archive } from './archive';
import { checked, InvalidData } from './checked';
import type { Source } from './chunks';
import { ENTITY_SCHEMAS, LIST_NAMES, SETTINGS_SCHEMA, type BackupEntities, type ListName } from './entities';
import { EntityChecker } from './entityChecker';
import type { Job } from './job';
import { DATA_FILE, MANIFEST_FILE, manifestOf, type Manifest } from './manifest';
import { readJson } from './readJson';
import { pourEntry, type ZipEntry } from './zip/pourEntry';

const DETAIL_CHARACTERS = 200;

interface Contents {
  counts: Record<ListName, number>;
  settings: Partial<Settings>;
}

export interface DataSummary extends Contents {
  createdAt: Instant;
}

type Entity = BackupEntities[ListName];
type TakeEntities = (name: ListName, entities: Entity[]) => Promise<void>;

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
  let root: unknown;
  await readJson(source, '$', (value) => (root = value));
  return manifestOf(root);
}

async function readEntities(source: Source, take?: TakeEntities): Promise<Contents> {
  const checker = new EntityChecker();
  const settings = new Map<unknown, unknown>();
  const untaken = mapValues(ENTITY_SCHEMAS, (): Entity[] => []);
  const takingBetweenChunks: Source = (sink) =>
    source(async (chunk) => {
      await sink(chunk);
      for (const name of LIST_NAMES) await take?.(name, untaken[name].splice(0));
    });
  await readJson(takingBetweenChunks, '$.*.*', (value, key, parentKey) => {
    if (parentKey === 'settings') settings.set(key, value);
    const name = LIST_NAMES.find((list) => list === parentKey);
    if (!name) return;
    if (typeof key !== 'number') throw new InvalidData(`${name}: Expected a list`);
    const entity = checker.read(name, value);
    if (take) untaken[name].push(entity);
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

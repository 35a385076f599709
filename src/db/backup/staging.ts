// A backup's checked entities wait in the scratch database until the user has chosen what to do with them.
import type { Instant } from '../../model/entities';
import type { Sql } from '../driver/contract';
import { insertRows } from '../upsert';
import { eachBatch, sizeOf } from './scratch';

export type RestoreMode = 'replace' | 'merge';

interface Entity {
  id: string;
  updatedAt?: Instant;
  noteId?: string | null;
}

export function startStaging(sql: Sql, list: string): Promise<void> {
  return sql.exec(
    `CREATE TABLE scratch.${list}Staged (bytes INTEGER, id TEXT UNIQUE, updatedAt INTEGER, noteId TEXT, json TEXT)`,
  );
}

export function stage(sql: Sql, list: string, entities: Entity[]): Promise<void> {
  const rows = entities.map((entity) => {
    const { id, updatedAt = null, noteId = null } = entity;
    const json = JSON.stringify(entity);
    return { bytes: json.length, id, updatedAt, noteId, json };
  });
  return insertRows(sql, `scratch.${list}Staged`, rows);
}

export async function stagedBytes(sql: Sql, list: string): Promise<number> {
  return (await sizeOf(sql, `${list}Staged`)).bytes;
}

/** The notebook's own rows that keep a staged `item` out of a merge. A tie goes to the notebook. */
function rivalsOf(list: string): string {
  if (list === 'goalEntries') return 'goalEntries WHERE id = item.id';
  // Attachments follow their note, so they must be read before the notes are stored.
  if (list === 'attachments') {
    return `notes JOIN scratch.notesStaged AS staged USING (id)
            WHERE id = item.noteId AND notes.updatedAt >= staged.updatedAt`;
  }
  return `${list} WHERE id = item.id AND updatedAt >= item.updatedAt`;
}

/** Visits the staged entities that a restore takes. `bytes` also counts those that it passes over. */
export function readStaged<Staged>(
  sql: Sql,
  list: string,
  mode: RestoreMode,
  visit: (entities: Staged[], bytes: number) => Promise<void>,
): Promise<void> {
  const isTaken = mode === 'replace' ? 'true' : `NOT EXISTS (SELECT 1 FROM ${rivalsOf(list)})`;
  const parsed = ({ json }: { json: string }): Staged => JSON.parse(json);
  return eachBatch<{ json: string }>(sql, `${list}Staged`, isTaken, (rows, bytes) =>
    visit(rows.map(parsed), bytes),
  );
}

/** What Replace would cost one of the notebook's lists. */
export interface Loss {
  removed: number;
  /** Those that would go back to an older version. */
  reverted: number;
}

export async function lossOf(sql: Sql, list: string): Promise<Loss> {
  const [loss] = await sql.all(
    `SELECT count(*) - count(staged.id) AS removed, total(own.updatedAt > staged.updatedAt) AS reverted
     FROM ${list} AS own LEFT JOIN scratch.${list}Staged AS staged USING (id)`,
  );
  return loss as Loss;
}

/** For the attachments that both have: each path as the backup names it, and as the notebook does. */
export async function ownPathsOfStaged(sql: Sql): Promise<Map<string, string>> {
  const pairsOf = (column: string): string => `
    SELECT json ->> '${column}' AS named, ${column} AS own
    FROM attachments JOIN scratch.attachmentsStaged USING (id, noteId) WHERE named != own`;
  const pairs = await sql.all<{ named: string; own: string }>(
    `${pairsOf('localUri')} UNION ALL ${pairsOf('thumbnailUri')}`,
  );
  return new Map(pairs.map(({ named, own }) => [named, own]));
}

import type { Instant } from '../../model/entities';
import type { Sql } from '../driver/contract';
import { writeEntries } from './entries';
import { mergingOnce } from './merging';

/** Small enough that a save never waits long behind one, and that its words are soon out of memory. */
const BATCH = { notes: 100, bytes: 100_000 };

/** Gives each note edited at or after `since` a waiting entry, with slots in the order of those edits. */
export async function enlistNotes(tx: Sql, since: Instant = Number.MIN_SAFE_INTEGER): Promise<void> {
  await tx.run(
    `INSERT INTO searchEntries (noteId, updatedAt)
     SELECT id, updatedAt FROM notes WHERE updatedAt >= ? ORDER BY updatedAt, id`,
    [since],
  );
}

/** Indexes some waiting notes, from the newest (`DESC`) or the oldest, and returns how many. */
export async function indexBatch(tx: Sql, order: 'ASC' | 'DESC'): Promise<number> {
  const batch = await tx.all<{ noteId: string }>(
    `WITH waiting AS (
       SELECT slot, noteId, coalesce(octet_length(plainText), 0) AS bytes
       FROM searchEntries LEFT JOIN noteBodies USING (noteId)
       WHERE size IS NULL ORDER BY slot ${order} LIMIT ${BATCH.notes}
     )
     SELECT noteId FROM (SELECT *, sum(bytes) OVER (ORDER BY slot ${order}) - bytes AS bytesBefore FROM waiting)
     WHERE bytesBefore < ${BATCH.bytes} ORDER BY slot`,
  );
  const ids = batch.map(({ noteId }) => noteId);
  if (ids.length > 0) await writeEntries(tx, ids);
  return ids.length;
}

export function indexAllWaiting(tx: Sql): Promise<void> {
  return mergingOnce(tx, async () => {
    while ((await indexBatch(tx, 'ASC')) > 0);
  });
}

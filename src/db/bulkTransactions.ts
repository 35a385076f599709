import type { Database, Sql } from './driver/contract';
import { buildIndex, extendIndex, withoutIndex } from './search/rebuild';
import { isIndexDamage } from './search/upkeep';

type Work = (tx: Sql) => Promise<void>;

/** References between rows are checked only at the end of the transaction. */
async function withLateChecks(tx: Sql, work: Work): Promise<void> {
  await tx.exec('PRAGMA defer_foreign_keys = ON');
  await work(tx);
}

/** One transaction for writing or erasing notes in bulk, at whose end the whole index is built anew. */
export function importTransaction(db: Database, work: Work): Promise<void> {
  return withoutIndex(db, (tx) => withLateChecks(tx, work).then(() => buildIndex(tx)));
}

/** An `importTransaction` that keeps the index, for work that only adds notes or replaces them with newer ones. */
export async function mergeTransaction(db: Database, work: Work): Promise<void> {
  try {
    await db.transaction((tx) => withLateChecks(tx, work).then(() => extendIndex(tx)));
  } catch (failure) {
    if (!isIndexDamage(failure)) throw failure;
    await importTransaction(db, work);
  }
}

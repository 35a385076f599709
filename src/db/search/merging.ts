import type { Database, Sql } from '../driver/contract';
import { WORD_TABLES, type WordTable } from './tables';
import { isIndexDamage } from './upkeep';

// Each save adds a small segment to FTS5, and a search has to look through every segment.

/** Merging rewrites a whole table, so it waits until this much of it lies outside the largest segment. */
const MOST_SCATTERED = 0.1;

/** Few enough that a save never waits long behind one step. */
const PAGES_PER_STEP = 100;

const RARE_MERGING = { automerge: 0, crisismerge: 64 };
const USUAL_MERGING = { automerge: 4, crisismerge: 16 };

function tellFts5(sql: Sql, table: WordTable, command: string, value: number | null = null): Promise<void> {
  return sql.exec(`INSERT INTO ${table} (${table}, rank) VALUES ('${command}', ${value})`);
}

async function isScattered(sql: Sql, table: WordTable): Promise<boolean> {
  const [row] = await sql.all<{ share: number | null }>(
    `SELECT 1 - max(pages) / total(pages) AS share FROM (SELECT count(*) AS pages FROM ${table}_idx GROUP BY segid)`,
  );
  return (row?.share ?? 0) > MOST_SCATTERED;
}

async function rowsWritten(tx: Sql): Promise<number> {
  const [row] = await tx.all<{ total: number }>('SELECT total_changes() AS total');
  return row?.total ?? 0;
}

/** Resolves to whether there was anything to merge, which FTS5 shows only by writing two rows or more. */
function mergeStep(db: Database, table: WordTable, pages: number): Promise<boolean> {
  return db.transaction(async (tx) => {
    const before = await rowsWritten(tx);
    await tellFts5(tx, table, 'merge', pages);
    return (await rowsWritten(tx)) - before >= 2;
  });
}

/** Searches are right without a merge, so one that a full disk refuses just waits for the next start. */
function stopUnlessDamaged(error: unknown): false {
  if (isIndexDamage(error)) throw error;
  return false;
}

/** Makes one segment of each table that has become scattered, in small steps between which saves go on. */
export async function mergeSegments(db: Database): Promise<void> {
  for (const table of WORD_TABLES) {
    if (!(await isScattered(db, table))) continue;
    // A negative number starts a merge of all segments, and a positive one carries it on.
    let pages = -PAGES_PER_STEP;
    while (await mergeStep(db, table, pages).catch(stopUnlessDamaged)) pages = PAGES_PER_STEP;
  }
}

/** For filling the index: one merge at the end is quicker than many along the way, and leaves its fastest form. */
export async function mergingOnce(tx: Sql, fill: () => Promise<void>): Promise<void> {
  const tellAll = async (commands: Record<string, number>): Promise<void> => {
    for (const table of WORD_TABLES)
      for (const [command, value] of Object.entries(commands)) await tellFts5(tx, table, command, value);
  };
  await tellAll(RARE_MERGING);
  await fill();
  for (const table of WORD_TABLES) if (await isScattered(tx, table)) await tellFts5(tx, table, 'optimize');
  await tellAll(USUAL_MERGING);
}

import { tidied } from '../model/amounts';
import type { Goal, GoalEntry, Instant } from '../model/entities';
import { goalState, type GoalField } from '../model/goals';
import type { Database, Sql } from './driver/contract';
import { upsertRow } from './upsert';

export type GoalEdit = Pick<Goal, 'id' | 'deadline' | GoalField>;

/** When a change is made, and the id of the entry that records it if the current value changes. */
export interface Occasion {
  now: Instant;
  entryId: string;
}

/** Soonest deadline first, then by title, with the archived at the end. Progress never moves a goal. */
export function listGoals(sql: Sql): Promise<Goal[]> {
  return sql.all(
    "SELECT * FROM goals ORDER BY state = 'archived', deadline NULLS LAST, title COLLATE NOCASE, id",
  );
}

/** Latest first. */
export function listGoalEntries(sql: Sql, goalId: string): Promise<GoalEntry[]> {
  return sql.all('SELECT * FROM goalEntries WHERE goalId = ? ORDER BY at DESC, rowid DESC', [goalId]);
}

/** Its starting value is no progress, and gets no entry. */
export function createGoal(sql: Sql, goal: GoalEdit, now: Instant): Promise<void> {
  return upsertRow<Goal>(sql, 'goals', { ...goal, state: goalState(goal, false), updatedAt: now });
}

/** Changes a goal as it is stored at that moment, so that quick taps all count. Its state follows its values. */
export function reviseGoal(
  db: Database,
  id: string,
  change: (stored: Goal) => Partial<Goal>,
  { now, entryId }: Occasion,
): Promise<void> {
  return db.transaction(async (tx) => {
    const [stored] = await tx.all<Goal>('SELECT * FROM goals WHERE id = ?', [id]);
    if (!stored) return;
    const goal = { ...stored, ...change(stored), updatedAt: now };
    await upsertRow<Goal>(tx, 'goals', { ...goal, state: goalState(goal, goal.state === 'archived') });
    const delta = tidied(goal.current - stored.current);
    if (delta !== 0)
      await upsertRow<GoalEntry>(tx, 'goalEntries', { id: entryId, goalId: id, delta, at: now });
  });
}

export function addOneToGoal(db: Database, id: string, occasion: Occasion): Promise<void> {
  return reviseGoal(db, id, ({ current }) => ({ current: tidied(current + 1) }), occasion);
}

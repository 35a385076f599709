import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  addOneToGoal,
  createGoal,
  listGoalEntries,
  listGoals,
  reviseGoal,
  type GoalEdit,
  type Occasion,
} from '../db/goalTable';
import { deleteUndoably } from '../db/undoableDelete';
import { newId } from '../device/ids';
import { i18n } from '../i18n';
import type { Goal, GoalEntry } from '../model/entities';
import { useNotebook } from '../store/notebook';
import { cacheKeys } from './cacheKeys';
import { onePage } from './onePage';
import type { Pages } from './usePages';
import { useUndoable } from './useUndoable';
import { useWrite, type Write } from './useWrite';

const rightNow = (): Occasion => ({ now: Date.now(), entryId: newId() });

export function useGoals(): Pages<Goal> {
  const { db } = useNotebook();
  return onePage(useQuery({ queryKey: cacheKeys.goals, queryFn: () => listGoals(db) }));
}

export function useGoalEntries(id: string): UseQueryResult<GoalEntry[]> {
  const { db } = useNotebook();
  return useQuery({ queryKey: cacheKeys.goalEntries(id), queryFn: () => listGoalEntries(db, id) });
}

/** Without an id, it makes a new goal. */
export function useGoalSaving(id: string | undefined): Write<Omit<GoalEdit, 'id'>> {
  return useWrite((db, values) =>
    id === undefined
      ? createGoal(db, { id: newId(), ...values }, Date.now())
      : reviseGoal(db, id, () => values, rightNow()),
  );
}

export function useAddingOne(): Write<string> {
  return useWrite((db, id) => addOneToGoal(db, id, rightNow()));
}

export function useArchiving(): Write<{ id: string; isArchived: boolean }> {
  return useWrite((db, { id, isArchived }) =>
    reviseGoal(db, id, () => ({ state: isArchived ? 'archived' : 'active' }), rightNow()),
  );
}

export function useGoalRemoval(): Write<string> {
  return useUndoable(i18n.t('goals.deleted'), (db, id) => deleteUndoably(db, 'goals', id));
}

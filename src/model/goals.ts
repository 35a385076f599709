import { parseAmount } from './amounts';
import type { Goal } from './entities';
import { LIMITS } from './limits';
import { requiredText } from './names';
import { Refusal } from './refusal';

const UNIT_CHARACTERS = 30;

export type GoalField = 'title' | 'target' | 'unit' | 'current';
type TypedGoal = Record<GoalField, string>;

interface GoalReading {
  /** Absent if any field is at fault. */
  values?: Pick<Goal, GoalField>;
  faults: Partial<Record<GoalField, unknown>>;
}

const READERS: { [Field in GoalField]: (typed: string, decimalMark: string) => Goal[Field] } = {
  title: (typed) => requiredText(typed, LIMITS.titleCharacters),
  target: (typed, decimalMark) => {
    const target = parseAmount(typed, decimalMark);
    if (target <= 0) throw new Refusal('targetNotPositive');
    return target;
  },
  unit: (typed) => typed.trim() && requiredText(typed, UNIT_CHARACTERS),
  current: (typed, decimalMark) => {
    const current = parseAmount(typed.trim() || '0', decimalMark);
    if (current < 0) throw new Refusal('amountNegative');
    return current;
  },
};

/** Checks every field, so that the form can show all of its faults at once. */
export function readGoal(typed: TypedGoal, decimalMark: string): GoalReading {
  const values: Record<string, unknown> = {};
  const faults: GoalReading['faults'] = {};
  for (const field of Object.keys(READERS) as GoalField[]) {
    try {
      values[field] = READERS[field](typed[field], decimalMark);
    } catch (fault) {
      faults[field] = fault;
    }
  }
  return Object.keys(faults).length > 0 ? { faults } : { values: values as GoalReading['values'], faults };
}

/** What the form starts with. `readGoal` reads it back unchanged. */
export function typedGoal(goal: Goal | undefined, decimalMark: string): TypedGoal {
  const typed = (amount?: number): string => String(amount ?? '').replace('.', decimalMark);
  return {
    title: goal?.title ?? '',
    target: typed(goal?.target),
    unit: goal?.unit ?? '',
    current: typed(goal?.current),
  };
}

export function goalState(
  { current, target }: Pick<Goal, 'current' | 'target'>,
  isArchived: boolean,
): Goal['state'] {
  if (isArchived) return 'archived';
  return current >= target ? 'achieved' : 'active';
}

/** A whole percentage, which is 100 only once the target is reached. */
export function progressPercent({ current, target }: Pick<Goal, 'current' | 'target'>): number {
  return current >= target ? 100 : Math.min(99, Math.round((current / target) * 100));
}

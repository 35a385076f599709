import { isEqual } from 'es-toolkit/predicate';
import { useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useGoalSaving } from '../../hooks/useGoals';
import { decimalMark } from '../../i18n/amounts';
import { explainFailure } from '../../i18n/failures';
import type { Goal } from '../../model/entities';
import { readGoal, typedGoal, type GoalField } from '../../model/goals';
import { DateField } from '../DateField';
import { FormField } from '../FormField';
import { FormSheet } from '../FormSheet';

/** Without a goal, it makes a new one. */
export function GoalForm({ goal, onClose }: { goal?: Goal; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const saving = useGoalSaving(goal?.id);
  const [initial] = useState(() => ({ ...typedGoal(goal, decimalMark()), deadline: goal?.deadline ?? null }));
  const [typed, setTyped] = useState(initial);
  const [showsFaults, setShowsFaults] = useState(false);
  const inputs = useRef(new Map<GoalField, TextInput | null>()).current;
  const { values, faults } = readGoal(typed, decimalMark());

  const change = (part: Partial<typeof initial>): void => setTyped((latest) => ({ ...latest, ...part }));
  const save = (): void => {
    setShowsFaults(true);
    // With the keyboard up, the field at fault may be out of view.
    const [, firstAtFault] = [...inputs].find(([name]) => name in faults) ?? [];
    firstAtFault?.focus();
    if (values) saving.mutate({ ...values, deadline: typed.deadline }, { onSuccess: () => onClose() });
  };
  const field = (name: GoalField): ComponentProps<typeof FormField> => ({
    ref: (input) => void inputs.set(name, input),
    label: t(`goals.fields.${name}`),
    defaultValue: initial[name],
    onChangeText: (text) => change({ [name]: text }),
    error: showsFaults && name in faults ? explainFailure(faults[name]) : undefined,
  });

  return (
    <FormSheet
      title={t(goal ? 'goals.editGoal' : 'goals.new')}
      isEdited={!isEqual(typed, initial)}
      isSaving={saving.isPending}
      onSave={save}
      onClose={onClose}
    >
      <FormField {...field('title')} autoFocus={!goal} />
      <View style={styles.pair}>
        <View style={styles.half}>
          <FormField {...field('target')} inputMode="decimal" />
        </View>
        <View style={styles.half}>
          <FormField {...field('unit')} placeholder={t('goals.unitExample')} autoCapitalize="none" />
        </View>
      </View>
      <FormField {...field('current')} inputMode="decimal" placeholder="0" />
      <DateField
        mode="date"
        label={t('goals.fields.deadline')}
        initialValue={initial.deadline ?? undefined}
        isOptional
        onChange={(day) => change({ deadline: day ?? null })}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: 12 }, half: { flex: 1 } });

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useAddingOne } from '../../hooks/useGoals';
import { amountLabel } from '../../i18n/amounts';
import type { Goal } from '../../model/entities';
import { progressPercent } from '../../model/goals';
import { usePalette } from '../../theme/themes';
import { DueTag } from '../DueTag';
import { Panel } from '../Panel';
import { ProgressBar } from '../ProgressBar';
import { RoundButton } from '../RoundButton';
import { SmallTag } from '../SmallTag';
import { WordButton } from '../WordButton';

const BAR_TONES = { active: 'primary', achieved: 'success', archived: 'outline' } as const;

interface GoalCardProps {
  goal: Goal;
  onOpen: (sheet: { name: 'form' | 'options'; id: string }) => void;
}

export const GoalCard = memo(function GoalCard({ goal, onOpen }: GoalCardProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const addingOne = useAddingOne();
  const { id, title, unit, deadline, state } = goal;
  const percent = progressPercent(goal);

  return (
    <Panel testID="goal-card">
      <View style={[styles.row, styles.heading]}>
        <Pressable
          role="button"
          onPress={() => onOpen({ name: 'form', id })}
          style={({ pressed }) => [styles.title, pressed && styles.held]}
        >
          <Text variant="titleMedium" numberOfLines={3}>
            {title}
          </Text>
        </Pressable>
        <RoundButton
          icon="dots-vertical"
          size={20}
          color={palette.onSurfaceVariant}
          label={t('todos.options', { name: title })}
          onPress={() => onOpen({ name: 'options', id })}
        />
      </View>
      <View style={styles.row}>
        <Text variant="bodyMedium" style={[styles.wide, { color: palette.onSurfaceVariant }]}>
          {`${amountLabel(goal.current)} / ${amountLabel(goal.target)} ${unit}`.trimEnd()}
        </Text>
        <Text variant="labelLarge">{`${percent}%`}</Text>
      </View>
      {/* The key stops a reused row from sliding from another goal's value. */}
      <ProgressBar
        key={id}
        label={title}
        fraction={percent / 100}
        color={palette[BAR_TONES[state]]}
        style={styles.bar}
      />
      <View style={styles.row}>
        <View style={[styles.wide, styles.tags]}>
          <SmallTag
            text={t(`goals.states.${state}`)}
            {...(state === 'achieved' && { icon: 'check', tone: 'success' })}
          />
          {deadline !== null && <DueTag day={deadline} isOpen={state === 'active'} />}
        </View>
        {state !== 'archived' && (
          <WordButton mode="contained-tonal" label={t('goals.addOne')} onPress={() => addingOne.mutate(id)} />
        )}
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  heading: { alignItems: 'flex-start', marginTop: -10, marginEnd: -12, marginBottom: -4 },
  title: { flex: 1, paddingVertical: 12 },
  held: { opacity: 0.5 },
  wide: { flex: 1 },
  bar: { marginTop: 6, marginBottom: 10 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

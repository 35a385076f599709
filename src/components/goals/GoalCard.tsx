import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useAddingOne } from '../../hooks/useGoals';
import { amountLabel } from '../../i18n/amounts';
import type { Goal } from '../../model/entities';
import { progressPercent } from '../../model/goals';
import { useMotionMs } from '../../theme/motion';
import { usePalette } from '../../theme/themes';
import { DueTag } from '../DueTag';
import { Panel } from '../Panel';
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
  const transitionDuration = useMotionMs();
  const addingOne = useAddingOne();
  const { id, title, unit, deadline, state } = goal;
  const percent = progressPercent(goal);
  const fill = { width: `${percent}%`, backgroundColor: palette[BAR_TONES[state]] } as const;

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
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: palette.outlineVariant }]}
      >
        {/* The key stops a reused row from sliding from another goal's value. */}
        <Animated.View
          key={id}
          style={[styles.wide, fill, { transitionProperty: 'width', transitionDuration }]}
        />
      </View>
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
  track: { height: 8, marginTop: 6, marginBottom: 10, borderRadius: 4, overflow: 'hidden' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useGoalEntries } from '../../hooks/useGoals';
import { amountLabel } from '../../i18n/amounts';
import { momentLabel } from '../../i18n/dates';
import type { Goal } from '../../model/entities';
import { usePalette } from '../../theme/themes';
import { BottomSheet } from '../BottomSheet';
import { LoadFailure } from '../PagedList';
import { WordButton } from '../WordButton';

/** A sheet renders all that it is given, so a long history comes in steps. */
const ENTRIES_PER_STEP = 50;

export function GoalHistory({ goal, onClose }: { goal: Goal; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const muted = { color: usePalette().onSurfaceVariant };
  const { data: entries, error, refetch } = useGoalEntries(goal.id);
  const [shown, setShown] = useState(ENTRIES_PER_STEP);
  return (
    <BottomSheet
      title={t('goals.history')}
      onClose={onClose}
      buttons={<WordButton mode="contained" label={t('common.done')} onPress={onClose} />}
    >
      {error && <LoadFailure failure={error} onRetry={refetch} />}
      {entries?.length === 0 && (
        <Text variant="bodyMedium" style={muted}>
          {t('goals.historyEmpty')}
        </Text>
      )}
      {entries?.slice(0, shown).map(({ id, delta, at }) => (
        <View key={id} accessible testID="goal-entry" style={styles.entry}>
          <Text variant="bodyLarge" style={styles.delta}>
            {`${delta < 0 ? '−' : '+'}${amountLabel(Math.abs(delta))}`}
          </Text>
          <Text variant="bodyMedium" style={muted}>
            {momentLabel(at)}
          </Text>
        </View>
      ))}
      {entries?.[shown] && (
        <WordButton label={t('goals.historyMore')} onPress={() => setShown(shown + ENTRIES_PER_STEP)} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  delta: { flex: 1 },
});

import { isEqual } from 'es-toolkit/predicate';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { alarmClock } from '../../device/alarms';
import { useReminder, useReminderRemoval, useReminderSaving } from '../../hooks/useReminders';
import { useToday } from '../../hooks/useToday';
import { explainFailure } from '../../i18n/failures';
import { REPEATS, type Reminder } from '../../model/entities';
import type { ReminderOwner } from '../../model/reminders';
import { choiceOf, suggestedChoice, type TimingChoice } from '../../model/repeats';
import { showFailure } from '../../store/notices';
import { usePalette } from '../../theme/themes';
import { BottomSheet } from '../BottomSheet';
import { DateField } from '../DateField';
import { FormSheet } from '../FormSheet';
import { LoadFailure } from '../PagedList';
import { PillChip } from '../PillChip';
import { SheetRow } from '../SheetRow';

interface ReminderSheetProps {
  /** The note or to-do item, which must already be in the database. */
  owner: ReminderOwner;
  onClose: () => void;
}

function ReminderForm({
  owner,
  stored,
  onClose,
}: ReminderSheetProps & { stored: Reminder | null }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const saving = useReminderSaving(owner);
  const removal = useReminderRemoval();
  const [before] = useState(stored);
  const [initial] = useState(() => (before ? choiceOf(before) : suggestedChoice(Date.now())));
  const [choice, setChoice] = useState(initial);
  const change = (part: Partial<TimingChoice>): void => setChoice((latest) => ({ ...latest, ...part }));
  const failure = saving.error && saving.variables === choice ? explainFailure(saving.error) : undefined;
  const isDayPast = choice.day < useToday();
  const [dayFailure, timeFailure] = isDayPast ? [failure, undefined] : [undefined, failure];
  const { openExactAlarmSettings } = alarmClock;

  return (
    <FormSheet
      title={t('reminder.title')}
      isEdited={!isEqual(choice, initial)}
      isSaving={saving.isPending}
      onSave={() => choice.day && choice.time && saving.mutate(choice, { onSuccess: () => onClose() })}
      onClose={onClose}
    >
      <DateField
        mode="date"
        label={t('reminder.date')}
        initialValue={initial.day}
        onChange={(day = '') => change({ day })}
        error={choice.day ? dayFailure : t('refusals.required')}
      />
      <DateField
        mode="time"
        label={t('reminder.time')}
        initialValue={initial.time}
        onChange={(time = '') => change({ time })}
        error={choice.time ? timeFailure : t('refusals.required')}
      />
      <Text variant="labelLarge" aria-hidden style={[styles.label, { color: palette.onSurfaceVariant }]}>
        {t('reminder.repeat')}
      </Text>
      <View role="group" aria-label={t('reminder.repeat')} style={styles.repeats}>
        {REPEATS.map((repeat) => (
          <PillChip
            key={repeat}
            label={t(`reminder.repeats.${repeat}`)}
            isOn={repeat === choice.repeat}
            onPress={() => change({ repeat })}
          />
        ))}
      </View>
      {openExactAlarmSettings && (
        <SheetRow
          role="button"
          icon="alarm-check"
          label={t('reminder.allowExact')}
          onPress={() => openExactAlarmSettings().catch(showFailure)}
        />
      )}
      {before && (
        <SheetRow
          role="button"
          icon="bell-off-outline"
          label={t('reminder.remove')}
          isDestructive
          onPress={() => removal.mutate(owner, { onSuccess: () => onClose() })}
        />
      )}
    </FormSheet>
  );
}

/** Sets, changes or removes the reminder of a note or a to-do item. */
export default function ReminderSheet(props: ReminderSheetProps): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useReminder(props.owner);
  if (data !== undefined) return <ReminderForm {...props} stored={data} />;
  return (
    error && (
      <BottomSheet title={t('reminder.title')} onClose={props.onClose}>
        <LoadFailure failure={error} onRetry={refetch} />
      </BottomSheet>
    )
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 6 },
  repeats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});

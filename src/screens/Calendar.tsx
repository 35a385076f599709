import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ADD_BUTTON_CLEARANCE, AddButton } from '../components/AddButton';
import { MonthGrid } from '../components/calendar/MonthGrid';
import { duePlan, PlanPreview, reminderPlan, type Plan } from '../components/calendar/PlanPreview';
import { EmptyNotice } from '../components/EmptyNotice';
import { NotePreview } from '../components/notes/NotePreview';
import { LoadFailure } from '../components/PagedList';
import { GroupLabel } from '../components/Panel';
import { TitleBar } from '../components/ScreenFrame';
import { WordButton } from '../components/WordButton';
import { useDayNotes, useDayPlans, useMonthDots } from '../hooks/useCalendar';
import { useNoteOpener, useNoteStarter } from '../hooks/useEditing';
import { useFolders } from '../hooks/useFolders';
import { fullDayLabel } from '../i18n/dates';
import { dayOf } from '../model/days';
import type { NoteSummary } from '../model/noteSummary';
import type { ReminderTarget } from '../model/reminders';
import type { InnerScreen } from '../navigation/routes';

export default function Calendar({ navigation }: InnerScreen<'Calendar'>): ReactNode {
  const { t } = useTranslation();
  const [day, setDay] = useState(() => dayOf(Date.now()));
  const dots = useMonthDots(day);
  const plans = useDayPlans(day);
  const notes = useDayNotes(day);
  const folders = useFolders();
  const openNote = useNoteOpener();
  const startNote = useNoteStarter();

  const open = ({ kind, id }: ReminderTarget): void =>
    kind === 'note' ? openNote(id) : navigation.navigate('TodoList', { id });
  const renderRow = ({ item }: { item: Plan | NoteSummary }): ReactElement =>
    'target' in item ? (
      <PlanPreview {...item} onOpen={open} />
    ) : (
      <NotePreview
        {...item}
        title={item.shownTitle}
        folder={folders?.find(({ id }) => id === item.folderId)}
        onOpen={openNote}
      />
    );

  const failure = dots.error ?? plans.error ?? notes.failure;
  const retry = (): void => [dots.refetch, plans.refetch, notes.retry].forEach((read) => read());
  const rows = plans.data &&
    notes.items && [
      ...plans.data.reminders.map(reminderPlan),
      ...plans.data.dueItems.map(duePlan),
      ...notes.items,
    ];
  const whenEmpty = failure ? (
    <LoadFailure failure={failure} onRetry={retry} />
  ) : (
    rows && (
      <EmptyNotice
        isCompact
        icon="calendar-blank-outline"
        title={t('calendar.empty')}
        hint={t('calendar.emptyHint')}
      />
    )
  );

  return (
    <>
      <TitleBar title={t('sections.Calendar')}>
        <WordButton label={t('calendar.today')} onPress={() => setDay(dayOf(Date.now()))} />
      </TitleBar>
      <FlatList
        data={failure ? [] : rows}
        renderItem={renderRow}
        onEndReached={notes.loadMore}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={
          <>
            <MonthGrid day={day} dots={dots.data} onChoose={setDay} />
            <GroupLabel>{fullDayLabel(day)}</GroupLabel>
          </>
        }
        ListEmptyComponent={whenEmpty}
      />
      <AddButton label={t('home.newNote')} onPress={() => startNote({ calendarDate: day })} />
    </>
  );
}

const styles = StyleSheet.create({ rows: { paddingBottom: ADD_BUTTON_CLEARANCE } });

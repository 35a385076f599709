import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { alarmClock } from '../device/alarms';
import { useSchedule } from '../hooks/useSchedule';
import { i18n } from '../i18n';
import type { ReminderTarget } from '../model/reminders';
import { useNotebook } from '../store/notebook';
import { showFailure, showNotice } from '../store/notices';
import type { OuterScreen } from './routes';

/** Keeps reminders scheduled, and opens the note or list of one that is tapped. */
export default function ReminderWatch(): null {
  const { editor } = useNotebook();
  const navigation = useNavigation<OuterScreen<'Workspace'>['navigation']>();
  // A recording or drawing belongs to the note under it, so a tap waits until its screen has closed.
  const isUncovered = useIsFocused();
  const [tapped, setTapped] = useState<ReminderTarget>();
  useSchedule();

  useEffect(
    () =>
      alarmClock.listen({
        onTap: setTapped,
        onRing: ({ title, target }) =>
          showNotice(i18n.t('reminder.ringing', { title }), {
            label: i18n.t('reminder.open'),
            onPress: () => setTapped(target),
          }),
      }),
    [],
  );

  useEffect(() => {
    if (!tapped || !isUncovered) return;
    setTapped(undefined);
    const { kind, id } = tapped;
    const showList = (): void =>
      navigation.navigate('Workspace', { screen: 'TodoList', params: { id }, pop: true });
    (kind === 'note' ? editor.open(id) : editor.leave().then(showList)).catch(showFailure);
  }, [tapped, isUncovered, editor, navigation]);

  return null;
}

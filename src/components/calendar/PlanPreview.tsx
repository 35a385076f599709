import type { ReactNode } from 'react';
import type { DueItem } from '../../db/calendarReads';
import { i18n } from '../../i18n';
import { clockLabel } from '../../i18n/dates';
import type { Alarm, ReminderTarget } from '../../model/reminders';
import type { Dot } from '../../services/calendar';
import type { IconName } from '../../theme/ThemeRoot';
import { LinkPanel } from '../LinkPanel';
import { DOT_TONES } from './MonthGrid';

/** A reminder or a due item as a day lists it. */
export interface Plan {
  id: string;
  dot: Dot;
  icon: IconName;
  title: string;
  details: string[];
  target: ReminderTarget;
}

export function reminderPlan({ id, title, fireAt, repeat, target }: Alarm): Plan {
  const details = [
    clockLabel(fireAt),
    i18n.t(repeat === 'none' ? 'reminder.title' : `reminder.repeats.${repeat}`),
  ];
  return { id: `reminder ${id}`, dot: 'reminders', icon: 'bell-outline', title, details, target };
}

export function duePlan({ id, text, done, listId, listTitle }: DueItem): Plan {
  return {
    id: `due ${id}`,
    dot: 'due',
    icon: done ? 'check-circle' : 'calendar-check-outline',
    title: text,
    details: [i18n.t(done ? 'calendar.done' : 'calendar.due'), listTitle],
    target: { kind: 'todoList', id: listId },
  };
}

interface PlanPreviewProps extends Plan {
  onOpen: (target: ReminderTarget) => void;
}

export function PlanPreview({ dot, icon, title, details, target, onOpen }: PlanPreviewProps): ReactNode {
  return (
    <LinkPanel
      testID="plan-preview"
      icon={icon}
      tone={DOT_TONES[dot]}
      title={title || i18n.t('note.untitled')}
      detail={details.join(' · ')}
      onPress={() => onOpen(target)}
    />
  );
}

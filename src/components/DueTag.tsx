import type { ReactNode } from 'react';
import { useToday } from '../hooks/useToday';
import { i18n } from '../i18n';
import { dayLabel } from '../i18n/dates';
import type { Day } from '../model/entities';
import { SmallTag } from './SmallTag';

/** A due date or deadline. It turns red once the day has passed with the work still open. */
export function DueTag({ day, isOpen }: { day: Day; isOpen: boolean }): ReactNode {
  const isOverdue = day < useToday() && isOpen;
  return (
    <SmallTag
      icon="calendar-blank-outline"
      tone={isOverdue ? 'error' : undefined}
      text={i18n.t(isOverdue ? 'todos.overdue' : 'todos.due', { day: dayLabel(day) })}
    />
  );
}

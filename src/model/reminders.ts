import type { Timing } from './repeats';

/** What a reminder is set on. */
export interface ReminderOwner {
  kind: 'note' | 'todoItem';
  id: string;
}

/** What a tap on a reminder opens. */
export interface ReminderTarget {
  kind: 'note' | 'todoList';
  id: string;
}

/** Something that rings, with the words that it shows. */
export interface Alarm extends Timing {
  id: string;
  title: string;
  body: string;
  target: ReminderTarget;
}

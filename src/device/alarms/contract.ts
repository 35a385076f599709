import type { Alarm, ReminderTarget } from '../../model/reminders';

export interface AlarmListeners {
  /** Also hears the tap that started the app. */
  onTap(target: ReminderTarget): void;
  /** Asks the app to show an alarm itself, where the system may not. */
  onRing(alarm: Alarm): void;
}

/** The system's schedule of local notifications. */
export interface AlarmClock {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, unless it has been answered for good. */
  askPermission(): Promise<void>;
  pendingIds(): Promise<string[]>;
  /** Replaces any alarm with its id. One that repeats starts at its next match, whatever its anchor's date. */
  set(alarm: Alarm): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Returns a function that stops listening. */
  listen(listeners: AlarmListeners): () => void;
  /** Present where alarms may ring late until the user allows exact ones. */
  openExactAlarmSettings?: () => Promise<void>;
}

import type { Alarm } from '../../model/reminders';
import { nextOccurrence } from '../../model/repeats';
import type { AlarmClock, AlarmListeners } from './contract';

/** The clock is polled, because a long timer overflows, and stands still while the computer sleeps. */
const POLL_MS = 1000;

const pending = new Map<string, Alarm>();

function ringWhatIsDue({ onTap, onRing }: AlarmListeners): void {
  const now = Date.now();
  for (const alarm of [...pending.values()].filter(({ fireAt }) => fireAt <= now)) {
    const fireAt = nextOccurrence(alarm, now);
    if (fireAt) pending.set(alarm.id, { ...alarm, fireAt });
    else pending.delete(alarm.id);

    onRing(alarm);
    if (Notification.permission !== 'granted') continue;
    const notification = new Notification(alarm.title, { body: alarm.body, requireInteraction: true });
    notification.onclick = () => {
      window.focus();
      notification.close();
      onTap(alarm.target);
    };
  }
}

/** A browser schedules nothing for a page, so alarms ring only while it is open. */
export const alarmClock: AlarmClock = {
  isAllowed: async () => Notification.permission === 'granted',
  askPermission: async () => void (await Notification.requestPermission()),
  pendingIds: async () => [...pending.keys()],
  set: async (alarm) => void pending.set(alarm.id, alarm),
  cancel: async (id) => void pending.delete(id),
  listen(listeners) {
    const timer = setInterval(() => ringWhatIsDue(listeners), POLL_MS);
    return () => clearInterval(timer);
  },
};

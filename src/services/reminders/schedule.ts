import type { Sql } from '../../db/driver/contract';
import { listAlarms } from '../../db/reminderTable';
import type { AlarmClock } from '../../device/alarms/contract';
import type { Instant } from '../../model/entities';
import { oneAtATime } from '../../model/oneAtATime';
import type { Alarm } from '../../model/reminders';
import { justDueIds, LATEST_DELIVERY_MS, planAlarms } from './plan';

interface AlarmWording {
  untitled: string;
  runningOut: string;
}

interface ScheduleStatus {
  nextAt: Instant | undefined;
  /** A reminder is waiting, and the system will not show it. */
  isSilenced: boolean;
}

const wordsOf = ({ title, body }: Alarm): string => `${title}\n${body}`;

/** The system's notifications, which only ever follow the database. */
export class ReminderSchedule {
  /** The words of each alarm that the system holds, by id. They are unknown until this run has set it. */
  private held: Map<string, string | undefined> | undefined;
  private wasAllowed = true;
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly sql: Sql,
    private readonly clock: AlarmClock,
    private readonly wording: AlarmWording,
  ) {}

  /** Makes the next `reconcile` set every alarm anew. Android goes on listing alarms that it has dropped. */
  distrust(): void {
    void this.inTurn(async () => (this.held = undefined));
  }

  /** Brings the system's schedule in line with the database, changing only what differs. */
  reconcile(): Promise<ScheduleStatus> {
    return this.inTurn(async () => {
      const now = Date.now();
      const reminders = await listAlarms(this.sql, now - LATEST_DELIVERY_MS);
      const wanted = planAlarms(reminders, now, this.wording.runningOut);
      const isAllowed = wanted.length === 0 || (await this.clock.isAllowed());
      if (isAllowed !== this.wasAllowed) this.held = undefined;
      this.wasAllowed = isAllowed;
      try {
        await this.apply(wanted, justDueIds(reminders, now));
      } catch (failure) {
        // iOS may refuse alarms from an app that cannot show them, and the banner already says so.
        if (isAllowed) throw failure;
      }
      return { nextAt: wanted[0]?.fireAt, isSilenced: !isAllowed };
    });
  }

  private async apply(wanted: Alarm[], justDue: string[]): Promise<void> {
    const held = (this.held ??= new Map((await this.clock.pendingIds()).map((id) => [id, undefined])));
    const kept = new Set([...wanted.map(({ id }) => id), ...justDue]);
    for (const id of [...held.keys()].filter((heldId) => !kept.has(heldId))) {
      await this.clock.cancel(id);
      held.delete(id);
    }
    for (const alarm of wanted) {
      const isOnItsWay = justDue.includes(alarm.id) && held.has(alarm.id);
      const words = held.get(alarm.id);
      if (words === undefined ? isOnItsWay : words === wordsOf(alarm)) continue;
      await this.clock.set({ ...alarm, title: alarm.title || this.wording.untitled });
      held.set(alarm.id, wordsOf(alarm));
    }
  }
}

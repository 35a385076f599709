import { lightFormat } from 'date-fns/lightFormat';
import { reinstall, scheduleNotificationAsync, system } from 'expo-notifications';
import fc from 'fast-check';
import { Platform } from 'react-native';
import type { Database } from '../src/db/driver/contract';
import { eraseNotes, trashNote, untrashNote } from '../src/db/noteFiling';
import { listNotes } from '../src/db/noteReads';
import { advanceReminders, cancelReminders, readReminder, writeReminder } from '../src/db/reminderTable';
import { tickTodoItem } from '../src/db/todoItemTable';
import { trashTodoList } from '../src/db/todoListTable';
import { eraseTodoLists } from '../src/db/trashTable';
import { deleteUndoably } from '../src/db/undoableDelete';
import { alarmClock } from '../src/device/alarms';
import { BLANK_BODY } from '../src/document/nodes';
import { choiceOf } from '../src/model/repeats';
import { loadBackupData } from '../src/services/backup/load';
import { ReminderSchedule } from '../src/services/reminders/schedule';
import { freshNotebook } from './support/notebook';
import { remind, writeList, writeRemindedNote } from './support/planning';
import { writeTextNote } from './support/textNote';
import { setTimeZone } from './support/timeZone';

const DAY = 86_400_000;
const NOTE = { kind: 'note', id: 'Pills' } as const;
const ITEM = { kind: 'todoItem', id: 'Rent' } as const;

let db: Database;
let schedule: ReminderSchedule;
let now: number;

const local = (instant: number) => lightFormat(instant, "yyyy-MM-dd'T'HH:mm");
const rings = () => system.shown.map(({ date }) => local(date));

/** Time goes by with no help from the app. */
async function waitUntil(moment: string | number) {
  now = new Date(moment).getTime();
  await system.deliverUntil(now);
}

async function launch() {
  schedule = new ReminderSchedule(db, alarmClock, { untitled: 'Reminder', runningOut: 'Open the app' });
  await schedule.reconcile();
  await advanceReminders(db, now);
}

async function newPhone(zone = 'Europe/Berlin') {
  reinstall();
  system.permission = 'granted';
  setTimeZone(zone);
  await waitUntil('2027-01-10T12:00');
  db = await freshNotebook();
}

beforeAll(() => void jest.spyOn(Date, 'now').mockImplementation(() => now));
beforeEach(() => newPhone());

describe('with the app closed, a reminder rings', () => {
  it.each([
    ['once', 'none', ['2027-01-10T12:02']],
    ['daily', 'daily', ['2027-01-10T21:00', '2027-01-11T21:00', '2027-01-12T21:00']],
    ['weekly', 'weekly', ['2027-01-17T08:00', '2027-01-24T08:00', '2027-01-31T08:00']],
    ['monthly', 'monthly', ['2027-01-28T08:00', '2027-02-28T08:00', '2027-03-28T08:00']],
    ['not before its first date', 'weekly', ['2027-02-06T08:00', '2027-02-13T08:00']],
    ['at its time in summer', 'daily', ['2027-03-27T07:30', '2027-03-28T07:30', '2027-03-29T07:30']],
    ['after a skipped hour', 'daily', ['2027-03-27T02:30', '2027-03-28T03:30', '2027-03-29T02:30']],
    ['once in a repeated hour', 'daily', ['2027-10-30T02:30', '2027-10-31T02:30', '2027-11-01T02:30']],
    ['on the 29th', 'monthly', ['2027-01-29T09:00', '2027-02-28T09:00', '2027-03-29T09:00']],
    ['on the 30th in a leap year', 'monthly', ['2028-01-30T09:00', '2028-02-29T09:00', '2028-03-30T09:00']],
    [
      'on the 31st',
      'monthly',
      ['2027-01-31T09:00', '2027-02-28T09:00', '2027-03-31T09:00', '2027-04-30T09:00'],
    ],
  ] as const)('%s', async (_name, repeat, expected) => {
    await writeRemindedNote(db, 'Pills', expected[0], repeat);
    await launch();
    await waitUntil(expected.at(-1));
    expect(rings()).toEqual(expected);
  });

  it('every day for a year', async () => {
    await writeRemindedNote(db, 'Pills', '2027-01-11T07:30', 'daily');
    await launch();
    await waitUntil('2028-01-10T12:00');
    expect(rings().map((ring) => ring.slice(11))).toEqual(Array(365).fill('07:30'));
  });
});

it('rings on exactly the days that its rule names, wherever and whenever the app is opened', async () => {
  const zones = ['America/New_York', 'Australia/Lord_Howe', 'America/Santiago', 'Pacific/Pago_Pago'];
  const cases = fc.record({
    zone: fc.constantFrom(...zones),
    repeat: fc.constantFrom('daily', 'weekly', 'monthly'),
    start: fc.integer({ min: 11, max: 31 }),
    time: fc.constantFrom('04:00', '12:00', '23:59'),
    hoursAway: fc.array(fc.integer({ min: 1, max: 50 * 24 }), { minLength: 8, maxLength: 16 }),
  });
  const property = fc.asyncProperty(cases, async ({ zone, repeat, start, time, hoursAway }) => {
    await newPhone(zone);
    await writeRemindedNote(db, 'Pills', `2027-01-${start}T${time}`, repeat);
    for (const hours of hoursAway) {
      await launch();
      await waitUntil(now + hours * 3_600_000);
    }
    const days = Array.from({ length: 900 }, (_, index) => new Date(Date.UTC(2027, 0, start + index)));
    const isNamed = (day: Date, index: number) => {
      const endsShortMonth = day.getUTCDate() < start && new Date(+day + DAY).getUTCDate() === 1;
      return { daily: true, weekly: index % 7 === 0, monthly: day.getUTCDate() === start || endsShortMonth }[
        repeat
      ];
    };
    const moments = days.filter(isNamed).map((day) => day.toISOString().slice(0, 11) + time);
    expect(rings()).toEqual(moments.filter((moment) => Date.parse(moment) <= now));
  });
  await fc.assert(property, { seed: 6, numRuns: 60 });
});

it('keeps a repeat at its clock time in a new time zone, and a single reminder at its instant', async () => {
  await writeRemindedNote(db, 'Call', '2027-01-11T16:00');
  await writeRemindedNote(db, 'Pills', '2027-01-11T07:30', 'daily');
  await launch();
  setTimeZone('America/New_York');
  await schedule.reconcile();
  await advanceReminders(db, now);
  const expected = ['2027-01-11T07:30', '2027-01-11T10:00'];
  expect((await listNotes(db)).map(({ remindAt }) => local(remindAt))).toEqual(expected);
  await waitUntil('2027-01-11T23:00');
  expect(rings()).toEqual(expected);
});

it('rings all of 150 reminders, and asks to be opened before it runs out', async () => {
  const moments = Array.from({ length: 150 }, (_, index) => local(now + ((index + 1) * DAY) / 4));
  for (const moment of [...moments].reverse()) await writeRemindedNote(db, moment, moment);
  for (const lastHeld of [59, 119, 149]) {
    await launch();
    await waitUntil(moments[lastHeld]);
  }
  expect(rings()).toEqual(moments);
  const warnings = system.shown.filter(({ request }) => request.content.body === 'Open the app');
  expect(warnings.map(({ request }) => request.content.title)).toEqual([moments[59], moments[119]]);
});

it('says so when more repeats are set than the system holds, and takes turns as the app is opened', async () => {
  const moments = Array.from({ length: 70 }, (_, index) => local(now + (index + 1) * 60_000));
  for (const moment of moments) await writeRemindedNote(db, moment, moment, 'daily');
  await launch();
  await waitUntil(moments[59]);
  expect(system.shown.at(-1).request.content.body).toBe('Open the app');
  await launch();
  await waitUntil(moments[49].replace('01-10', '01-11'));
  expect(rings()).toEqual([
    ...moments,
    ...moments.slice(0, 50).map((moment) => moment.replace('01-10', '01-11')),
  ]);
});

describe('a reminder stays silent once', () => {
  it.each([
    ['its note is trashed', NOTE, () => trashNote(db, 'Pills', now)],
    ['its note is purged', NOTE, () => db.transaction((tx) => eraseNotes(tx, ['Pills']))],
    ['it is removed', NOTE, () => cancelReminders(db, NOTE, now)],
    ['its item is ticked', ITEM, () => tickTodoItem(db, { id: 'Rent', done: true }, now)],
    ['its item is deleted', ITEM, () => deleteUndoably(db, 'todoItems', 'Rent')],
    ['its list is trashed', ITEM, () => trashTodoList(db, 'Bills', now)],
    ['its list is purged', ITEM, () => eraseTodoLists(db, ['Bills'])],
  ])('%s', async (_name, owner, silence) => {
    await writeTextNote(db, 'Pills');
    await writeList(db, 'Bills', ['Rent']);
    await remind(db, owner, '2027-01-10T12:02', 'daily');
    await launch();
    await waitUntil('2027-01-10T12:03');
    await silence();
    await schedule.reconcile();
    await waitUntil('2027-02-01T00:00');
    expect(rings()).toEqual(['2027-01-10T12:02']);
  });
});

it('rings only what is still ahead after a note leaves Trash', async () => {
  const notes = { Past: '2027-01-10T12:02', Ahead: '2027-01-12T09:00' };
  for (const [title, moment] of Object.entries(notes)) {
    await writeRemindedNote(db, title, moment);
    await trashNote(db, title, now);
  }
  await launch();
  await waitUntil('2027-01-10T12:10');
  for (const title of Object.keys(notes)) await untrashNote(db, title);
  await schedule.reconcile();
  await waitUntil('2027-02-01T00:00');
  expect(rings()).toEqual([notes.Ahead]);
});

it('rings what is still ahead in an old backup, and nothing that it missed', async () => {
  const reminders = [
    ['2026-12-01T09:00', 'none', 'scheduled'],
    ['2026-10-31T08:00', 'monthly', 'scheduled'],
    ['2027-01-20T09:00', 'none', 'scheduled'],
    ['2027-01-21T09:00', 'daily', 'cancelled'],
  ].map(([moment, repeat, state]) => ({
    id: moment,
    noteId: 'Pills',
    fireAt: new Date(moment).toISOString(),
    repeat,
    state,
  }));
  const createdAt = '2026-10-01T00:00:00Z';
  const notes = [{ id: 'Pills', bodyJson: JSON.stringify(BLANK_BODY), createdAt, updatedAt: createdAt }];
  await launch();
  await loadBackupData(db, { notes, reminders }, now);
  await schedule.reconcile();
  await waitUntil('2027-02-01T00:00');
  expect(rings()).toEqual(['2027-01-20T09:00', '2027-01-31T08:00']);
});

it.each(['none', 'daily'] as const)('leaves alone an alarm that is late: repeat %s', async (repeat) => {
  await writeRemindedNote(db, 'Pills', '2027-01-10T12:02', repeat);
  await launch();
  now = Date.parse('2027-01-10T12:05');
  await launch();
  await launch();
  await waitUntil('2027-01-10T12:10');
  expect(rings()).toHaveLength(1);
});

it('sets its alarms again after the app was force-stopped', async () => {
  await writeRemindedNote(db, 'Pills', '2027-01-10T21:00', 'daily');
  await launch();
  system.forceStop();
  await launch();
  await waitUntil('2027-01-10T21:00');
  expect(rings()).toHaveLength(1);
});

it('sets nothing when nothing changed, and follows a new title or time', async () => {
  await writeRemindedNote(db, 'Pills', '2027-01-10T21:00');
  await launch();
  scheduleNotificationAsync.mockClear();
  await schedule.reconcile();
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(await advanceReminders(db, now)).toBe(false);

  await remind(db, NOTE, '2027-01-10T22:00');
  await schedule.reconcile();
  await writeTextNote(db, 'Vitamins', 'Two', { id: 'Pills' });
  await schedule.reconcile();
  await waitUntil('2027-01-11T00:00');
  expect(rings()).toEqual(['2027-01-10T22:00']);
  expect(system.shown[0].request.content).toMatchObject({ title: 'Vitamins', body: 'Two' });
});

it("counts as silenced when only Android's channel is off", async () => {
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  await writeRemindedNote(db, 'Pills', '2027-01-10T21:00');
  await launch();
  const [{ request }] = system.pending.values();
  system.channels.get(request.trigger.channelId).importance = 2;
  expect(await schedule.reconcile()).toMatchObject({ isSilenced: true });
  android.restore();
});

it.each(['11:59', '12:00'])('refuses %s at noon, and keeps the reminder that was set', async (time) => {
  await writeRemindedNote(db, 'Pills', '2027-01-10T21:00');
  const choice = { day: '2027-01-10', time, repeat: 'daily' } as const;
  await expect(writeReminder(db, { id: 'new', owner: NOTE, choice }, now)).rejects.toThrow('reminderInPast');
  expect(await readReminder(db, NOTE)).toMatchObject({ anchor: '2027-01-10T21:00' });
});

it('refuses a time whose year a backup could not write', async () => {
  setTimeZone('America/New_York');
  const choice = { day: '9999-12-31', time: '23:00', repeat: 'none' } as const;
  await expect(writeReminder(db, { id: 'new', owner: NOTE, choice }, now)).rejects.toThrow('reminderTooFar');
});

it('stays on the 31st when its time is changed in February', async () => {
  await writeRemindedNote(db, 'Pills', '2027-01-31T09:00', 'monthly');
  await waitUntil('2027-02-10T12:00');
  await launch();
  const choice = { ...choiceOf(await readReminder(db, NOTE)), time: '10:00' };
  await writeReminder(db, { id: 'new', owner: NOTE, choice }, now);
  await schedule.reconcile();
  await waitUntil('2027-04-01T00:00');
  expect(rings()).toEqual(['2027-02-28T10:00', '2027-03-31T10:00']);
});

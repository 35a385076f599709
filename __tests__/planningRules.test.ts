import fc from 'fast-check';
import { listDayNotes } from '../src/db/calendarReads';
import type { Database } from '../src/db/driver/contract';
import { addOneToGoal, createGoal, listGoalEntries, listGoals, reviseGoal } from '../src/db/goalTable';
import { trashNote } from '../src/db/noteFiling';
import { writeNote } from '../src/db/noteWrites';
import { appendTodoItem, listTodoItems, moveTodoItem, reviseTodoItem } from '../src/db/todoItemTable';
import { trashTodoList } from '../src/db/todoListTable';
import { deleteUndoably } from '../src/db/undoableDelete';
import { newId } from '../src/device/ids';
import { BLANK_BODY } from '../src/document/nodes';
import { parseAmount } from '../src/model/amounts';
import { progressPercent, readGoal, typedGoal } from '../src/model/goals';
import { dueDay, dueInstant } from '../src/model/todos';
import { dayPlans, monthDots } from '../src/services/calendar';
import { freshNotebook } from './support/notebook';
import { remind, writeList } from './support/planning';
import { setTimeZone } from './support/timeZone';

let db: Database;
beforeEach(async () => void (db = await freshNotebook()));

describe.each(['Pacific/Pago_Pago', 'Pacific/Tongatapu', 'America/Havana'])('the calendar in %s', (zone) => {
  const write = (id: string, moment: string, calendarDate?: string) =>
    writeNote(db, { id, title: id, body: BLANK_BODY, calendarDate }, Date.parse(moment));
  const dotted = async (day: string) =>
    Object.entries(await monthDots(db, day)).flatMap(([each, dots]) =>
      dots[0] ? `${each.slice(8)} ${dots}` : [],
    );

  beforeEach(async () => {
    setTimeZone(zone);
    for (const moment of ['02-28T23:59', '03-01T00:00', '03-14T23:59', '04-01T00:00'])
      await write(moment, `2027-${moment}`);
    await write('Picnic', '2027-03-05T10:00', '2027-03-31');
    await remind(db, { kind: 'note', id: 'Picnic' }, '2027-01-31T23:59', 'monthly');
    await writeList(db, 'Bills', ['Rent']);
    await reviseTodoItem(db, { id: 'Rent', text: 'Rent', dueAt: dueInstant('2027-03-31', null) }, 1);
    await remind(db, { kind: 'todoItem', id: 'Rent' }, '2027-03-20T00:00');
  });

  it('puts each dot on its local day', async () => {
    expect(await dotted('2027-03-15')).toEqual([
      '01 notes',
      '14 notes',
      '20 reminders',
      '31 notes,reminders,due',
    ]);
    expect(await dotted('2027-04-15')).toEqual(['01 notes', '30 reminders']);
    expect(await dotted('2026-12-15')).toEqual([]);
  });

  it('lists something for each dot, and nothing without one', async () => {
    for (const [day, dots] of Object.entries(await monthDots(db, '2027-03-01'))) {
      const { reminders, dueItems: due } = await dayPlans(db, day);
      const listed = Object.entries({ notes: await listDayNotes(db, day), reminders, due });
      expect(listed.flatMap(([dot, items]) => items.map(() => dot))).toEqual(dots);
    }
  });

  it('leaves out what is in Trash', async () => {
    await trashNote(db, 'Picnic', 1);
    await trashTodoList(db, 'Bills', 1);
    expect(await dotted('2027-03-15')).toEqual(['01 notes', '14 notes']);
  });
});

it("pages through a day's notes", async () => {
  const ids = Array.from({ length: 50 }, (_, index) => `note ${index + 10}`);
  for (const id of ids)
    await writeNote(db, { id, title: id, body: BLANK_BODY, calendarDate: '2027-03-04' }, 1);
  const first = await listDayNotes(db, '2027-03-04');
  const second = await listDayNotes(db, '2027-03-04', first.at(-1));
  expect([...first, ...second].map(({ id }) => id)).toEqual(ids);
});

describe('a to-do item', () => {
  const add = (text: string) => appendTodoItem(db, { id: newId(), listId: 'Shop', text }, 1);
  const texts = async () => (await listTodoItems(db, 'Shop')).map(({ text }) => text);

  it('holds 1 to 500 characters', async () => {
    await writeList(db, 'Shop', []);
    await expect(add('  ')).rejects.toThrow('required');
    await expect(add('x'.repeat(501))).rejects.toThrow('tooLong');
    await add('🥕'.repeat(500));
    await add(' x ');
    expect(await texts()).toEqual(['🥕'.repeat(500), 'x']);
  });

  it('lands where it is moved to, also in a restored list without an order', async () => {
    let expected = [...'abcdef'];
    await writeList(db, 'Shop', expected);
    await db.run('UPDATE todoItems SET sortIndex = 0');
    const property = fc.asyncProperty(fc.constantFrom(...expected), fc.nat(5), async (id, to) => {
      await moveTodoItem(db, { id, listId: 'Shop', to }, 2);
      expected = expected.filter((other) => other !== id).toSpliced(to, 0, id);
      expect(await texts()).toEqual(expected);
    });
    await fc.assert(property, { seed: 6 });
  });

  it('comes back from a delete in its place, with its reminder', async () => {
    await writeList(db, 'Shop', ['Milk', 'Eggs', 'Tea']);
    await remind(db, { kind: 'todoItem', id: 'Eggs' }, '2099-01-01T09:00');
    const before = await listTodoItems(db, 'Shop');
    const undo = await deleteUndoably(db, 'todoItems', 'Eggs');
    expect(await texts()).toEqual(['Milk', 'Tea']);
    await undo();
    expect(await listTodoItems(db, 'Shop')).toEqual(before);
  });

  it.each(['America/Los_Angeles', 'Asia/Tokyo'])('stays due on its day after a flight to %s', (zone) => {
    setTimeZone('Europe/Berlin');
    const dueAt = dueInstant('2027-03-04', null);
    setTimeZone(zone);
    expect(dueDay({ dueAt })).toBe('2027-03-04');
  });
});

describe('a typed amount', () => {
  it.each([
    ['2,5', 2.5, 2.5],
    ['2.5', 2.5, 2.5],
    [' ,5 ', 0.5, 0.5],
    ['0,125', 0.125, 0.125],
    ['10,000', 10_000, 10],
    ['10.000', 10, 10_000],
    ['1,234.5', 1234.5, 1234.5],
    ['1.234,5', 1234.5, 1234.5],
    ['1\u202f234\u202f567', 1_234_567, 1_234_567],
    ['٢٫٥', 2.5, 2.5],
    ['１２', 12, 12],
  ])('"%s" is %d with a decimal point and %d with a decimal comma', (typed, withPoint, withComma) => {
    expect([parseAmount(typed, '.'), parseAmount(typed, ',')]).toEqual([withPoint, withComma]);
  });

  it.each([
    ['target', '', 'required'],
    ['target', '0', 'targetNotPositive'],
    ['target', '-3', 'targetNotPositive'],
    ['target', '9'.repeat(16), 'amountTooLarge'],
    ['current', '-1', 'amountNegative'],
    ...['ten', '.', '1,2,3', '1e3', '0x10', 'Infinity', '5 km'].map((typed) => [
      'current',
      typed,
      'notANumber',
    ]),
  ])('in %s is refused: "%s"', (field, typed, reason) => {
    const reading = readGoal({ title: 'Run', target: '5', unit: '', current: '', [field]: typed }, '.');
    expect(reading).toEqual({ faults: { [field]: expect.objectContaining({ reason }) } });
  });

  it('is read back as the form showed it', () => {
    const property = fc.property(
      fc.integer({ min: 1 }),
      fc.nat(6),
      fc.constantFrom('.', ','),
      (digits, decimals, mark) => {
        const goal = { title: 'Run', target: digits / 10 ** decimals, unit: '', current: 1.125 };
        expect(readGoal(typedGoal(goal, mark), mark).values).toEqual(goal);
      },
    );
    fc.assert(property, { seed: 6 });
  });
});

describe('a goal', () => {
  const occasion = () => ({ now: 2, entryId: newId() });
  const stateAfter = async (change: object) => {
    await reviseGoal(db, 'run', () => change, occasion());
    return (await listGoals(db))[0].state;
  };
  const deltas = async () => (await listGoalEntries(db, 'run')).map(({ delta }) => delta);
  beforeEach(() =>
    createGoal(db, { id: 'run', title: 'Run', target: 3.14, current: 0.14, unit: 'km', deadline: null }, 1),
  );

  it('counts every quick tap, and reaches a target with decimals exactly', async () => {
    await Promise.all([1, 2, 3].map(() => addOneToGoal(db, 'run', occasion())));
    expect(await listGoals(db)).toMatchObject([{ current: 3.14, state: 'achieved' }]);
    expect(await deltas()).toEqual([1, 1, 1]);
  });

  it('follows its values unless it is archived, and records only changes of its current value', async () => {
    expect(await stateAfter({ current: 4 })).toBe('achieved');
    expect(await stateAfter({ target: 5 })).toBe('active');
    expect(await stateAfter({ state: 'archived' })).toBe('archived');
    expect(await stateAfter({ current: 5.1 })).toBe('archived');
    expect(await stateAfter({ state: 'active' })).toBe('achieved');
    expect(await stateAfter({ current: 4.9 })).toBe('active');
    expect(await deltas()).toEqual([-0.2, 1.1, 3.86]);
  });

  it.each([
    [0, 10, 0],
    [29, 100, 29],
    [2, 3, 67],
    [999, 1000, 99],
    [25, 10, 100],
  ])('at %d of %d shows %d%%', (current, target, percent) => {
    expect(progressPercent({ current, target })).toBe(percent);
  });
});

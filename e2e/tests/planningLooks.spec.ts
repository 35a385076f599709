import { remind, writeList, writeRemindedNote } from '../../__tests__/support/planning';
import { writeTextNote } from '../../__tests__/support/textNote';
import type { Database } from '../../src/db/driver/contract';
import { addOneToGoal, createGoal } from '../../src/db/goalTable';
import { reviseTodoItem, tickTodoItem } from '../../src/db/todoItemTable';
import { dueInstant } from '../../src/model/todos';
import { test } from '../fixtures/planning';
import { inspect, PHONES } from '../support/inspection';
import { putNotebook } from '../support/storage';

const LONG_ITEM = 'Ask the landlord about the extractor fan and the back door lock';

async function writePlans(db: Database) {
  await writeRemindedNote(db, 'Weekly stock count', '2027-05-12T17:00', 'weekly');
  await writeTextNote(db, 'Supplier visit', 'Taste the two new roasts.', { calendarDate: '2027-05-12' });
  await writeList(db, 'Opening week', ['Order cups', 'Print the menu', LONG_ITEM, 'Test the till']);
  await tickTodoItem(db, { id: 'Order cups', done: true }, 1);
  for (const [text, day] of [
    ['Print the menu', '2027-05-10'],
    [LONG_ITEM, '2027-05-12'],
  ])
    await reviseTodoItem(db, { id: text, text, dueAt: dueInstant(day, null) }, 1);
  await remind(db, { kind: 'todoItem', id: LONG_ITEM }, '2027-05-14T09:00');
  await createGoal(
    db,
    { id: 'run', title: 'Run in May', target: 80, current: 31.5, unit: 'km', deadline: '2027-05-31' },
    1,
  );
  await createGoal(
    db,
    { id: 'read', title: 'Read', target: 10, current: 9, unit: 'books', deadline: null },
    1,
  );
  await addOneToGoal(db, 'read', { now: Date.parse('2027-05-11T21:00'), entryId: 'tenth' });
}

for (const phone of PHONES) {
  test.describe(`${phone.viewport.width} px ${phone.colorScheme}`, () => {
    test.use({ ...phone, contextOptions: { reducedMotion: 'reduce' } });

    test('planning is accessible', async ({ page, home, planning }) => {
      await putNotebook(page, writePlans);
      await page.clock.setFixedTime('2027-05-12T09:00');
      await home.launch();
      await planning.banner.waitFor();
      await inspect(page, 'banner');
      await planning.goTo('Calendar');
      await planning.plans.first().waitFor();
      await inspect(page, 'calendar');
      await planning.goTo('To-dos');
      await planning.lists.waitFor();
      await inspect(page, 'lists');
      await planning.lists.click();
      await planning.rows.first().waitFor();
      await inspect(page, 'items');
      for (const entry of ['Edit', 'Remind me']) {
        await planning.option(LONG_ITEM, entry);
        await planning.button('Save').waitFor();
        await inspect(page, entry);
        await planning.press('Cancel');
      }
      await planning.press('Back');
      await planning.setGoal({ Target: '0' });
      await inspect(page, 'goal-form');
      await planning.press('Cancel');
      await inspect(page, 'goals');
      await planning.option('Read', 'Progress history');
      await inspect(page, 'history');
    });
  });
}

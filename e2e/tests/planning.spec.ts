import { writeList } from '../../__tests__/support/planning';
import { writeNote } from '../../src/db/noteWrites';
import { BLANK_BODY } from '../../src/document/nodes';
import { expect, test } from '../fixtures/planning';
import { fillDisk, putNotebook } from '../support/storage';

for (const [timezoneId, offset] of [
  ['Pacific/Pago_Pago', '-11:00'],
  ['Pacific/Tongatapu', '+13:00'],
]) {
  test.describe(`the calendar at UTC${offset}`, () => {
    test.use({ timezoneId });

    test('puts dots, items and new notes on their local days', async ({ page, home, editor, planning }) => {
      await putNotebook(page, async (db) => {
        for (const moment of ['03-01T00:00', '03-31T23:59', '04-01T00:00'])
          await writeNote(
            db,
            { id: moment, title: moment, body: BLANK_BODY },
            Date.parse(`2027-${moment}${offset}`),
          );
      });
      await page.clock.install({ time: `2027-03-10T06:00${offset}` });
      await home.launch();
      await planning.startList('Bills', ['Rent']);
      await planning.option('Rent', 'Due date');
      await planning.save({ 'Due date': '2027-03-24' });
      await planning.option('Rent', 'Remind me');
      await planning.press('Weekly');
      await planning.save({ Date: '2027-03-17', Time: '23:30' });
      await planning.press('Back');

      await planning.goTo('Calendar');
      await expect(planning.day('2027-03-10')).toHaveAccessibleName('Wednesday, March 10, Today');
      await planning.day('2027-03-20').click();
      await planning.press('New note');
      await editor.title.fill('Picnic');
      await editor.leave();
      await expect(home.titles).toHaveText(['Picnic']);
      await expect(planning.dotted('notes')).toHaveText(['1', '20', '31']);
      await expect(planning.dotted('reminders')).toHaveText(['17', '24', '31']);
      await expect(planning.dotted('due')).toHaveText(['24']);
      await planning.day('2027-03-01').click();
      await expect(home.titles).toHaveText(['03-01T00:00']);

      await planning.press('Next month');
      await expect(planning.dotted('reminders')).toHaveText(['7', '14', '21', '28']);
      await expect(home.titles).toHaveText(['04-01T00:00']);
      await planning.press('Today');
      await planning.day('2027-03-24').click();
      await expect(planning.plans).toContainText(['11:30 PM · Weekly', 'Due · Bills']);
      await planning.plans.last().click();
      await expect(planning.rows).toContainText('Due Mar 24');
    });
  });
}

test('to-do items are ticked, dragged, moved and deleted, and stay so', async ({ page, home, planning }) => {
  await home.launch();
  await planning.startList('Shop', ['Milk', 'Eggs', 'Tea', 'Rice']);
  await planning.choose('Eggs', 'checkbox');
  await planning.drag('Milk', 108, 'mouse');
  await expect(planning.items).toHaveText(['Eggs', 'Tea', 'Milk', 'Rice']);
  await planning.option('Rice', 'Move up');
  await planning.option('Tea', 'Delete');
  await expect(planning.items).toHaveText(['Eggs', 'Rice', 'Milk']);
  await planning.press('Undo');
  await expect(planning.items).toHaveText(['Eggs', 'Tea', 'Rice', 'Milk']);
  await planning.drag('Milk', -108, 'finger');
  await expect(planning.items).toHaveText(['Eggs', 'Milk', 'Tea', 'Rice']);

  await planning.press('List options');
  await planning.choose('Delete');
  await expect(page.getByText('No lists yet')).toBeVisible();
  await home.launch();
  await home.goTo('Trash');
  await home.press('Restore');
  await home.press('Back');
  await planning.goTo('To-dos');
  await expect(planning.lists).toContainText('1 of 4 done');
  await planning.lists.click();
  await expect(planning.items).toHaveText(['Eggs', 'Milk', 'Tea', 'Rice']);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Eggs');
});

test('an item that is refused or cannot be written keeps its text', async ({ page, home, planning }) => {
  await putNotebook(page, (db) => writeList(db, 'Shop', ['Milk']));
  await home.launch();
  const freeSpace = await fillDisk(page);
  await planning.goTo('To-dos');
  await planning.lists.click();
  await planning.addItem('x'.repeat(501));
  await expect(page.getByText('Use at most 500 characters')).toBeVisible();
  await planning.addItem('Flour');
  await expect(page.getByRole('alert')).toContainText(/storage|disk/i);
  await planning.choose('Milk', 'checkbox');
  await expect(planning.notice).toContainText(/storage|disk/i);
  await expect(page.getByRole('checkbox')).not.toBeChecked();

  await planning.press('Back');
  await planning.answer('Cancel');
  await freeSpace();
  await planning.button('Add item').dblclick();
  await expect(planning.items).toHaveText(['Milk', 'Flour']);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('an item added to a long list comes into view, or is said to be at the end', async ({
  page,
  home,
  planning,
}) => {
  const boxes = Array.from({ length: 1030 }, (_, index) => `Box ${index}`);
  await putNotebook(page, async (db) => {
    await writeList(db, 'Flat', boxes.slice(0, 30));
    await writeList(db, 'Warehouse', boxes.slice(30));
  });
  await home.launch();
  await planning.goTo('To-dos');
  await planning.lists.first().click();
  await planning.addItem('Piano');
  await expect(planning.items.filter({ hasText: 'Piano' })).toBeInViewport();
  await planning.press('Back');
  await planning.lists.last().click();
  await planning.addItem('Crane');
  await expect(planning.notice).toHaveText('Added at the end of the list');
  expect(await planning.rows.count()).toBeLessThan(100);
});

test('acceptance check 9: goal achieved', async ({ page, home, planning }) => {
  await home.launch();
  await planning.setGoal({
    Title: 'Read',
    Target: '10',
    Unit: 'books',
    Current: '9',
    Deadline: '2099-12-31',
  });
  await expect(planning.goal).toContainText(/9 \/ 10 books.*90%.*Active.*Dec 31, 2099/);
  await planning.press('+1');
  await expect(planning.goal).toContainText(/10 \/ 10 books.*100%.*Achieved/);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '100');

  await planning.press('Read');
  await planning.save({ Target: '20' });
  await expect(planning.goal).toContainText(/50%.*Active/);
});

test('a goal explains bad values, takes either decimal mark and records its progress', async ({
  page,
  home,
  planning,
}) => {
  await home.launch();
  await planning.setGoal({ Target: '0', Current: 'some' });
  await expect(page.getByRole('alert')).toHaveText([
    'This cannot be empty',
    'Enter a number above 0',
    'Enter a number, such as 10 or 2.5',
  ]);
  await planning.save({ Title: 'Run', Target: '2,5', Unit: 'km', Current: '0.5' });
  await planning.press('+1');
  await planning.option('Run', 'Edit');
  await planning.save({ Current: '1,25' });
  await planning.option('Run', 'Archive');
  await planning.option('Run', 'Delete');
  await planning.press('Undo');
  await expect(planning.goal).toContainText(/1.25 \/ 2.5 km.*50%.*Archived/);
  await planning.option('Run', 'Progress history');
  await expect(page.getByTestId('goal-entry')).toContainText(['−0.25', '+1']);
});

test('Save brings a wrong field into view when the keyboard leaves little room', async ({
  page,
  home,
  planning,
}) => {
  await page.setViewportSize({ width: 360, height: 340 });
  await home.launch();
  await planning.setGoal({ Current: 'some', Target: '5', Title: 'Run' });
  await expect(planning.field('Current')).toBeFocused();
  await expect(page.getByText('Enter a number, such as')).toBeInViewport();
});

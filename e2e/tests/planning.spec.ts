import type { Page } from '@playwright/test';
import { writeList } from '../../__tests__/support/planning';
import { writeNote } from '../../src/db/noteWrites';
import { BLANK_BODY } from '../../src/document/nodes';
import { expect, test } from '../fixtures/planning';
import { MediaView } from '../pages/MediaView';
import { fillDisk, putNotebook } from '../support/storage';

/** Keeps each notification that the page shows, since the system's own tray is out of a test's reach. */
async function watchNotifications(page: Page) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(() => {
    window.shown = [];
    window.Notification = class extends Notification {
      static get permission() {
        window.wasPermissionRead = true;
        return super.permission;
      }
      constructor(...parts: ConstructorParameters<typeof Notification>) {
        super(...parts);
        window.shown.push(this);
      }
    };
  });
  return {
    titles: () => page.evaluate(() => window.shown.map(({ title }) => title)),
    tapLatest: () => page.evaluate(() => window.shown.at(-1).dispatchEvent(new Event('click'))),
  };
}

test.describe('reminders', () => {
  test.use({ timezoneId: 'Europe/Berlin' });
  test.beforeEach(({ page }) => page.clock.install({ time: '2027-03-27T09:00:00+01:00' }));

  test('acceptance check 7: reminder fires', async ({ page, home, editor, planning }) => {
    const notifications = await watchNotifications(page);
    await home.launch();
    await home.writeNote('Dentist', 'Bring the card');
    await home.row('Dentist').click();
    await editor.more('Reminder');
    await planning.save({ Time: '08:59' });
    await expect(page.getByText('Choose a time in the future')).toBeVisible();
    await planning.save({ Time: '09:02' });
    await editor.leave();
    await expect(home.row('Dentist')).toContainText('Mar 27, 9:02 AM');
    await home.launch();
    // The page takes up its schedule a moment after Home shows.
    await page.waitForFunction(() => window.wasPermissionRead);
    await page.clock.runFor(2000);
    expect(await notifications.titles()).toEqual([]);

    await page.clock.fastForward('02:00');
    await expect.poll(notifications.titles).toEqual(['Dentist']);
    await expect(home.row('Dentist')).not.toContainText('9:02');
    await notifications.tapLatest();
    await expect(editor.body).toHaveText('Bring the card');
    await expect(planning.banner).toHaveCount(0);
  });

  test('a daily to-do rings at its time after the clocks change, until it is ticked', async ({
    page,
    home,
    editor,
    planning,
  }) => {
    const notifications = await watchNotifications(page);
    await home.launch();
    await planning.startList('Garden', ['Water']);
    await planning.option('Water', 'Remind me');
    await planning.press('Daily');
    await planning.save({ Time: '09:30' });
    await expect(planning.rows).toContainText('Mar 27, 9:30 AM');
    await planning.press('Back');
    await planning.goTo('Notes');
    await home.startNote();
    await editor.type('half a thought');

    await page.clock.fastForward('30:00');
    await planning.press('Open');
    await expect(planning.rows).toContainText('Mar 28, 9:30 AM');
    await page.clock.fastForward('23:00:00');
    await expect.poll(notifications.titles).toEqual(['Water', 'Water']);

    await planning.choose('Water', 'checkbox');
    await expect(planning.rows).not.toContainText('9:30');
    await planning.press('Back');
    await page.clock.fastForward('48:00:00');
    await planning.goTo('Notes');
    await expect(home.titles).toHaveText(['half a thought']);
    expect(await notifications.titles()).toHaveLength(2);
  });

  test('a reminder tapped during a recording waits, and the recording stays in its own note', async ({
    page,
    home,
    planning,
  }) => {
    const media = new MediaView(page);
    const notifications = await watchNotifications(page);
    await page.context().grantPermissions(['microphone']);
    await home.launch();
    await home.startNote();
    await media.type('Dentist');
    await media.more('Reminder');
    await planning.save({ Time: '09:05' });
    await media.leave();
    await home.startNote();
    await media.type('Lecture');
    await media.insert('Audio recording');
    await media.recorded(1);

    await page.clock.fastForward('05:00');
    await expect.poll(notifications.titles).toEqual(['Dentist']);
    await notifications.tapLatest();
    await media.press('Stop');
    await expect(media.body).toHaveText('Dentist');
    await media.leave();
    await expect(home.row('Lecture').getByRole('img', { name: 'Has audio' })).toBeVisible();
  });

  test('with notifications denied, a reminder is saved under the banner', async ({
    page,
    home,
    editor,
    planning,
  }) => {
    await page.context().grantPermissions([]);
    await home.launch();
    await home.startNote();
    await editor.type('Call back');
    await editor.more('Reminder');
    await planning.press('Save');
    await expect(planning.banner).toBeVisible();
    await editor.leave();
    await expect(home.row('Call back')).toContainText('Mar 27, 10:00 AM');
    await expect(planning.banner).toBeVisible();

    await home.row('Call back').click();
    await editor.more('Reminder');
    await planning.press('Remove reminder');
    await expect(planning.banner).toHaveCount(0);
  });
});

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

import type { Page } from '@playwright/test';
import { expect, test } from '../fixtures/planning';
import { MediaView } from '../pages/MediaView';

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
    const refusedField = page.getByText('Choose a time in the future').locator('..').locator('input');
    await planning.save({ Date: '2027-03-26' });
    await expect(refusedField).toHaveAccessibleName('Date');
    await planning.save({ Date: '2027-03-27', Time: '08:59' });
    await expect(refusedField).toHaveAccessibleName('Time');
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

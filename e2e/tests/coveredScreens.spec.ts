import { importTextNotes } from '../../__tests__/support/searching';
import { expect, test } from '../fixtures';
import type { HomeView } from '../pages/HomeView';
import { putNotebook } from '../support/storage';

const VISITS: Record<string, (home: HomeView) => Promise<void>> = {
  Settings: (home) => home.goTo('Settings'),
  Search: (home) => home.press('Search notes'),
  Scan: (home) => home.add('Scan text'),
};

for (const [screen, visit] of Object.entries(VISITS)) {
  test(`under ${screen}, Home keeps its place, draws no more rows and takes no focus`, async ({
    page,
    home,
  }) => {
    const notes = Array.from({ length: 300 }, (_, n) => ({ title: `Note ${n}`, updatedAt: 1000 - n }));
    await putNotebook(page, (db) => importTextNotes(db, notes));
    await home.launch();
    await home.scrollThrough('Note 25');
    const place = await home.row('Note 25').boundingBox();
    const drawn = page.getByTestId('note-preview');

    await visit(home);
    await home.button('Back').waitFor();
    await page.evaluate(async () => {
      for (let frame = 0; frame < 20; frame++) await new Promise(requestAnimationFrame);
    });
    expect(await drawn.count()).toBeLessThan(30);
    await expect(home.rows).toHaveCount(0);
    await drawn.first().focus();
    await expect(drawn.first()).not.toBeFocused();

    await home.press('Back');
    await expect.poll(() => home.row('Note 25').boundingBox()).toEqual(place);
  });
}

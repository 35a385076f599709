import { expect, type Locator } from '@playwright/test';
import { AnyView } from './AnyView';
import { EditorView } from './EditorView';

export class HomeView extends AnyView {
  readonly rows = this.page.getByTestId('note-preview').filter({ visible: true });
  readonly titles = this.rows.getByTestId('note-preview-title');

  /** Starts the app, or starts it again. */
  async launch() {
    await this.page.goto('/');
    await this.button('Add').waitFor();
  }

  row(text: string) {
    return this.rows.filter({ hasText: text });
  }

  async add(choice: string) {
    await this.press('Add');
    await this.press(choice);
  }

  /** Resolves once the body has the cursor. */
  async startNote(choice = 'New note') {
    await this.add(choice);
    await new EditorView(this.page).waitForCursor();
  }

  async writeNote(title: string, text = '') {
    const editor = new EditorView(this.page);
    await this.startNote();
    await this.page.keyboard.insertText(text);
    await editor.title.fill(title);
    await editor.leave();
    await this.rows.filter({ hasText: title }).first().waitFor();
  }

  async hold(row: string | Locator) {
    await (typeof row === 'string' ? this.row(row) : row).hover();
    await this.page.mouse.down();
    await this.page.getByRole('menu').waitFor();
    await this.page.mouse.up();
  }

  async holdAndChoose(row: string | Locator, action: string) {
    await this.hold(row);
    await this.choose(action);
  }

  /** The titles from top to bottom. The list reuses its rows, so their order in the page says nothing. */
  titlesInOrder() {
    return this.titles.evaluateAll((titles) =>
      titles
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map((title) => title.textContent),
    );
  }

  /** Scrolls until a title shows, and returns every title that went by. */
  async scrollThrough(lastTitle: string) {
    const seen = new Set<string>();
    await expect(async () => {
      // Rows outside the view may be spares that the list has yet to reuse, so only those in view count.
      const titles = await this.titles.evaluateAll(async (mounted) => {
        const topOf = (title: Element) => title.getBoundingClientRect().top;
        const inView = mounted.filter((title) => topOf(title) > 0 && topOf(title) < innerHeight);
        const texts = inView
          .sort((first, second) => topOf(first) - topOf(second))
          .map((title) => title.textContent);
        inView[Math.floor(inView.length / 2)]?.scrollIntoView();
        for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
        return texts;
      });
      for (const title of titles) seen.add(title);
      expect(seen).toContain(lastTitle);
    }).toPass({ intervals: [50], timeout: 60_000 });
    return [...seen];
  }

  async goTo(screen: string) {
    await this.press('Menu');
    await this.choose(screen);
  }
}

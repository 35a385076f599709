import { AnyView } from './AnyView';

const TOUCH_PHASES = ['touchStart', 'touchMove', 'touchEnd'] as const;
const MOUSE_PHASES = ['mousePressed', 'mouseMoved', 'mouseReleased'] as const;

/** The calendar, to-dos, goals and the Reminder sheet. */
export class PlanningView extends AnyView {
  readonly plans = this.page.getByTestId('plan-preview');
  readonly lists = this.page.getByTestId('todo-list');
  readonly rows = this.page.getByTestId('todo-row');
  readonly items = this.page.getByTestId('todo-text');
  readonly goal = this.page.getByTestId('goal-card');
  readonly banner = this.page.getByText('Notifications are off — enable in system settings');

  /** "To-dos" names both a tab and, after it, the bottom bar's entry. */
  goTo(tab: string) {
    return this.page.getByRole('tab', { name: tab, exact: true }).last().click();
  }

  day(day: string) {
    return this.page.getByTestId(`day-${day}`);
  }

  /** The days of the shown month that have a dot of this kind. */
  dotted(kind: 'notes' | 'reminders' | 'due') {
    return this.page.getByTestId(/^day-/).filter({ has: this.page.getByTestId(`dot-${kind}`) });
  }

  /** Fills the open sheet's fields, by label. */
  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values))
      await this.page.getByRole('dialog').getByLabel(label, { exact: true }).fill(value);
  }

  async save(values: Record<string, string>) {
    await this.fill(values);
    await this.press('Save');
  }

  async option(name: string, entry: string) {
    await this.press(`Options for ${name}`);
    await this.choose(entry);
  }

  async startList(title: string, items: string[]) {
    await this.goTo('To-dos');
    await this.press('New list');
    await this.save({ Title: title });
    for (const item of items) await this.addItem(item);
  }

  async addItem(text: string) {
    await this.field('New item').fill(text);
    await this.field('New item').press('Enter');
  }

  async drag(item: string, distance: number, pointer: 'mouse' | 'finger') {
    const grip = this.rows.filter({ hasText: item }).getByTestId('todo-grip');
    await grip.hover();
    const corner = (await grip.boundingBox())!;
    const devtools = await this.page.context().newCDPSession(this.page);
    const send = (phase: 0 | 1 | 2, moved: number) => {
      const spot = { x: corner.x + 24, y: corner.y + 24 + moved };
      return pointer === 'finger'
        ? devtools.send('Input.dispatchTouchEvent', { type: TOUCH_PHASES[phase], touchPoints: [spot] })
        : devtools.send('Input.dispatchMouseEvent', { type: MOUSE_PHASES[phase], button: 'left', ...spot });
    };
    await send(0, 0);
    await this.page.locator('[style*="z-index: 999"]').waitFor();
    for (let step = 1; step <= 12; step++) {
      await send(1, (distance * step) / 12);
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await send(2, distance);
  }

  async setGoal(values: Record<string, string>) {
    await this.goTo('To-dos');
    await this.goTo('Goals');
    await this.press('New goal');
    await this.save(values);
  }
}

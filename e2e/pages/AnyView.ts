import type { Page } from '@playwright/test';

/** What every screen has. */
export class AnyView {
  constructor(readonly page: Page) {}

  get notice() {
    return this.page.getByTestId('notice');
  }

  button(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  press(name: string) {
    return this.button(name).click();
  }

  choose(name: string, role: 'menuitem' | 'radio' | 'checkbox' | 'tab' = 'menuitem') {
    return this.page.getByRole(role, { name, exact: true }).click();
  }

  answer(name: string) {
    return this.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
  }

  /** Fills and saves a sheet that asks for a name. */
  async giveName(name: string) {
    await this.field('Name').fill(name);
    await this.press('Save');
  }
}

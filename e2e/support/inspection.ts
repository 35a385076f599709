import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const TOUCH_TARGET = 48;
const CONTROLS = '[role=button], [role=menuitem], [role=radio], [role=checkbox], [role=tab], input, textarea';

/** The narrowest and the widest phone, each in one theme. */
export const PHONES = [
  { colorScheme: 'light', viewport: { width: 360, height: 740 } },
  { colorScheme: 'dark', viewport: { width: 430, height: 884 } },
] as const;

async function accessFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

function smallControls(page: Page) {
  return page.locator(CONTROLS).evaluateAll(
    (controls: HTMLElement[], least) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[inert]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
        .map(
          (control) =>
            `${control.ariaLabel ?? control.innerText} is ${control.offsetWidth}×${control.offsetHeight}`,
        ),
    TOUCH_TARGET,
  );
}

/** Checks what is on screen for access faults and small controls, and leaves a picture of it in test-results. */
export async function inspect(page: Page, name: string) {
  expect.soft([...(await accessFaults(page)), ...(await smallControls(page))], name).toEqual([]);
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
}

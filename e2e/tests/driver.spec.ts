import type { Page } from '@playwright/test';
import { DRIVER_CONTRACT } from '../../__tests__/support/driverContract';
import { test } from '../fixtures';
import { openBlankPage, serveModule } from '../support/storage';

async function openInPage(page: Page) {
  const opened = await page.evaluateHandle(
    "import('/driver.js').then(async (driver) => ({ connection: await driver.openConnection('contract.db') }))",
  );
  const remote =
    (method: string) =>
    (...args: unknown[]) =>
      opened.evaluate(({ connection }, call) => connection[call.method](...call.args), { method, args });
  return { all: remote('all'), run: remote('run'), exec: remote('exec'), close: remote('close') };
}

for (const [behaviour, check] of Object.entries(DRIVER_CONTRACT)) {
  test(`the browser driver ${behaviour}`, async ({ page }) => {
    await serveModule(page, '/driver.js', 'src/db/driver/open.web.ts');
    await openBlankPage(page);
    await check(() => openInPage(page));
  });
}

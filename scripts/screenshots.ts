// Takes the pictures in images/ from the browser version, with made-up notes.
import { chromium } from '@playwright/test';
import { EditorView } from '../e2e/pages/EditorView';
import { SearchView } from '../e2e/pages/SearchView';
import { writeSampleNotes } from '../e2e/support/sampleNotebook';
import { putNotebook } from '../e2e/support/storage';
import { BROWSER_BUILD, buildForBrowser } from './lib/browserBuild';
import { installChromiumIfMissing, launchOptions, PHONE_SIZED } from './lib/chromium';
import { serveFolder } from './lib/staticServer';

const SETTLE_MS = 1000;

async function photograph(baseURL: string, colorScheme: 'light' | 'dark'): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ ...PHONE_SIZED, baseURL, colorScheme, deviceScaleFactor: 1.5 });
  const app = new SearchView(page);
  const take = async (name: string): Promise<void> => {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `images/${name}-${colorScheme}.png` });
  };
  await putNotebook(page, writeSampleNotes);
  await app.launch();
  await take('home');
  await app.open('cafe');
  await take('search');
  await app.row('opening plan').click();
  await new EditorView(page).body.locator('mark.current').waitFor();
  await take('match');
  await browser.close();
}

async function main(): Promise<void> {
  installChromiumIfMissing();
  buildForBrowser();
  const { address, stop } = await serveFolder(BROWSER_BUILD);
  await Promise.all([photograph(address, 'light'), photograph(address, 'dark')]).finally(stop);
}

void main();

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import { freshNotebook } from '../../__tests__/support/notebook';
import type { Database } from '../../src/db/driver/contract';

/** Leaves the app for an empty page at its address, where its storage can be reached. */
export async function openBlankPage(page: Page) {
  await page.route('**/blank.html', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank.html');
}

export async function serveModule(page: Page, path: string, source: string) {
  const { outputFiles } = buildSync({ entryPoints: [source], bundle: true, write: false, format: 'esm' });
  await page
    .context()
    .route(`**${path}`, (route) =>
      route.fulfill({ contentType: 'text/javascript', body: outputFiles[0]?.text }),
    );
}

/** Makes a SQLite file the notebook that the app finds at its next start. */
export async function putDatabaseFile(page: Page, path: string) {
  await openBlankPage(page);
  await serveModule(page, '/sqlite/import.js', 'e2e/support/storage.worker.ts');
  await page.setContent('<input type="file">');
  await page.locator('input').setInputFiles(path);
  const failure = await page.locator('input').evaluate(async (input: HTMLInputElement) => {
    const worker = new Worker('/sqlite/import.js', { type: 'module' });
    worker.postMessage(input.files?.[0]);
    const { data } = await new Promise<MessageEvent>((resolve) =>
      worker.addEventListener('message', resolve),
    );
    worker.terminate();
    return data;
  });
  if (failure) throw new Error(failure);
}

/** Gives the app a notebook that `fill` wrote with the app's own database code. */
export async function putNotebook(page: Page, fill: (db: Database) => Promise<unknown>) {
  const folder = mkdtempSync(join(tmpdir(), 'notebook-'));
  const db = await freshNotebook(join(folder, 'notebook.db'));
  await db.exec('PRAGMA synchronous = OFF');
  await fill(db);
  await db.close();
  await putDatabaseFile(page, join(folder, 'notebook.db'));
  rmSync(folder, { recursive: true });
}

/** Cuts every file of the database down to nothing. The first 4,096 bytes belong to sqlite-wasm's file pool. */
export async function truncateDatabase(page: Page) {
  await openBlankPage(page);
  await page.evaluate(() =>
    navigator.locks.request('notebook', async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('.opfs-sahpool');
      const files = (await pool.getDirectoryHandle('.opaque')) as unknown as AsyncIterable<
        [string, FileSystemFileHandle]
      >;
      for await (const [, file] of files) {
        const writer = await file.createWritable({ keepExistingData: true });
        await writer.truncate(4096);
        await writer.close();
      }
    }),
  );
}

/** Makes every write fail as on a full disk. Resolves to a function that frees the space again. */
export async function fillDisk(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  return () => devtools.send('Storage.overrideQuotaForOrigin', { origin });
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chunk } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import fc from 'fast-check';
import { readContent } from '../src/db/noteReads';
import { bundledScript } from './support/bundledScript';
import { NOTES_SAVED, revision } from './support/endlessSaver';
import { expectIndexToAgree } from './support/indexContents';
import { freshNotebook } from './support/notebook';
import { foundIds } from './support/searching';

const KILLS = 200;
const KILLS_PER_NOTEBOOK = 50;

const saver = bundledScript('__tests__/support/endlessSaver.ts');
const folder = mkdtempSync(join(tmpdir(), 'killed-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** Returns the last revision that the process said it had saved. */
async function saveUntilKilled(path: string, first: number, delayMs: number) {
  const child = spawn(process.execPath, [saver, path, `${first}`], { stdio: ['ignore', 'pipe', 'inherit'] });
  let output = '';
  child.stdout.on('data', (data) => (output += data));
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), delayMs));
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(output.trim().split('\n').at(-1));
}

/** Returns the last revision in the database: the acknowledged one, or the one that was under way. */
async function expectNothingLost(path: string, acknowledged: number) {
  const db = await freshNotebook(path);
  expect(await db.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  const [{ last }] = await db.all<{ last: number }>('SELECT coalesce(max(updatedAt), 0) AS last FROM notes');
  expect([acknowledged, acknowledged + 1]).toContain(last);

  for (let number = last; number > Math.max(0, last - NOTES_SAVED); number--) {
    const { id, title, body } = revision(number);
    expect(await readContent(db, id)).toMatchObject({ title, bodyJson: JSON.stringify(body) });
    expect(await foundIds(db, `revision${number}end`)).toEqual([id]);
  }
  await expectIndexToAgree(db);
  await db.close();
  return last;
}

test(`over ${KILLS} random kills, no acknowledged save is lost and the index agrees with the notes`, async () => {
  const delays = fc.sample(fc.noBias(fc.nat(30)), { seed: 1, numRuns: KILLS });
  const saves = await Promise.all(
    chunk(delays, KILLS_PER_NOTEBOOK).map(async (ownDelays, notebook) => {
      const path = join(folder, `${notebook}.db`);
      let last = 0;
      for (const delayMs of ownDelays) {
        last = await expectNothingLost(path, await saveUntilKilled(path, last + 1, delayMs));
      }
      return last;
    }),
  );
  expect(sum(saves)).toBeGreaterThan(KILLS / 4);
}, 180_000);

import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runCommand } from './shell';

const OUTPUT = 'dist/phones';
const NOT_FOR_PHONES =
  /^\/src\/.*\.(web|node|worker)\.tsx?$|\/(react-native-web|react-dom|better-sqlite3|sqlite-wasm|comlink)\//;

/** Builds the Android and iOS bundles, and checks that no browser or Node code is in them. */
export function checkPhoneBundles(): void {
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  const flags = `--source-maps --output-dir ${OUTPUT} ${hasHermesCompiler ? '' : '--no-bytecode'}`;
  runCommand(`npx expo export --platform android --platform ios ${flags}`);

  for (const platform of ['android', 'ios']) {
    const folder = join(OUTPUT, '_expo/static/js', platform);
    const sources: string[] = readdirSync(folder)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);
    assert.ok(
      sources.includes('/src/db/driver/open.ts'),
      `The ${platform} bundle lacks the phone's database driver`,
    );
    assert.deepEqual(
      sources.filter((source) => NOT_FOR_PHONES.test(source)),
      [],
    );
  }
}

import { execSync } from 'node:child_process';
import { basename, resolve } from 'node:path';

/** Compiles a script into one file that plain Node starts quickly, and returns its path. */
export function bundledScript(source: string) {
  const bundle = `.cache/scripts/${basename(source, '.ts')}.js`;
  execSync(`npx esbuild ${source} --bundle --platform=node --external:better-sqlite3 --outfile=${bundle}`, {
    stdio: 'pipe',
  });
  return resolve(bundle);
}

import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateAssets } from './generated';
import { runCommand } from './shell';

export const BROWSER_BUILD = 'dist/web';

const CHUNKS = '_expo/static/js/web';
const STAMP = join(BROWSER_BUILD, '.sources');
const SOURCES = [
  'src',
  'public',
  'assets',
  'App.tsx',
  'index.ts',
  'app.json',
  'metro.config.js',
  'package-lock.json',
];

function filesUnder(path: string): string[] {
  return statSync(path).isFile() ? [path] : readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

/** Lets an open page go offline. Like a phone's one bundle, a chunk only defines modules, which run on first use. */
function includeLazyChunks(): void {
  const page = join(BROWSER_BUILD, 'index.html');
  const html = readFileSync(page, 'utf8');
  const tags = readdirSync(join(BROWSER_BUILD, CHUNKS))
    .filter((name) => !html.includes(name))
    .map((name) => `<script src="/${CHUNKS}/${name}" defer fetchpriority="low"></script>`);
  writeFileSync(page, html.replace('</body>', `${tags.join('')}</body>`));
}

/** Builds the browser version for production, unless the last build came from the same sources. */
export function buildForBrowser(): void {
  generateAssets();
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  const digest = hash.digest('hex');
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digest) return;
  runCommand(`npx expo export --platform web --output-dir ${BROWSER_BUILD}`);
  includeLazyChunks();
  writeFileSync(STAMP, digest);
}

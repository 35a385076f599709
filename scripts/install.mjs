// Installs what package-lock.json lists, unless it is there already. JavaScript, because it runs before any compiler.
// With --browser-only it skips the packages' own install scripts, which may compile SQLite for minutes.
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const INSTALLED = 'node_modules/.package-lock.json';
const SQLITE_ADDON = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node';

const packagesIn = (lockfile) => JSON.parse(readFileSync(lockfile, 'utf8')).packages;

// npm reports to stderr here, since `npm run query` answers on stdout.
const npm = (command) =>
  execSync(`npm ${command}`, { stdio: ['ignore', 2, 2], env: { JOBS: 'max', ...process.env } });

function isInstalled() {
  if (!existsSync(INSTALLED)) return false;
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) => path === '' || optional || installed[path]?.version === version,
  );
}

if (!isInstalled()) npm('ci --include=dev --ignore-scripts');
if (!process.argv.includes('--browser-only') && !existsSync(SQLITE_ADDON)) npm('rebuild');

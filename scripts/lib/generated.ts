import { execSync } from 'node:child_process';
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';

function bundle(entry: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entry],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome90', 'safari16'],
    loader: { '.woff2': 'dataurl' },
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** The editor page as one HTML string, which is how a WebView takes it. */
function generateEditorPage(): void {
  const html = readFileSync('editor-page/index.html', 'utf8')
    .replace('<!-- styles -->', () => `<style>${bundle('editor-page/styles/page.css')}</style>`)
    .replace('<!-- script -->', () => `<script>${bundle('editor-page/main.ts')}</script>`);
  mkdirSync('src/generated', { recursive: true });
  writeFileSync(
    'src/generated/editorPage.ts',
    `export const EDITOR_PAGE: string = ${JSON.stringify(html)};\n`,
  );
}

function generateSqliteWorker(): void {
  buildSync({
    entryPoints: ['src/db/driver/sqlite.worker.ts'],
    outfile: 'public/sqlite/worker.js',
    bundle: true,
    minify: true,
    format: 'esm',
  });
  copyFileSync(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'), 'public/sqlite/sqlite3.wasm');
}

/** Writes the files that the app needs and Metro cannot build. */
export function generateAssets(): void {
  generateEditorPage();
  generateSqliteWorker();
  execSync('npx --no setup-skia-web public/skia');
}

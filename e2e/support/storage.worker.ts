import loadSqlite from '@sqlite.org/sqlite-wasm';

async function importNotebook(file: File) {
  const pool = await (await loadSqlite()).installOpfsSAHPoolVfs({ initialCapacity: 12 });
  await pool.importDb('/notebook.db', await file.arrayBuffer());
  (pool as unknown as { pauseVfs(): void }).pauseVfs();
}

addEventListener('message', ({ data }) =>
  importNotebook(data).then(
    () => postMessage(null),
    (error) => postMessage(String(error)),
  ),
);

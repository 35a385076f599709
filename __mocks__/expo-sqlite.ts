import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { phoneDisk } from '../__tests__/support/phoneDisk';

// The native modules bind C strings, which end at a NUL.
const bound = (params: unknown[]) =>
  params.map((value) => (typeof value === 'string' ? value.replace(/\0.*/s, '') : value));

export let defaultDatabaseDirectory: string;

/** expo-sqlite's interface over real SQLite. */
export async function openDatabaseAsync(name: string, { finalizeUnusedStatementsBeforeClosing = true } = {}) {
  defaultDatabaseDirectory = phoneDisk.folder('document/SQLite');
  // Phones do not run SQLite in the defensive mode that this library turns on.
  const sqlite = new Sqlite(join(defaultDatabaseDirectory, name)).unsafeMode();
  // How expo-sqlite's build of SQLite starts out.
  sqlite.exec('PRAGMA foreign_keys = OFF; PRAGMA temp_store = MEMORY');
  const announced = (statement: string) => {
    phoneDisk.beforeStatement(statement);
    return statement;
  };
  return {
    getAllAsync: async (statement: string, params: unknown[]) => sqlite.prepare(statement).all(bound(params)),
    runAsync: async (statement: string, params: unknown[]) =>
      sqlite.prepare(announced(statement)).run(bound(params)),
    execAsync: async (script: string) => void sqlite.exec(announced(script)),
    closeAsync: async () => {
      if (finalizeUnusedStatementsBeforeClosing)
        throw new Error('Closing this way crashes an app that used FTS5');
      sqlite.close();
    },
  };
}

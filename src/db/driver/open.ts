import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { documents } from '../../device/files';
import { filesOfDatabase, type DatabaseFiles, type OpenConnection } from './contract';

export const openConnection: OpenConnection = async (name) => {
  // By default expo-sqlite frees FTS5's own statements on close, and FTS5 then frees them again.
  const sqlite = await openDatabaseAsync(name, { finalizeUnusedStatementsBeforeClosing: false });
  return {
    all: (statement, params = []) => sqlite.getAllAsync(statement, [...params]),
    run: async (statement, params = []) => (await sqlite.runAsync(statement, [...params])).changes,
    exec: (script) => sqlite.execAsync(script),
    close: () => sqlite.closeAsync(),
  };
};

export const databaseFiles: DatabaseFiles = {
  pathOf: (name) => `${defaultDatabaseDirectory}/${name}`,
  // expo-sqlite's own call leaves the logs, which SQLite would apply to the next database of that name.
  async remove(name) {
    for (const file of filesOfDatabase(name)) await documents.remove(`SQLite/${file}`);
  },
};

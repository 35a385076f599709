import Sqlite, { type Statement } from 'better-sqlite3';
import type { OpenConnection } from './contract';

/** The driver for tests, benchmarks and the shell. `name` is a path, or `:memory:`. */
export const openConnection: OpenConnection = async (name) => {
  const sqlite = new Sqlite(name);
  const prepare = (statement: string): Statement => sqlite.prepare(statement);
  return {
    all: async <Row>(statement: string, params: readonly unknown[] = []) => prepare(statement).all(params) as Row[],
    run: async (statement, params = []) => prepare(statement).run(params).changes,
    exec: async (script) => void sqlite.exec(script),
    close: async () => void sqlite.close(),
  };
};

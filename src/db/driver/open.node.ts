import Sqlite, { type Statement } from 'better-sqlite3';
import { memoized } from '../../search/memoized';
import type { OpenConnection } from './contract';

const STATEMENTS_KEPT = 500;

/** The driver for tests, benchmarks and the shell. `name` is a path, or `:memory:`. */
export const openConnection: OpenConnection = async (name) => {
  // Only this library turns on SQLite's defensive mode, in which a damaged index cannot be removed.
  const sqlite = new Sqlite(name).unsafeMode();
  const prepare = memoized((statement): Statement => sqlite.prepare(statement), STATEMENTS_KEPT);
  return {
    all: async <Row>(statement: string, params: readonly unknown[] = []) =>
      prepare(statement).all(params) as Row[],
    run: async (statement, params = []) => prepare(statement).run(params).changes,
    exec: async (script) => void sqlite.exec(script),
    close: async () => void sqlite.close(),
  };
};

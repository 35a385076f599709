import { oneAtATime } from '../../model/oneAtATime';
import type { Connection, Database, Sql } from './contract';

type Work<Result> = (tx: Sql) => Promise<Result>;

/** A failure with a way around it. Its transaction is rolled back and run once more, after `remedy`. */
export class Setback extends Error {
  constructor(
    cause: unknown,
    readonly remedy: Work<void>,
  ) {
    super(String(cause), { cause });
  }
}

async function transact<Result>(connection: Sql, work: Work<Result>, remedy?: Work<void>): Promise<Result> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    await remedy?.(connection);
    const result = await work(connection);
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and refuses to do it again.
    await connection.exec('ROLLBACK').catch(() => undefined);
    if (error instanceof Setback && !remedy) return transact(connection, work, error.remedy);
    throw error;
  }
}

/** Puts a connection behind one queue, so that no stray query joins a transaction or its rollback. */
export function queued(connection: Connection): Database {
  const inTurn = oneAtATime();
  return {
    all: (statement, params) => inTurn(() => connection.all(statement, params)),
    run: (statement, params) => inTurn(() => connection.run(statement, params)),
    exec: (script) => inTurn(() => connection.exec(script)),
    transaction: (work) => inTurn(() => transact(connection, work)),
    close: () => inTurn(() => connection.close()),
  };
}

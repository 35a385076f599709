import type { Connection, Database, Sql } from './contract';

async function transact<Result>(connection: Sql, work: (tx: Sql) => Promise<Result>): Promise<Result> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work(connection);
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and refuses to do it again.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Puts a connection behind one queue, so that no stray query joins a transaction or its rollback. */
export function queued(connection: Connection): Database {
  let last: Promise<unknown> = Promise.resolve();
  const inTurn = <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
  return {
    all: (statement, params) => inTurn(() => connection.all(statement, params)),
    run: (statement, params) => inTurn(() => connection.run(statement, params)),
    exec: (script) => inTurn(() => connection.exec(script)),
    transaction: (work) => inTurn(() => transact(connection, work)),
    close: () => inTurn(() => connection.close()),
  };
}

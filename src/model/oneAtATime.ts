type InTurn = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** A queue: each job starts once the one before it has settled. */
export function oneAtATime(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Remembers up to `limit` results of `compute`, and starts over when it has that many. */
export function memoized<Result>(compute: (key: string) => Result, limit: number): (key: string) => Result {
  const results = new Map<string, Result>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      if (results.size >= limit) results.clear();
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}

type Results<Key, Result> = {
  get(key: Key): Result | undefined;
  has(key: Key): boolean;
  set(key: Key, result: Result): unknown;
};

const rememberIn =
  <Key, Result>(results: Results<Key, Result>, compute: (key: Key) => Result) =>
  (key: Key): Result => {
    let result = results.get(key);
    if (result === undefined && !results.has(key)) {
      result = compute(key);
      results.set(key, result);
    }
    return result as Result;
  };

/** Remembers a result for as long as the shelf, table or record it came from lives. */
export const remember = <Source extends object, Result>(
  compute: (source: Source) => Result,
): ((source: Source) => Result) =>
  rememberIn(new WeakMap<Source, Result>(), compute);

/** Computes once for each text, and keeps every result for as long as it is itself kept. */
export const rememberByText = <Result>(
  compute: (text: string) => Result,
): ((text: string) => Result) => rememberIn(new Map<string, Result>(), compute);

/** Like `remember`, for each set of further arguments. */
export const rememberEach = <
  Source extends object,
  Keys extends string[],
  Result,
>(
  compute: (source: Source, ...keys: Keys) => Result,
): ((source: Source, ...keys: Keys) => Result) => {
  const resultsOf = remember(() => new Map<string, Result>());
  return (source, ...keys) => {
    const results = resultsOf(source);
    const key = keys.join();
    if (!results.has(key)) {
      results.set(key, compute(source, ...keys));
    }
    return results.get(key) as Result;
  };
};

/** Makes a memory of one result for each key, which holds while its sources are the very same. */
export const rememberBySources = <Result>(): ((
  key: object,
  sources: readonly unknown[],
  compute: () => Result,
) => Result) => {
  const results = new WeakMap<object, [readonly unknown[], Result]>();
  return (key, sources, compute) => {
    const known = results.get(key);
    if (
      known?.[0].length === sources.length &&
      known[0].every((source, index) => source === sources[index])
    ) {
      return known[1];
    }
    const result = compute();
    results.set(key, [sources, result]);
    return result;
  };
};
